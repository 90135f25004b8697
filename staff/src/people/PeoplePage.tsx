import {Alert, Button, Card} from '@mui/material'
import {
  newStaffSchema,
  rolesChangeSchema,
  STAFF_ROLES,
  type Invitation,
  type NewStaff,
  type StaffPerson,
} from '@roadside/core/contract/staff/people'
import {useQuery} from '@tanstack/react-query'
import {useState, type ReactElement} from 'react'
import {CheckboxGroupInput, TextInput, useNotify} from 'react-admin'

import {call} from '../lib/api'
import {showMoment} from '../lib/format'
import {say} from '../lib/language'
import {useSignedIn} from '../lib/roles'
import {ROLE_TITLES, SECTION_TITLES} from '../lib/titles'
import {useNotifyingMutation} from '../lib/useNotifyingMutation'
import {ConfirmButton} from '../ui/ConfirmButton'
import {Loaded} from '../ui/Loaded'
import {Line, Page, Row, Soft} from '../ui/Page'
import {FormDialog} from '../ui/SchemaForm'
import {Code, Tag} from '../ui/Tag'

const TEXT = {
  invite: {sr: 'Позови особу', en: 'Invite a person'},
  makeLink: {sr: 'Направи линк', en: 'Make the link'},
  email: {sr: 'Е-пошта', en: 'E-mail'},
  roles: {sr: 'Улоге', en: 'Roles'},
  save: {sr: 'Сачувај', en: 'Save'},
  invited: {sr: 'Чека прихватање позивнице', en: 'Invitation not yet accepted'},
  signedIn: {sr: 'последња пријава', en: 'last signed in'},
  handOver: {
    sr: 'Дајте овој особи линк. Важи једном, два дана, и приказује се само сада.',
    en: 'Give this person the link. It works once, within two days, and is shown only now.',
  },
  copy: {sr: 'Копирај', en: 'Copy'},
  copied: {sr: 'Линк је копиран.', en: 'The link is copied.'},
  reset: {sr: 'Нови приступ', en: 'Reset access'},
  resetMeans: {
    sr: 'Лозинка и апликација за потврду престају да важе, а ви добијате нови линк за ову особу.',
    en: 'Their password and authenticator stop working, and you get a new link for them.',
  },
  remove: {sr: 'Уклони', en: 'Remove'},
  removeMeans: {
    sr: 'Особа се одмах одјављује свуда. Оно што је радила остаје забележено.',
    en: 'They are signed out everywhere at once. What they did stays on record.',
  },
}

function RolesInput(): ReactElement {
  const choices = STAFF_ROLES.map((id) => ({id, name: say(ROLE_TITLES[id])}))
  return <CheckboxGroupInput source="roles" label={say(TEXT.roles)} choices={choices} row={false} />
}

function InvitationLink({email, link}: Invitation): ReactElement {
  const notify = useNotify()
  const copy = (): Promise<void> =>
    navigator.clipboard.writeText(link).then(() => notify(say(TEXT.copied)))
  return (
    <Alert
      severity="success"
      sx={{overflowWrap: 'anywhere'}}
      action={
        <Button size="small" color="inherit" onClick={copy}>
          {say(TEXT.copy)}
        </Button>
      }
    >
      <b>{email}</b>: {say(TEXT.handOver)}
      <div data-testid="invitation-link">
        <Code>{link}</Code>
      </div>
    </Alert>
  )
}

function PersonLine({
  person,
  onInvited,
}: {
  person: StaffPerson
  onInvited(invitation: Invitation): void
}): ReactElement {
  const {id, name, email, roles, isInvited, signedInAt} = person
  const [isEditing, setEditing] = useState(false)
  const isOther = useSignedIn()?.id !== id
  const change = useNotifyingMutation((body: object) => call('PATCH', `/people/${id}`, body))
  const reset = useNotifyingMutation(() =>
    call<Invitation>('POST', `/people/${id}/reset`).then(onInvited)
  )
  const remove = useNotifyingMutation(() => call('DELETE', `/people/${id}`))
  const rolesTitle = `${say(TEXT.roles)}: ${email}`
  const actions = isOther && (
    <>
      <Button size="small" aria-label={rolesTitle} onClick={() => setEditing(true)}>
        {say(TEXT.roles)}
      </Button>
      <ConfirmButton
        label={TEXT.reset}
        subject={email}
        consequence={TEXT.resetMeans}
        act={() => reset.mutateAsync()}
      />
      <ConfirmButton
        label={TEXT.remove}
        subject={email}
        consequence={TEXT.removeMeans}
        act={() => remove.mutateAsync()}
      />
    </>
  )
  return (
    <Line end={actions}>
      <Row>
        <b>{name || email}</b>
        {roles.map((role) => (
          <Tag key={role} tone="brand" {...ROLE_TITLES[role]} />
        ))}
        {isInvited && <Tag tone="caution" {...TEXT.invited} />}
      </Row>
      <Soft>
        {name && email}
        {signedInAt && ` · ${say(TEXT.signedIn)} ${showMoment(signedInAt)}`}
      </Soft>
      {isEditing && (
        <FormDialog
          title={rolesTitle}
          label={say(TEXT.save)}
          schema={rolesChangeSchema}
          defaults={{roles}}
          send={change.mutateAsync}
          onClose={() => setEditing(false)}
        >
          <RolesInput />
        </FormDialog>
      )}
    </Line>
  )
}

export function PeoplePage(): ReactElement {
  const people = useQuery({
    queryKey: ['people'],
    queryFn: () => call<StaffPerson[]>('GET', '/people'),
  })
  const [isInviting, setInviting] = useState(false)
  const [invitation, setInvitation] = useState<Invitation>()
  const invite = useNotifyingMutation((person: NewStaff) =>
    call<Invitation>('POST', '/people', person).then(setInvitation)
  )
  return (
    <Page
      title={say(SECTION_TITLES.people)}
      actions={
        <Button variant="contained" onClick={() => setInviting(true)}>
          {say(TEXT.invite)}
        </Button>
      }
    >
      {invitation && <InvitationLink {...invitation} />}
      <Loaded query={people}>
        {(everyone) => (
          <Card>
            {everyone.map((person) => (
              <PersonLine key={person.id} person={person} onInvited={setInvitation} />
            ))}
          </Card>
        )}
      </Loaded>
      {isInviting && (
        <FormDialog
          title={say(TEXT.invite)}
          label={say(TEXT.makeLink)}
          schema={newStaffSchema}
          defaults={{roles: []}}
          send={invite.mutateAsync}
          onClose={() => setInviting(false)}
        >
          <TextInput
            source="email"
            type="email"
            label={say(TEXT.email)}
            autoComplete="off"
            autoFocus
          />
          <RolesInput />
        </FormDialog>
      )}
    </Page>
  )
}
