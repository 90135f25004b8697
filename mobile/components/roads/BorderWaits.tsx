import type {RoadEvent} from '@roadside/core/contract/roadEvents'
import type {Lane} from '@roadside/core/roads/waits'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'
import {View} from 'react-native'

import {Text} from '@/components/ui/Text'
import {Inline} from '@/components/ui/Stack'
import {useTextScale} from '@/styles/typography'

import {WaitFigure} from './WaitFigure'

const LANES = [
  ['car', 'roads.cars'],
  ['truck', 'roads.trucks'],
] as const satisfies [Lane, string][]

/** One direction's waits for cars and for trucks. */
export function BorderWaits({event, now}: {event: RoadEvent; now: number}): ReactElement {
  const {t} = useTranslation()
  const cell = {flexBasis: 100 * useTextScale(), flexGrow: 1, flexShrink: 1}
  return (
    <Inline wrap align="flex-start">
      {LANES.map(([lane, name]) => (
        <View key={lane} style={cell}>
          <Text variant="caption" ink="soft">
            {t(name)}
          </Text>
          <WaitFigure event={event} lane={lane} now={now} />
        </View>
      ))}
    </Inline>
  )
}
