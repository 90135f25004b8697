import {HOUR_MS} from '@roadside/core/calendar'
import {problemSchema, type Problem} from '@roadside/core/contract/problem'
import * as z from 'zod/mini'

import {BUILD} from '@/lib/device/build'
import {parseJson} from '@/lib/parse'

import {caller} from './caller'

export const TIMEOUT_MS = 10_000
const PORTAL_STATUS = 511

/**
 * Why a call failed. Only `refused` carries the server's own words, and is sure to have done
 * nothing. An `outage` is a 5xx, and an `unreadable` answer comes from a newer server.
 */
export class ApiFailure extends Error {
  constructor(
    readonly kind: 'unreachable' | 'timeout' | 'outage' | 'unreadable' | 'refused',
    readonly problem?: Problem,
    /** The problem in a 5xx answer. Unlike after `problem`, the same call may succeed later. */
    readonly outage?: Problem,
    /** The time before which the server asked not to be called again. */
    readonly retryAt = 0
  ) {
    super(problem?.type ?? kind)
  }
}

/** The server's problem when it refused the call, optionally only the one of that name. */
export function problemOf(error: unknown, name?: string): Problem | undefined {
  const problem = error instanceof ApiFailure ? error.problem : undefined
  return !name || problem?.type === `/problems/${name}` ? problem : undefined
}

/** An absolute address for a path or link that the server gave. */
export const serverUrl = (url: string): string =>
  url.startsWith('/') ? BUILD.apiOrigin + url : url

/** Retry-After holds seconds or a date. One mistaken header must not stop sync for days. */
function retryTime({headers}: Response): number {
  const after = headers.get('Retry-After') ?? ''
  const asked = /^\d+$/.test(after) ? Date.now() + Number(after) * 1000 : Date.parse(after)
  return Math.min(asked || 0, Date.now() + HOUR_MS)
}

export interface Call {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  body?: unknown
  headers?: Record<string, string>
  /** A user's id. The call is dropped unless they are still the one signed in. */
  as?: string
  /** Sent in place of the signed-in user's. */
  token?: string
}

/** Every request goes through here. `read` runs inside the timeout, since a body can stall too. */
export async function exchange<Result>(
  path: string,
  {method = 'GET', body, headers, as, token: given}: Call,
  read: (response: Response) => Promise<Result>
): Promise<Result> {
  const token = given ?? (await caller().token())
  if (as && (!token || as !== caller().userId())) throw new ApiFailure('unreachable')
  const deadline = new AbortController()
  const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS)
  try {
    const response = await fetch(serverUrl(`/api${path}`), {
      method,
      signal: deadline.signal,
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        'Accept-Language': caller().language(),
        ...(body !== undefined && {'Content-Type': 'application/json'}),
        ...(token && {Authorization: `Bearer ${token}`}),
        ...headers,
      },
    })
    // A page in place of an answer comes from a proxy or a captive portal.
    const isPage = response.headers.get('Content-Type')?.includes('html')
    if (response.status < 400 && !isPage) return await read(response)
    const problem = isPage ? undefined : parseJson(await response.text(), () => problemSchema)
    if (!problem || response.status >= 500) {
      const isOutage = response.status >= 500 && response.status !== PORTAL_STATUS
      throw new ApiFailure(
        isOutage ? 'outage' : 'unreachable',
        undefined,
        problem,
        retryTime(response)
      )
    }
    if (token && problem.type === '/problems/unauthorized') await caller().onUnauthorized(token)
    throw new ApiFailure('refused', problem, undefined, retryTime(response))
  } catch (error) {
    if (error instanceof ApiFailure) throw error
    if (error instanceof z.$ZodError) throw new ApiFailure('unreadable')
    throw new ApiFailure(deadline.signal.aborted ? 'timeout' : 'unreachable')
  } finally {
    clearTimeout(timer)
  }
}

/** A call whose answer is JSON of that shape. */
export function request<Answer>(
  path: string,
  schema: z.ZodMiniType<Answer>,
  call: Call = {}
): Promise<Answer> {
  return exchange(path, call, async (response) => schema.parse(await response.json()))
}

/** A call whose answer does not matter beyond its success. */
export function command(path: string, call: Call): Promise<void> {
  return exchange(path, call, async (response) => {
    // A portal's plain "OK" must not pass for the server's.
    if (response.status !== 204) await response.json()
  })
}
