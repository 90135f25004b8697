import {useNavigation} from '@react-navigation/native'
import {unfoldedCards, type NowCard} from '@roadside/core/home/nowCards'
import {useState, type ReactElement} from 'react'

import {HelpQuestion} from '@/components/help/HelpQuestion'
import {ParkingQuestions} from '@/components/parking/ParkingQuestions'
import {Button} from '@/components/ui/Button'
import {Stack} from '@/components/ui/Stack'
import type {CallCenter} from '@/hooks/help/useCallCenter'
import {useParkingPayment} from '@/hooks/parking/useParkingPayment'
import {useTranslate} from '@/hooks/useTranslate'
import {openTab} from '@/lib/navigation/navigate'
import {helpSms} from '@/stores/help/draft'
import {SPACE} from '@/styles/metrics'

import {NowCardView} from './NowCardView'

interface Props {
  cards: NowCard[]
  center: CallCenter
}

/** Questions and whatever is running, then one task; the rest fold so that the tiles stay near. */
export function NowCards({cards, center}: Props): ReactElement | null {
  const t = useTranslate()
  const navigation = useNavigation()
  const [showsAll, setShowsAll] = useState(false)
  const helpAttempts = helpSms.useUnanswered()
  const parking = useParkingPayment()
  const asks = helpAttempts.length + parking.unanswered.length > 0 || parking.unsent !== null
  if (!asks && cards.length === 0) return null
  const unfolded = unfoldedCards(cards)
  const folded = cards.length - unfolded.length
  return (
    <Stack gap="sm">
      {helpAttempts.map((attempt) => (
        <HelpQuestion
          key={attempt.kept.id}
          attempt={attempt}
          onAnswered={(wasSent) => (wasSent ? navigation.navigate('HelpHistory') : openTab('Help'))}
        />
      ))}
      <ParkingQuestions payment={parking} />
      {(showsAll ? cards : unfolded).map((card) => (
        <NowCardView key={card.key} card={card} center={center} parkingPayment={parking} />
      ))}
      {folded > 0 && (
        <Button
          label={showsAll ? t('home.showLess') : t('home.showMore', {count: folded})}
          icon={showsAll ? 'chevron-up' : 'chevron-down'}
          look="plain"
          compact
          onPress={() => setShowsAll(!showsAll)}
          // Its touch area reaches into the gaps around it.
          style={{marginTop: -SPACE.sm, marginBottom: -SPACE.md}}
          testID="now-more"
        />
      )}
    </Stack>
  )
}
