import {useNavigation} from '@react-navigation/native'
import type {NowCard, PaymentNeed} from '@roadside/core/home/nowCards'
import type {ReactElement} from 'react'

import type {CallCenter} from '@/hooks/help/useCallCenter'
import type {ParkingPayment} from '@/hooks/parking/useParkingPayment'
import {useHelpWords} from '@/hooks/help/useHelpWords'
import {useFormat} from '@/hooks/useFormat'
import {useTranslate} from '@/hooks/useTranslate'
import {dismissCard} from '@/stores/home/dismissed'
import {allowReminders} from '@/stores/reminders/reminders'
import type {Tone} from '@/styles/palette'

import {HeadlineWords, type Words} from './Headline'
import {ParkAgain} from './ParkAgain'
import {RunningParking} from './RunningParking'
import {TaskCard} from './TaskCard'

const PAYMENT_TONES: Record<PaymentNeed, Tone> = {
  unfinished: 'caution',
  checking: 'note',
  refused: 'danger',
}

interface Props {
  card: NowCard
  center: CallCenter
  parkingPayment: ParkingPayment
}

interface Task extends Words {
  stripe: Tone
  open: () => void
  action: string
  /** Where the button does more than open the task. */
  act?: () => void
}

export function NowCardView({card, center, parkingPayment}: Props): ReactElement {
  const t = useTranslate()
  const format = useFormat()
  const words = useHelpWords()
  const navigation = useNavigation()
  const dismiss = (): void => void dismissCard(card.key)
  const task = ({stripe, open, action, act = open, ...words}: Task): ReactElement => (
    <TaskCard
      stripe={stripe}
      name={words.title}
      action={{label: action, onPress: act}}
      onOpen={open}
      onDismiss={dismiss}
      testID={`now-${card.kind}`}
    >
      <HeadlineWords {...words} />
    </TaskCard>
  )

  switch (card.kind) {
    case 'help': {
      const {type, latest} = card.incident
      return task({
        stripe: 'danger',
        title: t('home.helpAsked'),
        details: [
          type && words.kind(type),
          words.channel(latest.channel),
          format.moment(latest.sentAt),
        ],
        open: () => navigation.navigate('HelpEntry', {id: latest.id}),
        action: t('help.call'),
        act: () => void center.callAbout(card.incident),
      })
    }
    case 'parking':
      return <RunningParking session={card.session} />
    case 'parkAgain':
      return <ParkAgain session={card.session} payment={parkingPayment} onDismiss={dismiss} />
    case 'payment': {
      const {need, payment, policy} = card
      const subject = payment.policyId ? 'screens.Insurance' : 'screens.Membership'
      return task({
        stripe: PAYMENT_TONES[need],
        title: t(`home.${need}`),
        details: [policy?.productName ?? t(subject), format.money(payment.amountRsd)],
        open: () => navigation.navigate('Payment', {id: payment.id}),
        action: t(`home.${need}Action`),
      })
    }
    case 'membership':
      return task({
        stripe: 'gold',
        title: t(card.expired ? 'home.membershipExpired' : 'home.membershipExpiring'),
        details: [t('home.lastDay', {day: format.day(card.membership.validTo)})],
        open: () => navigation.navigate('Membership'),
        action: t('home.renew'),
      })
    case 'policy': {
      const {id, productId, productName, tierName, plate, endDate} = card.policy
      return task({
        stripe: 'good',
        title: t('home.policyEnding'),
        details: [productName, plate, t('home.lastDay', {day: format.day(endDate)})],
        open: () => navigation.navigate('Policy', {id}),
        action: t('home.renew'),
        act: () => navigation.navigate('Purchase', {productId, tierName, policyId: id}),
      })
    }
    case 'reminders':
      return task({
        stripe: 'neutral',
        title: t('reminders.offer'),
        details: [t('reminders.offerDetail')],
        open: () => navigation.navigate('Reminders'),
        action: t('reminders.allow'),
        act: () => void allowReminders('renewals').then(dismiss),
      })
  }
}
