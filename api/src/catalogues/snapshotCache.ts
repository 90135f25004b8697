import type {Catalogue} from '@roadside/core/content/definition'
import {CATALOGUES} from '@roadside/core/content/registry'

import {unavailable} from '../http/problem'
import type {Services} from '../services'
import {renderCatalogue} from './render'
import {Snapshot, type Answers} from './snapshot'
import {readRevisions} from './store'

const POLL_MS = 1000

/** Keeps a snapshot of each catalogue in step with the database, whichever process wrote to it. */
export class SnapshotCache {
  private readonly current = new Map<Catalogue, Snapshot>()
  private lastRefresh = Promise.resolve()
  private timer?: NodeJS.Timeout
  private stopped = false
  private failing = false

  constructor(private readonly services: Services) {}

  /** Has to wait only just after the server starts, or when an item has begun or ended. */
  answers(catalogue: Catalogue): Promise<Answers> {
    const ready = (): Promise<Answers> =>
      this.current.get(catalogue)?.answersAt(this.services.now().getTime()) ??
      Promise.reject(unavailable())
    return this.current.has(catalogue) ? ready() : this.lastRefresh.then(ready)
  }

  /** Rejects while old content is being served because the new cannot be read. */
  async requireCurrent(): Promise<void> {
    if (this.failing) await this.refresh()
    if (this.failing) throw unavailable()
  }

  watch(): void {
    void this.refresh().then(() => {
      if (!this.stopped) this.timer = setTimeout(() => this.watch(), POLL_MS).unref()
    })
  }

  async stop(): Promise<void> {
    this.stopped = true
    clearTimeout(this.timer)
    await this.lastRefresh
  }

  /** Catches up with every write committed before the call. If it cannot, the old snapshots stay. */
  refresh(): Promise<void> {
    this.lastRefresh = this.lastRefresh.then(async () => {
      try {
        await this.replaceChanged()
        this.failing = false
      } catch (error) {
        if (!this.failing) this.services.log.warn({err: error}, 'catalogues cannot be refreshed')
        this.failing = true
      }
    })
    return this.lastRefresh
  }

  private async replaceChanged(): Promise<void> {
    const {db, log, now} = this.services
    // Read before the rows: a write between the two then shows as one more change.
    const revisions = await readRevisions(db)
    for (const catalogue of CATALOGUES) {
      const revision = revisions.get(catalogue.name)
      const served = this.current.get(catalogue)
      if (served && served.revision === revision) continue
      const snapshot = new Snapshot(
        revision,
        await renderCatalogue(db, catalogue, served?.blocks ?? [], (id, err) =>
          log.error({err, catalogue: catalogue.name, id}, 'item cannot be served')
        )
      )
      await snapshot.answersAt(now().getTime())
      this.current.set(catalogue, snapshot)
    }
  }
}
