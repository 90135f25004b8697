import {Button} from '@mui/material'
import {refundSchema, type BuyerPayment} from '@roadside/core/contract/staff/support'
import {useState, type ReactElement} from 'react'
import {TextInput} from 'react-admin'

import {call} from '../lib/api'
import {showMoment, showMoney} from '../lib/format'
import {say} from '../lib/language'
import {useNotifyingMutation} from '../lib/useNotifyingMutation'
import {Line, Row, Soft} from '../ui/Page'
import {FormDialog} from '../ui/SchemaForm'
import {Code, Tag, type TagLook} from '../ui/Tag'

const STATES = {
  created: {sr: 'Чека картицу или банку', en: 'Awaiting the card or the bank', tone: 'caution'},
  approved: {sr: 'Одобрено, наплата у току', en: 'Approved, being charged', tone: 'caution'},
  captured: {sr: 'Плаћено', en: 'Paid', tone: 'good'},
  refunding: {sr: 'Повраћај у току', en: 'Being refunded', tone: 'caution'},
  refunded: {sr: 'Новац је враћен', en: 'Refunded', tone: 'note'},
  refused: {sr: 'Банка је одбила', en: 'Refused by the bank', tone: 'danger'},
  cancelled: {sr: 'Купац је одустао', en: 'Given up', tone: 'neutral'},
  expired: {sr: 'Истекло', en: 'Expired', tone: 'neutral'},
} satisfies Record<string, TagLook>

function stateOf({status, failure, isRefunding}: BuyerPayment): keyof typeof STATES {
  if (isRefunding) return 'refunding'
  return status === 'failed' ? (failure ?? 'refused') : status
}

const TEXT = {
  recheck: {sr: 'Провери код банке', en: 'Recheck with the bank'},
  resend: {sr: 'Пошаљи потврду поново', en: 'Resend receipt'},
  resent: {sr: 'Потврда се шаље купцу.', en: 'The receipt is on its way to the buyer.'},
  refund: {sr: 'Врати новац', en: 'Refund'},
  refundMeans: {
    sr: 'Цео износ се враћа на картицу, а оно што је њиме плаћено престаје да важи. Ово не може да се поништи.',
    en: 'The whole amount returns to the card, and what it paid for ends. This cannot be undone.',
  },
  reason: {sr: 'Разлог', en: 'Reason'},
  code: {sr: 'ауторизација', en: 'authorisation'},
}

const outcome = (payment: BuyerPayment): TagLook => STATES[stateOf(payment)]

export function PaymentLine({
  payment,
  hasAccount,
}: {
  payment: BuyerPayment
  hasAccount: boolean
}): ReactElement {
  const {id, orderId, description, amountRsd, authorisationCode, createdAt} = payment
  const [isRefunding, setRefunding] = useState(false)
  const post = (action: string, body?: object): Promise<BuyerPayment> =>
    call('POST', `/payments/${id}/${action}`, body)
  const recheck = useNotifyingMutation(() => post('recheck'), outcome)
  const resend = useNotifyingMutation(() => post('receipt'), TEXT.resent)
  const refund = useNotifyingMutation((body: object) => post('refund', body), outcome)
  const isPaid = stateOf(payment) === 'captured'

  const actions = (
    <>
      <Button size="small" loading={recheck.isPending} onClick={() => recheck.mutate()}>
        {say(TEXT.recheck)}
      </Button>
      {isPaid && hasAccount && (
        <Button size="small" loading={resend.isPending} onClick={() => resend.mutate()}>
          {say(TEXT.resend)}
        </Button>
      )}
      {isPaid && (
        <Button size="small" color="error" onClick={() => setRefunding(true)}>
          {say(TEXT.refund)}
        </Button>
      )}
    </>
  )
  return (
    <Line end={actions}>
      <Row>
        <b>{description}</b>
        <Code>{showMoney(amountRsd)}</Code>
        <Tag {...outcome(payment)} />
      </Row>
      <Soft>
        <Code>{orderId}</Code> · {showMoment(createdAt)}
        {authorisationCode && ` · ${say(TEXT.code)} ${authorisationCode}`}
      </Soft>
      {isRefunding && (
        <FormDialog
          title={`${description}, ${orderId}`}
          label={`${say(TEXT.refund)}: ${showMoney(amountRsd)}`}
          destructive
          schema={refundSchema}
          send={refund.mutateAsync}
          onClose={() => setRefunding(false)}
        >
          <p>{say(TEXT.refundMeans)}</p>
          <TextInput source="reason" label={say(TEXT.reason)} multiline minRows={2} autoFocus />
        </FormDialog>
      )}
    </Line>
  )
}
