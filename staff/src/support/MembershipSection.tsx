import {Button} from '@mui/material'
import {cardSchema, type Buyer, type RegisterCard} from '@roadside/core/contract/staff/support'
import {useState, type ReactElement} from 'react'
import {TextInput} from 'react-admin'
import * as z from 'zod/mini'

import {choiceLabel} from '../content/labels'
import {call} from '../lib/api'
import {showDay} from '../lib/format'
import {say} from '../lib/language'
import {useNotifyingMutation} from '../lib/useNotifyingMutation'
import {ConfirmButton} from '../ui/ConfirmButton'
import {Row, Section} from '../ui/Page'
import {FormDialog} from '../ui/SchemaForm'
import {Code, Tag} from '../ui/Tag'
import {CardHolder, UNTIL} from './CardHolder'

const TEXT = {
  title: {sr: 'Чланство', en: 'Membership'},
  none: {sr: 'Није члан.', en: 'Not a member.'},
  active: {sr: 'Важи', en: 'Active'},
  expired: {sr: 'Истекло', en: 'Expired'},
  linked: {sr: 'Картица из регистра', en: 'Card from the register'},
  link: {sr: 'Повежи картицу', en: 'Link a card'},
  linkedNow: {sr: 'Картица је повезана.', en: 'The card is linked.'},
  number: {sr: 'Број чланске карте', en: 'Member number'},
  find: {sr: 'Пронађи', en: 'Find'},
  check: {
    sr: 'Повежите је само ако је купац особа из регистра.',
    en: 'Link it only if the buyer is the person in the register.',
  },
  unlink: {sr: 'Одвоји картицу', en: 'Unlink the card'},
  unlinkMeans: {
    sr: 'Налог губи чланство из регистра, а задржава оно што је плаћено у апликацији.',
    en: 'The account loses the register’s membership, and keeps what was paid for in the app.',
  },
}

/** Shows whose card it is before linking, since one wrong digit is another member's number. */
function LinkCardButton({buyerId}: {buyerId: string}): ReactElement {
  const [isAsking, setAsking] = useState(false)
  const [card, setCard] = useState<RegisterCard>()
  const path = `/buyers/${buyerId}/card`
  const link = useNotifyingMutation(
    () => call('PUT', path, {memberNumber: card?.memberNumber}),
    TEXT.linkedNow
  )
  return (
    <>
      <Button size="small" onClick={() => setAsking(true)}>
        {say(TEXT.link)}
      </Button>
      {isAsking && (
        <FormDialog
          title={say(TEXT.link)}
          label={say(TEXT.find)}
          schema={cardSchema}
          send={(body) => call<RegisterCard>('POST', `${path}/search`, body).then(setCard)}
          onClose={() => setAsking(false)}
        >
          <TextInput source="memberNumber" label={say(TEXT.number)} autoComplete="off" autoFocus />
        </FormDialog>
      )}
      {card && (
        <FormDialog
          title={card.memberNumber}
          label={say(TEXT.link)}
          schema={z.object({})}
          send={() => link.mutateAsync()}
          onClose={() => setCard(undefined)}
        >
          <CardHolder {...card} />
          <p>{say(TEXT.check)}</p>
        </FormDialog>
      )}
    </>
  )
}

export function MembershipSection({buyer}: {buyer: Buyer}): ReactElement {
  const {id, account, membership, linkedCard} = buyer
  const unlink = useNotifyingMutation(() => call('DELETE', `/buyers/${id}/card`))
  const standing = membership && (
    <Row>
      <Code>{account?.memberNumber}</Code>
      {choiceLabel(membership.tier)} {say(UNTIL)} {showDay(membership.validTo)}
      {membership.isActive ? (
        <Tag tone="good" {...TEXT.active} />
      ) : (
        <Tag tone="danger" {...TEXT.expired} />
      )}
      {linkedCard && <Tag tone="gold" {...TEXT.linked} />}
    </Row>
  )
  return (
    <Section
      title={say(TEXT.title)}
      caption={standing ?? say(TEXT.none)}
      actions={
        linkedCard ? (
          <ConfirmButton
            label={TEXT.unlink}
            subject={linkedCard}
            consequence={TEXT.unlinkMeans}
            act={() => unlink.mutateAsync()}
          />
        ) : (
          <LinkCardButton buyerId={id} />
        )
      }
    />
  )
}
