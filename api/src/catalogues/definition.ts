import type {Language} from '@roadside/core/language'
import type {Validity} from '@roadside/core/validity'
import type * as z from 'zod/mini'

export interface Item {
  id: string
}

export interface Sheet {
  fields: string[]
  /** The fields that take a column for each language. */
  texts: string[]
}

/** Everything that sets one catalogue apart. Storage, serving, import and export are shared. */
export interface Catalogue<Stored extends Item = Item, Served = unknown> {
  /** Its path under /api, and its name on the command line. */
  name: string
  /** Other names on the command line. */
  aliases?: string[]
  summary: string
  /** Decodes a file's record into what is stored, and encodes it back. */
  stored: z.ZodMiniType<Stored> & {shape: {id: z.ZodMiniType<string>}}
  served: z.ZodMiniType<Served>
  /** Only a flat catalogue has a CSV form. */
  sheet?: Sheet
  serve(item: Stored, language: Language, updatedAt: Date): Served
  /** When the item is served; always, if this is left out. */
  listed?(item: Stored): Validity
}
