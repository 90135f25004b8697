import {isDeepStrictEqual} from 'node:util'

import type {Author, Change} from '@roadside/core/content/changes'
import type {Catalogue, Item} from '@roadside/core/content/definition'
import {eq, sql} from 'drizzle-orm'

import type {Db} from '../db/database'
import {tooManyRows} from '../files/limits'
import {pruneHistory} from './pruneHistory'
import {applyEdit, MAX_ITEMS, readExtent, withCatalogueLocked, type Extent, type Row} from './store'
import {contentChanges} from './tables'
import {differingFields} from './versions'

export interface Signature {
  author: Author
  now: Date
}

export interface Occasion extends Signature {
  action: Change['action']
  undoes?: number
  dryRun?: boolean
}

interface Draft {
  item: Item
  old?: Row
  /** The fields that were given a value, changed or not. Naming any renews the row's time. */
  named?: string[]
  /** By default an item keeps its place, and a new one goes last. */
  position?: number
}

export type Outcome = 'added' | 'changed' | 'unchanged'

/** The one way in which content changes: it gathers rows, and saves them with their history. */
export class Writer {
  private readonly counts = {added: 0, changed: 0, removed: 0}
  private readonly waiting = {save: [] as Row[], remove: [] as string[]}
  private readonly recorded: {id: string; after: Item | null}[] = []
  private changeId?: number
  private nextPosition: number

  constructor(
    readonly tx: Db,
    private readonly catalogue: Catalogue,
    private readonly occasion: Occasion,
    /** The catalogue before this change. */
    readonly extent: Extent
  ) {
    this.nextPosition = extent.nextPosition
  }

  save({item: given, old, named = [], position}: Draft): {outcome: Outcome; item: Item} {
    const {now, author} = this.occasion
    const item = this.catalogue.settle?.(given, {old, named, now}) ?? given
    // Repeating a wait moves its time. That is a change when a person does it; a feed does it all day.
    const forms = author.kind === 'staff' && named.length > 0 ? [item] : [given, item]
    const isSame = old && forms.some((each) => differingFields(old.item, each).length === 0)
    const row = {
      item,
      position: position ?? old?.position ?? this.nextPosition++,
      sample: false,
      updatedAt: isSame && named.length === 0 ? old.updatedAt : now,
    }
    if (!isSame) return {item, outcome: this.put(row, old)}
    if (!isDeepStrictEqual(old, row)) this.waiting.save.push(row)
    return {item, outcome: 'unchanged'}
  }

  /** Saves the row exactly as it is given. */
  put(row: Row, old: Row | undefined): Outcome {
    const outcome = old ? 'changed' : 'added'
    this.counts[outcome]++
    this.waiting.save.push(row)
    this.recorded.push({id: row.item.id, after: row.item})
    return outcome
  }

  remove(id: string): void {
    this.counts.removed++
    this.waiting.remove.push(id)
    this.recorded.push({id, after: null})
  }

  /** Sends what has gathered to the database. A large change calls it after each batch. */
  async flush(): Promise<void> {
    const edit = {save: this.waiting.save.splice(0), remove: this.waiting.remove.splice(0)}
    const recorded = this.recorded.splice(0)
    if (this.occasion.dryRun) return
    if (recorded.length > 0) {
      this.changeId ??= await this.openChange()
      // The subquery keeps the planner, which knows nothing of rows this new, on the primary key.
      await this.tx.execute(sql`
        insert into changed_items (change_id, item_id, before, position_before, updated_at_before, after)
        select ${this.changeId}, given.id, stored.item, stored.position, stored.updated_at, given.after
        from jsonb_to_recordset(${JSON.stringify(recorded)}::text::jsonb) as given (id text, after jsonb)
        left join lateral (
          select * from catalogue_items where catalogue = ${this.catalogue.name} and id = given.id limit 1
        ) as stored on true`)
    }
    await applyEdit(this.tx, this.catalogue, edit)
  }

  async finish(): Promise<void> {
    const {added, removed} = this.counts
    if (this.extent.count + added - removed > MAX_ITEMS) throw tooManyRows(MAX_ITEMS)
    await this.flush()
    if (this.changeId === undefined) return
    await this.tx
      .update(contentChanges)
      .set(this.counts)
      .where(eq(contentChanges.id, this.changeId))
    await pruneHistory(this.tx, this.catalogue, this.occasion.author)
  }

  private async openChange(): Promise<number | undefined> {
    const {author, action, undoes, now} = this.occasion
    const [change] = await this.tx
      .insert(contentChanges)
      .values({
        catalogue: this.catalogue.name,
        authorKind: author.kind,
        authorName: author.name,
        action,
        undoes,
        at: now,
      })
      .returning({id: contentChanges.id})
    return change?.id
  }
}

/** Saves all that `work` gives the writer as one change in the history, or nothing if it throws. */
export function changeCatalogue<Result>(
  db: Db,
  catalogue: Catalogue,
  occasion: Occasion,
  work: (writer: Writer) => Promise<Result>
): Promise<Result> {
  return withCatalogueLocked(db, catalogue, async (tx) => {
    const writer = new Writer(tx, catalogue, occasion, await readExtent(tx, catalogue))
    const result = await work(writer)
    await writer.finish()
    return result
  })
}
