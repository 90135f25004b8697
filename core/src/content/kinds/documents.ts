import type * as z from 'zod/mini'

import {documentGuideSchema, type DocumentGuide} from '../../contract/documents'
import {toDinars} from '../../money'
import type {Catalogue} from '../definition'
import {listOf, optional, record, required} from '../fields/field'
import {fee, latitude, longitude} from '../fields/numbers'
import {article, fewLines, line, paragraph, say} from '../fields/texts'
import {identifier} from '../fields/words'

const office = record({
  name: required(line),
  address: optional(fewLines),
  lat: required(latitude),
  lon: required(longitude),
  hours: optional(fewLines),
})

const stored = record({
  id: required(identifier),
  title: required(line),
  body: required(article),
  requiredItems: listOf(required(paragraph)),
  feeRsd: optional(fee),
  offices: listOf(office),
})
export type StoredGuide = z.output<typeof stored>

export const documents: Catalogue<StoredGuide, DocumentGuide> = {
  name: 'documents',
  aliases: ['guides'],
  summary: 'Guides to the documents for driving abroad',
  stored,
  served: documentGuideSchema,
  serve: (guide, language) => ({
    id: guide.id,
    title: say(guide.title, language),
    body: say(guide.body, language),
    requiredItems: guide.requiredItems.map((item) => say(item, language)),
    feeRsd: guide.feeRsd && toDinars(guide.feeRsd.para),
    offices: guide.offices.map(({name, address, lat, lon, hours}) => ({
      name: say(name, language),
      address: say(address, language),
      lat,
      lon,
      hours: say(hours, language),
    })),
  }),
}
