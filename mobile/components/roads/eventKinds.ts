import type {RoadEventKind} from '@roadside/core/contract/roadEvents'

import type {IconName} from '@/components/ui/Icon'
import type {Tone} from '@/styles/palette'

/** In the order of the tabs and layers. A kind's name is the text `roads.<kind>`. */
export const EVENT_KINDS: Record<RoadEventKind, {icon: IconName; tone: Tone}> = {
  border: {icon: 'boom-gate-outline', tone: 'brand'},
  roadwork: {icon: 'traffic-cone', tone: 'gold'},
  trafficStop: {icon: 'hand-back-left-outline', tone: 'caution'},
  condition: {icon: 'alert-outline', tone: 'note'},
  toll: {icon: 'cash', tone: 'good'},
}

export const KIND_ORDER = Object.keys(EVENT_KINDS) as RoadEventKind[]
