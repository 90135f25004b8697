import {Box} from '@mui/material'
import {joiningSchema, type Enrolment, type Joining} from '@roadside/core/contract/staff/people'
import {useQuery} from '@tanstack/react-query'
import {QRCodeSVG} from 'qrcode.react'
import type {ReactElement} from 'react'
import {PasswordInput, TextInput} from 'react-admin'
import {useParams} from 'react-router-dom'

import {call} from '../lib/api'
import {say} from '../lib/language'
import {Loaded} from '../ui/Loaded'
import {Page, Soft} from '../ui/Page'
import {SchemaForm, SubmitButton} from '../ui/SchemaForm'
import {Code} from '../ui/Tag'
import {CodeInput, Doorway} from './SignIn'

const TEXT = {
  title: {sr: 'Подесите свој налог', en: 'Set up your account'},
  name: {sr: 'Име и презиме', en: 'Your name'},
  password: {sr: 'Нова лозинка', en: 'New password'},
  scan: {
    sr: 'Скенирајте слику апликацијом за потврду на свом телефону, или у њу унесите кључ испод.',
    en: 'Scan the picture with an authenticator app on your phone, or type the key below into it.',
  },
  picture: {sr: 'Слика за апликацију за потврду', en: 'Picture for the authenticator app'},
  submit: {sr: 'Заврши и пријави се', en: 'Finish and sign in'},
}

async function join(joining: Joining): Promise<void> {
  await call('POST', '/invitation/accept', joining)
  // A full load, so that nothing stays of anyone who was signed in here before.
  location.replace('/staff')
}

export function JoinPage(): ReactElement {
  const {token} = useParams()
  const invitation = useQuery({
    queryKey: ['invitation', token],
    queryFn: () => call<Enrolment>('POST', '/invitation', {token}),
  })
  return (
    <Doorway>
      <Page title={say(TEXT.title)} caption={invitation.data?.email}>
        <Loaded query={invitation}>
          {({uri, secret}) => (
            <SchemaForm schema={joiningSchema} defaults={{token}} send={join}>
              <TextInput source="name" label={say(TEXT.name)} autoComplete="name" autoFocus />
              <PasswordInput
                source="password"
                label={say(TEXT.password)}
                autoComplete="new-password"
              />
              <Soft>{say(TEXT.scan)}</Soft>
              <Box
                sx={{my: 2, display: 'grid', gap: 1, justifyItems: 'center', fontSize: '0.8125rem'}}
              >
                <QRCodeSVG value={uri} size={184} marginSize={3} title={say(TEXT.picture)} />
                <div data-testid="totp-secret">
                  <Code>{secret.replace(/.{4}/g, '$& ')}</Code>
                </div>
              </Box>
              <CodeInput />
              <SubmitButton label={say(TEXT.submit)} fullWidth />
            </SchemaForm>
          )}
        </Loaded>
      </Page>
    </Doorway>
  )
}
