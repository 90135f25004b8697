import * as z from 'zod/mini'

/** RFC 9457. `type` is `/problems/<name>` and stable; `detail` is in the request's language. */
export const problemSchema = z.looseObject({
  type: z.string(),
  title: z.string(),
  status: z.int(),
  detail: z.string(),
  errors: z.optional(z.array(z.object({field: z.string(), detail: z.string()}))),
})
export type Problem = z.infer<typeof problemSchema>
