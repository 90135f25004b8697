import {useNavigation} from '@react-navigation/native'
import type {NowCard, PaymentNeed} from '@roadside/core/home/nowCards'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {HelpQuestion} from '@/components/help/HelpQuestion'
import {ParkingQuestion} from '@/components/parking/ParkingQuestion'
import {SessionSummary} from '@/components/parking/SessionSummary'
import {Button} from '@/components/ui/Button'
import {Card} from '@/components/ui/Card'
import type {CallCenter} from '@/hooks/help/useCallCenter'
import type {UnansweredSms} from '@/hooks/home/useHome'
import {useFormat} from '@/hooks/useFormat'
import {openTab} from '@/lib/navigation/navigate'
import {SPACE} from '@/styles/metrics'
import type {Tone} from '@/styles/palette'

import {Headline} from './Headline'

const PAYMENT_TONES: Record<PaymentNeed, Tone> = {
  unfinished: 'caution',
  checking: 'note',
  refused: 'danger',
}

interface Props {
  card: NowCard<UnansweredSms>
  center: CallCenter
}

export function NowCardView({card, center}: Props): ReactElement {
  const {t} = useTranslation()
  const format = useFormat()
  const navigation = useNavigation()
  const testID = `now-${card.kind}`
  const action = (label: string, onPress: () => void): ReactElement => (
    <Button label={label} onPress={onPress} look="outlined" compact testID={`${testID}-action`} />
  )

  switch (card.kind) {
    case 'sms':
      return 'help' in card.sms ? (
        <HelpQuestion
          attempt={card.sms.help}
          onAnswered={(wasSent) => (wasSent ? navigation.navigate('HelpHistory') : openTab('Help'))}
        />
      ) : (
        <ParkingQuestion attempt={card.sms.parking} />
      )
    case 'help': {
      const {type, channel, sentAt} = card.request
      const details = [t(`help.${type}`), t(`history.${channel}`), format.moment(sentAt)]
      return (
        <Headline stripe="danger" title={t('home.helpAsked')} details={details} testID={testID}>
          {action(t('help.call'), () => void center.callAbout(card.request))}
        </Headline>
      )
    }
    case 'parking':
      return (
        <Card
          stripe="brand"
          onPress={() => navigation.navigate('Parking')}
          style={{paddingVertical: SPACE.sm + 2}}
          testID={testID}
        >
          <SessionSummary session={card.session} />
        </Card>
      )
    case 'payment': {
      const {need, payment, policy} = card
      const subject = payment.policyId ? 'screens.Insurance' : 'screens.Membership'
      const details = [policy?.productName ?? t(subject), format.money(payment.amountRsd)]
      return (
        <Headline
          stripe={PAYMENT_TONES[need]}
          title={t(`home.${need}`)}
          details={details}
          testID={testID}
        >
          {action(t(`home.${need}Action`), () => navigation.navigate('Payment', {id: payment.id}))}
        </Headline>
      )
    }
    case 'membership': {
      const title = t(card.expired ? 'home.membershipExpired' : 'home.membershipExpiring')
      const details = [t('home.lastDay', {day: format.day(card.membership.validTo)})]
      return (
        <Headline stripe="gold" title={title} details={details} testID={testID}>
          {action(t('home.renew'), () => navigation.navigate('Membership'))}
        </Headline>
      )
    }
    case 'policy': {
      const {id: policyId, productId, productName, tierName, plate, endDate} = card.policy
      const details = [productName, plate, t('home.lastDay', {day: format.day(endDate)})]
      return (
        <Headline stripe="good" title={t('home.policyEnding')} details={details} testID={testID}>
          {action(t('home.renew'), () =>
            navigation.navigate('Purchase', {productId, tierName, policyId})
          )}
        </Headline>
      )
    }
  }
}
