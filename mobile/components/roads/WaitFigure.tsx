import type {RoadEvent} from '@roadside/core/contract/roadEvents'
import {isClosure} from '@roadside/core/roadEvents'
import {waitOf, type Lane} from '@roadside/core/roads/waits'
import type {ReactElement} from 'react'

import {Text} from '@/components/ui/Text'
import {useRoadWords} from '@/hooks/roads/useRoadWords'
import {useTranslate} from '@/hooks/useTranslate'

interface Props {
  event: RoadEvent
  lane: Lane
  now: number
}

/** For a column: one wait over its age. An old one loses its weight and colour, and says that it is old. */
export function WaitFigure({event, lane, now}: Props): ReactElement {
  const t = useTranslate()
  const words = useRoadWords()
  const wait = waitOf(event, lane, now)
  if (!wait) {
    const isClosed = isClosure(event)
    return (
      <Text variant="smallStrong" ink={isClosed ? 'caution' : 'faint'}>
        {isClosed ? t('roads.closed') : words.wait(null)}
      </Text>
    )
  }
  const {minutes, ageMs, isOld} = wait
  return (
    <>
      <Text
        variant={isOld ? 'small' : minutes ? 'figureSmall' : 'smallStrong'}
        ink={isOld ? 'faint' : minutes ? 'strong' : 'good'}
      >
        {words.wait(minutes)}
      </Text>
      {isOld ? (
        <Text variant="captionStrong" ink="caution" testID="wait-old">
          {`${t('roads.old')}, ${words.age(ageMs)}`}
        </Text>
      ) : (
        <Text variant="caption" ink="faint" testID="wait-age">
          {words.age(ageMs)}
        </Text>
      )}
    </>
  )
}
