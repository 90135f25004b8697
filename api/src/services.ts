import type {FastifyBaseLogger} from 'fastify'

import type {Db} from './db/database'
import type {Jobs} from './jobs/jobs'
import type {Mail} from './mail/mail'
import type {Settings} from './settings/settings'

/** The shared parts that each feature is given. */
export interface Services {
  db: Db
  /** The same database on connections of its own, for long work that must not take the drivers'. */
  backOffice: Db
  now(): Date
  jobs: Jobs
  mail: Mail
  settings: Settings
  log: FastifyBaseLogger
  /** The origin for links, with no trailing slash. Known once the server listens. */
  publicUrl(): string
  /** Steps that run in the transaction that deletes a user, with that row locked and still there. */
  beforeUserDeletion: ((tx: Db, userId: string) => Promise<void>)[]
  /** Steps that bring what this server serves up to date, once it has changed content itself. */
  afterContentChange: (() => Promise<void>)[]
  /** Each rejects while this server cannot do its part. */
  readinessChecks: (() => Promise<void>)[]
}
