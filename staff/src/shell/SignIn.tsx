import {Box, Button, Card, CssBaseline, Dialog, Stack} from '@mui/material'
import {staffSignInSchema, type StaffSignIn} from '@roadside/core/contract/staff/people'
import {useQueryClient} from '@tanstack/react-query'
import {useEffect, useState, type ReactElement, type ReactNode} from 'react'
import {PasswordInput, TextInput, useLogin} from 'react-admin'

import {sessionEvents} from '../lib/api'
import {authProvider} from '../lib/authProvider'
import {say} from '../lib/language'
import {useSignedIn} from '../lib/roles'
import {Page, Row} from '../ui/Page'
import {SchemaForm, SubmitButton} from '../ui/SchemaForm'
import {Brand, LanguageChoice} from './Brand'

const TEXT = {
  title: {sr: 'Пријава', en: 'Sign in'},
  submit: {sr: 'Пријави се', en: 'Sign in'},
  email: {sr: 'Е-пошта', en: 'E-mail'},
  password: {sr: 'Лозинка', en: 'Password'},
  code: {sr: 'Код из апликације за потврду', en: 'Authenticator code'},
  ended: {sr: 'Сесија је истекла', en: 'Your session has ended'},
  kept: {
    sr: 'Пријавите се и наставите где сте стали. Оно што сте унели је још ту.',
    en: 'Sign in to go on where you stopped. What you typed is still there.',
  },
  someoneElse: {sr: 'Пријави другу особу', en: 'Sign in as someone else'},
}

/** The frame of a page for someone who is not signed in. */
export function Doorway({children}: {children: ReactNode}): ReactElement {
  return (
    <Stack
      component="main"
      spacing={3}
      useFlexGap
      sx={{maxWidth: '27rem', mx: 'auto', px: 2, py: '8vh'}}
    >
      <CssBaseline enableColorScheme />
      <Row>
        <Brand />
        <LanguageChoice />
      </Row>
      <Card sx={{p: 3}}>{children}</Card>
    </Stack>
  )
}

export function CodeInput(): ReactElement {
  const slotProps = {htmlInput: {inputMode: 'numeric' as const}}
  return (
    <TextInput
      source="code"
      label={say(TEXT.code)}
      autoComplete="one-time-code"
      slotProps={slotProps}
    />
  )
}

interface FormProps {
  /** Given when only that person may sign in. */
  email?: string
  send(credentials: StaffSignIn): Promise<unknown>
}

function SignInForm({email, send}: FormProps): ReactElement {
  return (
    <SchemaForm schema={staffSignInSchema} defaults={{email}} send={send}>
      <TextInput
        source="email"
        type="email"
        label={say(TEXT.email)}
        autoComplete="username"
        autoFocus={!email}
        slotProps={{htmlInput: {readOnly: !!email}}}
      />
      <PasswordInput
        source="password"
        label={say(TEXT.password)}
        autoComplete="current-password"
        autoFocus={!!email}
      />
      <CodeInput />
      <SubmitButton label={say(TEXT.submit)} fullWidth />
    </SchemaForm>
  )
}

export function SignInPage(): ReactElement {
  const login = useLogin()
  return (
    <Doorway>
      <Page title={say(TEXT.title)}>
        <SignInForm send={login} />
      </Page>
    </Doorway>
  )
}

/** Covers the screen when the session ends, and keeps what was typed for the same person. */
export function SessionLock(): ReactElement {
  const [isLocked, setLocked] = useState(false)
  const email = useSignedIn()?.email
  const queries = useQueryClient()
  useEffect(() => {
    const lock = (): void => setLocked(true)
    sessionEvents.addEventListener('ended', lock)
    return () => sessionEvents.removeEventListener('ended', lock)
  }, [])

  async function unlock(credentials: StaffSignIn): Promise<void> {
    await authProvider.login(credentials)
    setLocked(false)
    void queries.invalidateQueries({predicate: ({state}) => state.status === 'error'})
  }

  return (
    <Dialog
      open={isLocked}
      maxWidth="xs"
      slotProps={{
        paper: {'aria-label': say(TEXT.ended)},
        backdrop: {sx: {bgcolor: 'background.default'}},
      }}
    >
      <Box sx={{p: 3}}>
        <Page title={say(TEXT.ended)} caption={say(TEXT.kept)}>
          <SignInForm email={email} send={unlock} />
          <Button onClick={() => location.assign('/staff')}>{say(TEXT.someoneElse)}</Button>
        </Page>
      </Box>
    </Dialog>
  )
}
