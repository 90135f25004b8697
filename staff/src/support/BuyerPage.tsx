import {Button} from '@mui/material'
import type {Buyer} from '@roadside/core/contract/staff/support'
import {useQuery} from '@tanstack/react-query'
import type {ReactElement} from 'react'
import {Link as RouterLink, useParams} from 'react-router-dom'

import {call} from '../lib/api'
import {showDay} from '../lib/format'
import {say} from '../lib/language'
import {ActivityLine} from '../people/ActivityPage'
import {Loaded} from '../ui/Loaded'
import {Line, Page, Row, Section, Soft} from '../ui/Page'
import {Code, Tag, type TagLook} from '../ui/Tag'
import {MembershipSection} from './MembershipSection'
import {PaymentLine} from './PaymentLine'

export const DELETED_ACCOUNT = {sr: 'Обрисан налог', en: 'Deleted account'}

type Policy = Buyer['policies'][number]

const POLICY_STATUSES: Record<Policy['status'], TagLook> = {
  pending: {sr: 'Није плаћена', en: 'Not paid', tone: 'caution'},
  paid: {sr: 'Издата', en: 'Issued', tone: 'good'},
  failed: {sr: 'Плаћање није успело', en: 'Payment failed', tone: 'danger'},
  cancelled: {sr: 'Отказана', en: 'Cancelled', tone: 'neutral'},
}

const TEXT = {
  back: {sr: 'Назад на претрагу', en: 'Back to search'},
  payments: {sr: 'Плаћања', en: 'Payments'},
  noPayments: {
    sr: 'Са овог налога није започето ниједно плаћање.',
    en: 'No payment was started from this account.',
  },
  policies: {sr: 'Полисе', en: 'Policies'},
  noPolicies: {sr: 'Нема полиса.', en: 'No policies.'},
  activity: {sr: 'Шта су запослени урадили', en: 'What staff did'},
}

function PolicyLine({
  cover,
  status,
  policyNumber,
  insuredName,
  plate,
  startDate,
  endDate,
}: Policy): ReactElement {
  return (
    <Line end={<Code>{policyNumber}</Code>}>
      <Row>
        <b>{cover}</b>
        <Tag {...POLICY_STATUSES[status]} />
      </Row>
      <Soft>
        {[insuredName, plate, `${showDay(startDate)} – ${showDay(endDate)}`]
          .filter(Boolean)
          .join(' · ')}
      </Soft>
    </Line>
  )
}

function BuyerSheet({buyer}: {buyer: Buyer}): ReactElement {
  const {account, plates, payments, policies, activity} = buyer
  return (
    <Page
      title={account?.name ?? say(DELETED_ACCOUNT)}
      caption={account && [account.email, ...plates].join(' · ')}
      actions={
        <Button component={RouterLink} to="/buyers" variant="outlined">
          {say(TEXT.back)}
        </Button>
      }
    >
      {account && <MembershipSection buyer={buyer} />}
      <Section title={say(TEXT.payments)} caption={payments.length === 0 && say(TEXT.noPayments)}>
        {payments.map((payment) => (
          <PaymentLine key={payment.id} payment={payment} hasAccount={!!account} />
        ))}
      </Section>
      <Section title={say(TEXT.policies)} caption={policies.length === 0 && say(TEXT.noPolicies)}>
        {policies.map((policy) => (
          <PolicyLine key={policy.id} {...policy} />
        ))}
      </Section>
      {activity.length > 0 && (
        <Section title={say(TEXT.activity)}>
          {activity.map((entry) => (
            <ActivityLine key={entry.id} entry={entry} />
          ))}
        </Section>
      )}
    </Page>
  )
}

export function BuyerPage(): ReactElement {
  const {id} = useParams()
  const query = useQuery({
    queryKey: ['buyer', id],
    queryFn: () => call<Buyer>('GET', `/buyers/${id}`),
    gcTime: 0,
  })
  return <Loaded query={query}>{(buyer) => <BuyerSheet buyer={buyer} />}</Loaded>
}
