import * as z from 'zod/mini'

import {latField, lonField} from './fields'

export const officeSchema = z.object({
  name: z.string(),
  address: z.string(),
  lat: latField,
  lon: lonField,
  hours: z.string(),
})
export type Office = z.infer<typeof officeSchema>

export const documentGuideSchema = z.object({
  id: z.string(),
  title: z.string(),
  /** Plain text; an empty line separates paragraphs. */
  body: z.string(),
  requiredItems: z.array(z.string()),
  /** Null when the fee is not known. */
  feeRsd: z.nullable(z.number()),
  offices: z.array(officeSchema),
})
export type DocumentGuide = z.infer<typeof documentGuideSchema>
