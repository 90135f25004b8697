import type {Author} from '@roadside/core/content/changes'
import type {Catalogue} from '@roadside/core/content/definition'
import {sql} from 'drizzle-orm'

import type {Db} from '../db/database'

/** For each catalogue. Feeds have their own share, so they never push out what people did. */
export const KEPT_HISTORY = {
  feeds: {changes: 5000, items: 50_000},
  people: {changes: 50_000, items: 250_000},
}

/** Forgets the oldest changes beyond the author's share. The newest always stays, however large. */
export async function pruneHistory(tx: Db, {name}: Catalogue, {kind}: Author): Promise<void> {
  const isFeed = kind === 'feed'
  const kept = KEPT_HISTORY[isFeed ? 'feeds' : 'people']
  await tx.execute(sql`
    delete from content_changes where id = any(array(
      select id from (
        select id, count(*) over newer as changes, sum(added + changed + removed) over newer as items
        from content_changes
        where catalogue = ${name} and (author_kind = 'feed') = ${isFeed}
        window newer as (order by id desc)
      ) as counted
      where changes > 1 and (changes > ${kept.changes} or items > ${kept.items})
    ))`)
}
