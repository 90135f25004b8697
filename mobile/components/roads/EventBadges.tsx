import type {RoadEvent} from '@roadside/core/contract/roadEvents'
import {hasStarted} from '@roadside/core/validity'
import type {ReactElement} from 'react'

import {Badge} from '@/components/ui/Badge'
import {Inline} from '@/components/ui/Stack'
import {useRoadWords} from '@/hooks/roads/useRoadWords'
import {useTranslate} from '@/hooks/useTranslate'

interface Props {
  event: RoadEvent
  now: number
  isClosed: boolean
}

/** Whether the way is closed, and when the event starts or ends. */
export function EventBadges({event, now, isClosed}: Props): ReactElement | null {
  const t = useTranslate()
  const validity = useRoadWords().validity(event, now)
  const isInForce = hasStarted(event, now)
  if (!validity && !isClosed) return null
  return (
    <Inline wrap>
      {isClosed && (
        <Badge label={t(isInForce ? 'roads.closed' : 'roads.willClose')} tone="caution" />
      )}
      {validity && <Badge label={validity} tone={isInForce ? 'neutral' : 'note'} />}
    </Inline>
  )
}
