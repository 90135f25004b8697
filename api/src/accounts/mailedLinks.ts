import {randomUUID} from 'node:crypto'

import {and, eq, gt} from 'drizzle-orm'

import type {Db} from '../db/database'
import {problem} from '../http/problem'
import type {Message} from '../mail/mail'
import type {Services} from '../services'
import {mailedLinks, users, type UserRow} from './tables'
import {hashToken, newToken} from './tokens'
import {lockUserIfAny} from './users'

const spentLink = problem(400, 'invalid-link', {
  sr: 'Линк је истекао или је већ искоришћен. Затражите нови у апликацији.',
  en: 'The link has expired or was already used. Ask for a new one in the app.',
})

/** Who asked for the link, and the address or card that it is about. */
export interface LinkRequest {
  user: UserRow
  subject: string
}

interface LinkKind {
  purpose: (typeof mailedLinks.$inferSelect)['purpose']
  /** The app's screen that opens it. */
  path: string
  lifeMs: number
  /** Undefined when there is no one to write to. */
  compose(request: LinkRequest, url: string): Promise<Message | undefined>
}

export interface MailedLinks {
  send(tx: Db, userId: string, subject: string): Promise<void>
  /** Says what a live link would do, and leaves it unspent. */
  read(token: string): Promise<LinkRequest>
  /** Spends the link and the user's others of its kind, unless `work` throws. The user is locked. */
  use<Result>(
    token: string,
    work: (tx: Db, request: LinkRequest) => Promise<Result>
  ): Promise<Result>
}

/** In the fragment, which a browser sends to no server or proxy. */
export const linkWithToken = (services: Services, path: string, token: string): string =>
  `${services.publicUrl()}/${path}#token=${token}`

/** Links that prove that their reader holds an inbox. They need no session: mail opens anywhere. */
export function defineMailedLinks(services: Services, kind: LinkKind): MailedLinks {
  const {db, now, jobs, mail} = services
  const {purpose} = kind
  const isOurs = eq(mailedLinks.purpose, purpose)

  async function find(tx: Db, token: string): Promise<LinkRequest | undefined> {
    const isLive = and(isOurs, gt(mailedLinks.expiresAt, now()))
    const [found] = await tx
      .select({user: users, subject: mailedLinks.subject})
      .from(mailedLinks)
      .innerJoin(users, eq(users.id, mailedLinks.userId))
      .where(and(eq(mailedLinks.tokenHash, hashToken(token)), isLive))
    return found
  }

  async function read(tx: Db, token: string): Promise<LinkRequest> {
    const request = await find(tx, token)
    if (!request) throw spentLink()
    return request
  }

  // The job makes the token, which is thus never stored in the clear.
  const deliver = jobs.define(`send-${purpose}-link`, 'links', async ({id}: {id: string}) => {
    const token = newToken()
    await db
      .update(mailedLinks)
      .set({tokenHash: hashToken(token)})
      .where(eq(mailedLinks.id, id))
    const request = await find(db, token)
    const url = linkWithToken(services, kind.path, token)
    const message = request && (await kind.compose(request, url))
    if (message) await mail.deliver(message)
  })

  return {
    async send(tx, userId, subject) {
      const id = randomUUID()
      const expiresAt = new Date(now().getTime() + kind.lifeMs)
      await tx.insert(mailedLinks).values({id, userId, purpose, subject, expiresAt})
      await deliver(tx, {id})
    },
    read: (token) => read(db, token),
    use: (token, work) =>
      db.transaction(async (tx) => {
        await lockUserIfAny(tx, (await read(tx, token)).user.id)
        // A parallel use of the link may have taken the lock first.
        const request = await read(tx, token)
        await tx.delete(mailedLinks).where(and(isOurs, eq(mailedLinks.userId, request.user.id)))
        return work(tx, request)
      }),
  }
}
