import type {UseQueryOptions} from '@tanstack/react-query'
import type * as z from 'zod/mini'

import {parseJson} from '@/lib/parse'
import {forgetCopies, keepCopy, readCopy} from '@/lib/storage/copies'
import {onPersonEnd} from '@/lib/storage/owners'

import {caller} from './caller'
import {exchange} from './client'
import {queryClient} from './queryClient'

/** Something the server answers to a GET, of which the phone keeps a copy. */
export interface Resource<Data> {
  path: string
  /** What its copy is kept under, if not its path. */
  name?: string
  schema: z.ZodMiniType<Data>
  /** Belongs to the signed-in user: never asked for as a guest, and forgotten at sign-out. */
  personal?: boolean
}

/** Starts the key of every query that sign-out drops. */
export const PERSONAL = 'personal'

// The text that each shown value was parsed from. The stored copy cannot say: another tab or a late
// answer may have replaced it.
const parsedFrom = new WeakMap<object, string>()

function remember<Data>(data: Data, body = ''): Data {
  if (data instanceof Object) parsedFrom.set(data, body)
  return data
}

export function resourceQuery<Data>(
  {path, name: keptAs = path, schema, personal}: Resource<Data>,
  userId = caller().userId()
): UseQueryOptions<Data> {
  const queryKey = personal ? [PERSONAL, userId, keptAs] : ['public', keptAs]
  const name = queryKey.join(':')
  return {
    queryKey,
    enabled: !personal || userId !== undefined,
    initialData: () => {
      const body = readCopy(name)?.body
      return remember(parseJson(body, schema) as Data, body)
    },
    initialDataUpdatedAt: () => readCopy(name)?.updatedAt,
    // Comparing thousands of events costs more than it saves; an unchanged answer is a 304.
    structuralSharing: false,
    queryFn: () => {
      const shown = queryClient.getQueryData<Data>(queryKey)
      const copy = shown === undefined ? undefined : readCopy(name)
      const headers = copy?.etag ? {'If-None-Match': copy.etag} : undefined
      return exchange(path, {headers}, async (response) => {
        const body = response.status === 304 && copy ? copy.body : await response.text()
        const unchanged = shown instanceof Object && parsedFrom.get(shown) === body
        const data = unchanged ? shown : remember(schema.parse(JSON.parse(body)), body)
        // An answer that arrives after sign-out must not stay on the phone.
        if (!personal || userId === caller().userId()) {
          const etag = response.headers.get('ETag') ?? (body === copy?.body ? copy.etag : null)
          keepCopy(name, {body, etag, updatedAt: Date.now()})
        }
        return data
      })
    },
  }
}

/** Fetches it again now, on screen or not: call it after a write that changed it. */
export function refreshResource<Data>(resource: Resource<Data>): Promise<void> {
  const query = resourceQuery(resource)
  return queryClient.cancelQueries(query).then(() => queryClient.prefetchQuery(query))
}

/** The newest copy, for work that belongs to no screen. It asks the server for nothing. */
export function knownCopy<Data>(resource: Resource<Data>): Data | undefined {
  const options = queryClient.defaultQueryOptions(resourceQuery(resource))
  return options.enabled
    ? queryClient.getQueryCache().build(queryClient, options).state.data
    : undefined
}

export function hasCopy<Data>(resource: Resource<Data>): boolean {
  return readCopy(resourceQuery(resource).queryKey.join(':')) !== undefined
}

export async function forgetPersonalResources(): Promise<void> {
  queryClient.removeQueries({queryKey: [PERSONAL]})
  // A copy that stays behind is filed under its user's id, so no one else is shown it.
  await forgetCopies(PERSONAL).catch(() => {})
}

onPersonEnd(forgetPersonalResources)
