import {ROAD_EVENT_KINDS, type RoadEventKind} from '@roadside/core/contract/roadEvents'
import {useState} from 'react'

interface Layers {
  layers: RoadEventKind[]
  toggle: (kind: RoadEventKind) => void
}

/** The kinds that the map draws. A link to an event switches on the kind that it `needs`. */
export function useLayers(needs: RoadEventKind | undefined): Layers {
  const [layers, setLayers] = useState<RoadEventKind[]>([...ROAD_EVENT_KINDS])
  if (needs && !layers.includes(needs)) setLayers([...layers, needs])
  return {
    layers,
    toggle: (kind) =>
      setLayers((on) => (on.includes(kind) ? on.filter((other) => other !== kind) : [...on, kind])),
  }
}
