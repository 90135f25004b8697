import {ROAD_CLASSES, roadSchema, type Road} from '../../contract/roads'
import type {Catalogue} from '../definition'
import {optional, record, required} from '../fields/field'
import {encodedLines, roadNumber} from '../fields/roads'
import {identifier, oneOf} from '../fields/words'
import {roadsFromGeoJson} from '../roads/geoJson'

export const roads: Catalogue<Road, Road> = {
  name: 'roads',
  summary: 'The simplified road network that the bundled map draws',
  stored: record({
    id: required(identifier),
    class: required(oneOf(ROAD_CLASSES)),
    ref: optional(roadNumber),
    eRoad: optional(roadNumber),
    lines: required(encodedLines),
  }),
  fromDocument: roadsFromGeoJson,
  served: roadSchema,
  serve: (road) => road,
}
