import type * as z from 'zod/mini'

import type {Language} from '../language'
import type {Validity} from '../validity'
import type {Refusal} from './fields/field'

export interface Item {
  id: string
}

/** A JSON document that can take seconds to read, during which a server has others to answer. */
export interface LargeDocument {
  /** Each entry of the list under that key, and last the document itself without them. */
  parts(key: string): AsyncIterable<unknown>
  /** Lets other work run. */
  pause(): Promise<void>
}

/** Everything that sets one catalogue apart. Storage, serving, import and export are shared. */
export interface Catalogue<Stored extends Item = Item, Served = unknown> {
  /** Its path under /api, and its name on the command line. */
  name: string
  /** Other names on the command line. */
  aliases?: string[]
  summary: string
  /** Decodes a file's record into what is stored, and encodes it back. */
  stored: z.ZodMiniType<Stored> & {shape: z.core.$ZodShape & {id: z.ZodMiniType<string>}}
  /** Optional fields that a file may leave out, all together, and still count as complete. */
  extras?: string[]
  /** Makes records of a JSON file that is one document, such as GeoJSON, and not a list. */
  fromDocument?(document: LargeDocument): Promise<unknown[] | Refusal>
  served: z.ZodMiniType<Served>
  /**
   * Completes an item before it is saved. `named` are the fields that an update or an edit gave a
   * value, even an unchanged one; a replacing import names none.
   */
  settle?(
    item: Stored,
    write: {old?: {item: Stored; updatedAt: Date}; named: string[]; now: Date}
  ): Stored
  serve(item: Stored, language: Language, updatedAt: Date): Served
  /** When the item is served; always, if this is left out. */
  listed?(item: Stored): Validity
}
