import * as z from 'zod/mini'

/** A signed-in staff member, a program with the staff token, or the command line. */
export const AUTHOR_KINDS = ['staff', 'feed', 'import'] as const
export const CHANGE_ACTIONS = ['edit', 'file', 'starter', 'undo'] as const

const authorSchema = z.object({kind: z.enum(AUTHOR_KINDS), name: z.nullable(z.string())})
export type Author = z.infer<typeof authorSchema>

/** An item as a file or a form holds it. */
const fieldsSchema = z.record(z.string(), z.unknown())
export type Fields = z.infer<typeof fieldsSchema>

export const editableRowSchema = z.object({
  id: z.string(),
  fields: fieldsSchema,
  /** Sent back with an edit, to say what its author was looking at. */
  version: z.string(),
  updatedAt: z.string(),
})
export type EditableRow = z.infer<typeof editableRowSchema>

export const itemChangeSchema = z.object({
  id: z.string(),
  before: z.nullable(fieldsSchema),
  after: z.nullable(fieldsSchema),
})
export type ItemChange = z.infer<typeof itemChangeSchema>

export const changeSchema = z.object({
  id: z.int(),
  catalogue: z.string(),
  author: authorSchema,
  action: z.enum(CHANGE_ACTIONS),
  undoes: z.nullable(z.int()),
  at: z.string(),
  added: z.int(),
  changed: z.int(),
  removed: z.int(),
  /** Only the first few of a large change. */
  items: z.array(itemChangeSchema),
})
export type Change = z.infer<typeof changeSchema>

const ids = z.array(z.string())
export const reportSchema = z.object({
  dryRun: z.boolean(),
  added: ids,
  changed: ids,
  removed: ids,
  unchanged: z.int(),
  /** Added, changed or removed by someone else since the file was exported, and left that way. */
  newer: ids,
  ignoredColumns: z.array(z.string()),
  /** In a dry run, the first of the items that would change. */
  preview: z.array(itemChangeSchema),
})
export type Report = z.infer<typeof reportSchema>
