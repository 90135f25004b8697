import {isClosure} from '@roadside/core/roadEvents'
import {isClosedAt, type Crossing} from '@roadside/core/roads/crossings'
import {hasStarted} from '@roadside/core/validity'
import type {ReactElement} from 'react'
import {View} from 'react-native'

import {Text} from '@/components/ui/Text'
import {SPACE} from '@/styles/metrics'
import {themedStyles} from '@/styles/theme'

import {BorderWaits} from './BorderWaits'
import {EventBadges} from './EventBadges'

interface Props {
  crossing: Crossing
  now: number
  /** Cuts a long note, for a card. */
  noteLines?: number
}

/** A crossing's directions, each with its note and its waits. */
export function Passages({crossing, now, noteLines}: Props): ReactElement {
  const styles = useStyles()
  return (
    <>
      {crossing.passages.map((passage) => {
        const {event, direction} = passage
        const hasFigures = event.waitCarMin !== null || event.waitTruckMin !== null
        const isOnlyNotice = !direction && !hasFigures && crossing.passages.length > 1
        const isAhead = !hasStarted(event, now)
        return (
          <View key={event.id} style={styles.passage}>
            {isOnlyNotice || isAhead ? (
              <Text variant="smallStrong">{event.title}</Text>
            ) : (
              <BorderWaits
                passage={passage}
                isClosed={isClosedAt(crossing, direction, now)}
                now={now}
              />
            )}
            {event.description !== '' && (
              <Text variant="small" numberOfLines={noteLines} testID="crossing-note">
                {event.description}
              </Text>
            )}
            <EventBadges
              event={event}
              now={now}
              isClosed={(isOnlyNotice || isAhead) && isClosure(event)}
            />
          </View>
        )
      })}
    </>
  )
}

const useStyles = themedStyles((palette) => ({
  passage: {
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
}))
