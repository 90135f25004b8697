import SpaceDashboardOutlined from '@mui/icons-material/SpaceDashboardOutlined'
import {Box, Button, ListItemButton, Typography} from '@mui/material'
import {CATALOGUES} from '@roadside/core/content/registry'
import type {ReactElement} from 'react'
import {useLogout, useNotify} from 'react-admin'
import {NavLink} from 'react-router-dom'

import {lookOf} from '../content/looks'
import {say} from '../lib/language'
import {roleFor, useSignedIn} from '../lib/roles'
import {usePalette} from '../lib/theme'
import {ROLE_TITLES, SECTION_TITLES} from '../lib/titles'
import {mayDiscard} from '../lib/unsaved'
import {Row, Soft} from '../ui/Page'
import {LanguageChoice} from './Brand'
import {SECTIONS, type MenuEntry} from './sections'

const ENTRIES: MenuEntry[] = [
  {name: '', title: SECTION_TITLES.overview, Icon: SpaceDashboardOutlined},
  ...SECTIONS.filter(({name}) => name === 'waits'),
  ...CATALOGUES.map(({name}) => ({name, ...lookOf(name)})),
  ...SECTIONS.filter(({name}) => name !== 'waits'),
]

export function Menu({onChoose}: {onChoose?: () => void}): ReactElement {
  const person = useSignedIn()
  const {brand, ink} = usePalette()
  const logout = useLogout()
  const notify = useNotify()
  const link = {
    gap: 1.5,
    px: 1.5,
    py: 0.625,
    borderRadius: 1,
    color: ink.soft,
    fontSize: '0.875rem',
    fontWeight: 500,
    '& svg': {fontSize: '1.25rem'},
    '&.active': {bgcolor: brand.tint, color: brand.text, fontWeight: 600},
  }
  const signOut = (): Promise<void> =>
    logout({}, undefined, false).catch((error: Error) => notify(error.message, {type: 'error'}))

  return (
    <>
      <Box component="nav" sx={{flexGrow: 1, overflowY: 'auto', px: 1.5}}>
        {person?.roles.map((role) => (
          <Box key={role} sx={{mb: 1.5}}>
            <Typography variant="caption" component="div" sx={{px: 1.5, py: 0.5, color: ink.faint}}>
              {say(ROLE_TITLES[role])}
            </Typography>
            {ENTRIES.filter(({name}) => roleFor(name) === role).map(({name, title, Icon}) => (
              <ListItemButton
                key={name}
                component={NavLink}
                to={`/${name}`}
                onClick={onChoose}
                sx={link}
              >
                <Icon />
                {say(title)}
              </ListItemButton>
            ))}
          </Box>
        ))}
      </Box>
      <Box
        sx={{
          p: 2,
          display: 'grid',
          gap: 1,
          borderTop: 1,
          borderColor: 'divider',
          overflowWrap: 'anywhere',
        }}
      >
        <Soft>{person?.email}</Soft>
        <Row>
          <LanguageChoice />
          <Button size="small" onClick={() => mayDiscard() && signOut()}>
            {say({sr: 'Одјави се', en: 'Sign out'})}
          </Button>
        </Row>
      </Box>
    </>
  )
}
