import {adSchema, type Ad} from '@roadside/core/contract/ads'
import type * as z from 'zod/mini'

import type {Catalogue} from '../definition'
import {optional, record, required} from '../fields/field'
import {line, say} from '../fields/texts'
import {endsAfterStart, validity} from '../fields/validity'
import {httpsLink, identifier} from '../fields/words'

const stored = record({
  id: required(identifier),
  title: required(line),
  body: optional(line),
  linkUrl: required(httpsLink),
  ...validity,
}).check(endsAfterStart)
export type StoredAd = z.output<typeof stored>

export const ads: Catalogue<StoredAd, Ad> = {
  name: 'ads',
  summary: 'The association’s own ads that are running now',
  stored,
  served: adSchema,
  sheet: {fields: Object.keys(stored.shape), texts: ['title', 'body']},
  serve: (ad, language) => ({...ad, title: say(ad.title, language), body: say(ad.body, language)}),
  listed: (ad) => ad,
}
