import type * as z from 'zod/mini'

import {adSchema, type Ad} from '../../contract/ads'
import type {Catalogue} from '../definition'
import {optional, record, required} from '../fields/field'
import {fewLines, line, say} from '../fields/texts'
import {endsAfterStart, validity} from '../fields/validity'
import {httpsLink, identifier} from '../fields/words'

const stored = record({
  id: required(identifier),
  title: required(line),
  body: optional(fewLines),
  linkUrl: required(httpsLink),
  ...validity,
}).check(endsAfterStart)
export type StoredAd = z.output<typeof stored>

export const ads: Catalogue<StoredAd, Ad> = {
  name: 'ads',
  summary: 'The association’s own ads that are running now',
  stored,
  served: adSchema,
  serve: (ad, language) => ({...ad, title: say(ad.title, language), body: say(ad.body, language)}),
  listed: (ad) => ad,
}
