import * as z from 'zod/mini'

import {instantField} from './fields'

export const adSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  /** The app opens this link, so no other scheme may pass. */
  linkUrl: z.string().check(z.regex(/^https:\/\/\S+$/)),
  /** The server lists only running ads, but a cached one can outlive `validTo`. */
  validFrom: z.nullable(instantField),
  validTo: z.nullable(instantField),
})
export type Ad = z.infer<typeof adSchema>
