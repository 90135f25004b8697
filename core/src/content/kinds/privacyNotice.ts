import * as z from 'zod/mini'

import type {Catalogue} from '../definition'
import {record, required} from '../fields/field'
import {article, line, say} from '../fields/texts'
import {identifier} from '../fields/words'

const stored = record({id: required(identifier), title: required(line), body: required(article)})
export type StoredNoticeSection = z.output<typeof stored>

const served = z.object({id: z.string(), title: z.string(), body: z.string()})
export type NoticeSection = z.infer<typeof served>

export const privacyNotice: Catalogue<StoredNoticeSection, NoticeSection> = {
  name: 'privacy-notice',
  summary: 'The sections of the privacy notice, which /privacy shows as a page',
  stored,
  served,
  serve: ({id, title, body}, language) => ({
    id,
    title: say(title, language),
    body: say(body, language),
  }),
}
