import type {Passage} from '@roadside/core/roads/crossings'
import type {Lane} from '@roadside/core/roads/waits'
import type {ReactElement} from 'react'
import {View, type FlexStyle} from 'react-native'

import {Badge} from '@/components/ui/Badge'
import {Inline} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useTranslate} from '@/hooks/useTranslate'
import {useTextScale} from '@/styles/typography'

import {WaitFigure} from './WaitFigure'

const LANES = [
  ['car', 'roads.cars'],
  ['truck', 'roads.trucks'],
] as const satisfies [Lane, string][]

interface Props {
  passage: Passage
  isClosed: boolean
  now: number
}

/** One direction with its waits for cars and for trucks, or the word that it is closed. */
export function BorderWaits({passage: {direction, event}, isClosed, now}: Props): ReactElement {
  const t = useTranslate()
  const scale = useTextScale()
  const column = (width: number): FlexStyle => ({
    flexBasis: width * scale,
    flexGrow: 1,
    flexShrink: 1,
  })
  return (
    <Inline wrap align="flex-start">
      {direction && (
        <Text variant="label" style={column(60)} testID={`direction-${direction}`}>
          {t(`roads.${direction}`)}
        </Text>
      )}
      {isClosed ? (
        <Inline style={{...column(180), flexGrow: 2}}>
          <Badge label={t('roads.closed')} tone="caution" />
        </Inline>
      ) : (
        LANES.map(([lane, name]) => (
          <View key={lane} style={column(86)}>
            <Text variant="caption" ink="soft">
              {t(name)}
            </Text>
            <WaitFigure event={event} lane={lane} now={now} />
          </View>
        ))
      )}
    </Inline>
  )
}
