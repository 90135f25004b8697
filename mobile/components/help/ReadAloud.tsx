import type {Age} from '@roadside/core/help/fix'
import type {HelpDetails} from '@roadside/core/help/message'
import {formatDegrees} from '@roadside/core/position'
import type {ReactElement} from 'react'

import {IconButton} from '@/components/ui/Button'
import {Card} from '@/components/ui/Card'
import {Fact} from '@/components/ui/Fact'
import {Inline} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useHelpWords, useWhereabouts} from '@/hooks/help/useHelpWords'
import {useTranslate} from '@/hooks/useTranslate'
import {SPACE} from '@/styles/metrics'

interface Props {
  details: HelpDetails
  age: Age | null
  car: string | null
  memberNumber: string | null
  onClose: () => void
}

/** What the operator will ask, in the order they ask it. */
export function ReadAloud({details, age, car, memberNumber, onClose}: Props): ReactElement | null {
  const t = useTranslate()
  const words = useHelpWords()
  const {fix, place, plate} = details
  const whereabouts = useWhereabouts(fix)
  if (!fix && !place && !plate && !memberNumber) return null
  return (
    <Card stripe="brand" testID="help-read-aloud" style={{gap: SPACE.xs}}>
      <Inline>
        <Text role="heading" variant="smallStrong" ink="soft" fill>
          {t('help.readAloud')}
        </Text>
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={onClose}
          style={{margin: -SPACE.md}}
          testID="help-read-aloud-close"
        />
      </Inline>
      {place ? <Text variant="strong">{place}</Text> : null}
      {age && (
        <Text variant="smallStrong" ink="caution">
          {words.age(age)}
        </Text>
      )}
      {whereabouts && <Text variant="strong">{whereabouts}</Text>}
      {fix && (
        <Text variant="figureHuge" maxFontSizeMultiplier={1.3} selectable>
          {`${formatDegrees(fix.lat)}\n${formatDegrees(fix.lon)}`}
        </Text>
      )}
      <Fact label={t('history.accuracy')} value={fix && words.accuracy(fix)} />
      <Fact label={t('vehicles.plate')} value={plate} figure />
      <Fact label={t('vehicles.one')} value={car} />
      <Fact label={t('membership.number')} value={memberNumber} figure />
    </Card>
  )
}
