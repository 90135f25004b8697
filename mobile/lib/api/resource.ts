import type {QueryKey, UseQueryOptions} from '@tanstack/react-query'

import {parseJson, type OnDemand} from '@/lib/parse'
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
  schema: OnDemand<Data>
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

const isReadFrom = (body: string, data: unknown): boolean =>
  data instanceof Object && parsedFrom.get(data) === body

/** Undefined for a copy that is missing, damaged or outdated in shape. */
const read = <Data>(body: string | undefined, schema: OnDemand<Data>): Data | undefined =>
  remember(parseJson(body, schema), body)

const keyOf = ({path, name = path, personal}: Resource<unknown>, userId?: string): QueryKey =>
  personal ? [PERSONAL, userId, name] : ['public', name]

const copyName = (resource: Resource<unknown>, userId?: string): string =>
  keyOf(resource, userId).join(':')

/**
 * Asks the server now, and renews the stored copy. While that copy holds no body is sent, and the
 * answer is `shown` itself if that was read from it. No screen hears of it.
 */
export function fetchResource<Data>(
  resource: Resource<Data>,
  shown: Data | undefined,
  userId = caller().userId()
): Promise<Data> {
  const {path, schema, personal} = resource
  const name = copyName(resource, userId)
  const copy = readCopy(name)
  const held = copy && (isReadFrom(copy.body, shown) ? shown : read(copy.body, schema))
  const headers = held !== undefined && copy?.etag ? {'If-None-Match': copy.etag} : undefined
  return exchange(path, {headers, as: personal ? userId : undefined}, async (response) => {
    const body = response.status === 304 && copy ? copy.body : await response.text()
    const known = [shown, held].find((value) => isReadFrom(body, value))
    const data = known ?? remember(schema().parse(JSON.parse(body)), body)
    // An answer that arrives after sign-out must not stay on the phone.
    if (!personal || userId === caller().userId()) {
      const etag = response.headers.get('ETag') ?? (body === copy?.body ? copy.etag : null)
      keepCopy(name, {body, etag, updatedAt: Date.now()})
    }
    return data
  })
}

export function resourceQuery<Data>(
  resource: Resource<Data>,
  userId = caller().userId()
): UseQueryOptions<Data> {
  const queryKey = keyOf(resource, userId)
  const name = copyName(resource, userId)
  return {
    queryKey,
    enabled: !resource.personal || userId !== undefined,
    initialData: () => read(readCopy(name)?.body, resource.schema) as Data,
    initialDataUpdatedAt: () => readCopy(name)?.updatedAt,
    // Comparing thousands of events costs more than it saves; an unchanged answer is a 304.
    structuralSharing: false,
    queryFn: () => fetchResource(resource, queryClient.getQueryData<Data>(queryKey), userId),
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
  return readCopy(copyName(resource, caller().userId())) !== undefined
}

export async function forgetPersonalResources(): Promise<void> {
  queryClient.removeQueries({queryKey: [PERSONAL]})
  // A copy that stays behind is filed under its user's id, so no one else is shown it.
  await forgetCopies(PERSONAL).catch(() => {})
}

onPersonEnd(forgetPersonalResources)
