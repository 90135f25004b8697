import * as z from 'zod/mini'

import {editableRowSchema, reportSchema} from '../../content/changes'
import {typedText} from '../fields'
import {roadEventSchema} from '../roadEvents'
import {pagingSchema} from './activity'

/** What makes an item worth a look. */
export const CONCERNS = ['oldWait', 'forgotten', 'offline', 'unchecked', 'untranslated'] as const
export type Concern = (typeof CONCERNS)[number]

export const itemQuerySchema = z.extend(pagingSchema, {
  q: z.optional(typedText(200)),
  kind: z.optional(typedText(50)),
  only: z.optional(z.enum(['current', 'ended', ...CONCERNS])),
})
export type ItemQuery = z.infer<typeof itemQuerySchema>

export const listedItemSchema = z.extend(editableRowSchema, {
  hasEnded: z.boolean(),
  concerns: z.array(z.enum(CONCERNS)),
})
export type ListedItem = z.infer<typeof listedItemSchema>

export const catalogueStateSchema = z.object({
  name: z.string(),
  /** Those that have not ended. */
  count: z.int(),
  /** Where a catalogue's ids are fixed, those that it lacks. */
  missingIds: z.array(z.string()),
  concerns: z.array(z.object({concern: z.enum(CONCERNS), count: z.int()})),
})
export type CatalogueState = z.infer<typeof catalogueStateSchema>

export const waitRowSchema = z.object({version: z.string(), event: roadEventSchema})
export type WaitRow = z.infer<typeof waitRowSchema>

export const newItemSchema = z.pick(editableRowSchema, {fields: true})
export const seenItemSchema = z.object({id: typedText(100), version: typedText(1000)})
export const itemEditSchema = z.extend(seenItemSchema, newItemSchema.shape)
export type ItemEdit = z.infer<typeof itemEditSchema>

export const uploadQuerySchema = z.object({
  mode: z.enum(['update', 'replace']),
  /** From the preview. Without it nothing is applied, and the answer is the preview. */
  approval: z.optional(typedText(100)),
})
export type UploadQuery = z.infer<typeof uploadQuerySchema>

/** `approval` stands for the list of removed items, so no others can go. */
export const uploadReportSchema = z.extend(reportSchema, {approval: z.string()})
export type UploadReport = z.infer<typeof uploadReportSchema>
