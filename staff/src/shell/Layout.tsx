import MenuIcon from '@mui/icons-material/Menu'
import {
  Box,
  Button,
  CssBaseline,
  Drawer,
  IconButton,
  useMediaQuery,
  type Theme,
} from '@mui/material'
import {useRef, useState, type ReactElement, type ReactNode} from 'react'

import {say} from '../lib/language'
import {LeavingGuard} from '../lib/unsaved'
import {Brand} from './Brand'
import {Menu} from './Menu'
import {SessionLock} from './SignIn'

const MENU = {sr: 'Мени', en: 'Menu'}
const COLUMN = {width: '16rem', flexShrink: 0, display: 'flex', flexDirection: 'column'}
const PINNED = {position: 'sticky', top: 0, bgcolor: 'background.paper', zIndex: 'appBar'}

function SideBar(): ReactElement {
  return (
    <Box
      component="header"
      sx={{...COLUMN, ...PINNED, height: '100vh', borderRight: 1, borderColor: 'divider'}}
    >
      <Box sx={{px: 3, py: 2}}>
        <Brand />
      </Box>
      <Menu />
    </Box>
  )
}

function TopBar(): ReactElement {
  const [isOpen, setOpen] = useState(false)
  const close = (): void => setOpen(false)
  return (
    <Box
      component="header"
      sx={{...PINNED, display: 'flex', px: 2, py: 1, borderBottom: 1, borderColor: 'divider'}}
    >
      <Brand />
      <IconButton color="primary" edge="end" aria-label={say(MENU)} onClick={() => setOpen(true)}>
        <MenuIcon />
      </IconButton>
      <Drawer
        anchor="right"
        open={isOpen}
        onClose={close}
        slotProps={{paper: {role: 'dialog', 'aria-label': say(MENU), sx: {...COLUMN, pt: 2}}}}
      >
        <Menu onChoose={close} />
      </Drawer>
    </Box>
  )
}

export function Layout({children}: {children: ReactNode}): ReactElement {
  const isWide = useMediaQuery((theme: Theme) => theme.breakpoints.up('md'), {noSsr: true})
  const main = useRef<HTMLElement>(null)
  return (
    <Box sx={{display: {md: 'flex'}}}>
      <CssBaseline enableColorScheme />
      <Button
        variant="contained"
        onClick={() => main.current?.focus()}
        sx={{position: 'fixed', left: 8, top: -80, zIndex: 'tooltip', '&:focus': {top: 8}}}
      >
        {say({sr: 'Пређи на садржај', en: 'Skip to content'})}
      </Button>
      {isWide ? <SideBar /> : <TopBar />}
      <Box
        component="main"
        ref={main}
        tabIndex={-1}
        sx={{
          flexGrow: 1,
          minWidth: 0,
          maxWidth: '80rem',
          mx: 'auto',
          p: {xs: 2, md: 4},
          outline: 0,
        }}
      >
        {children}
      </Box>
      <SessionLock />
      <LeavingGuard />
    </Box>
  )
}
