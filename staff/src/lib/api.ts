import {problemSchema, type Problem} from '@roadside/core/contract/problem'

import {language, say} from './language'

const NO_ANSWER = {
  sr: 'Сервер не одговара. Проверите везу, па покушајте поново.',
  en: 'The server does not answer. Check the connection, then try again.',
}

/** Its message is a sentence for the screen. Status 0 means that no answer came. */
export class ApiFailure extends Error {
  constructor(
    readonly status: number,
    readonly problem?: Problem
  ) {
    super(problem?.detail ?? say(NO_ANSWER))
  }
}

export const isProblem = (error: unknown, name: string): error is ApiFailure & {problem: Problem} =>
  error instanceof ApiFailure && error.problem?.type === `/problems/${name}`

/** Hears `ended` when the server no longer knows the session. */
export const sessionEvents = new EventTarget()

type Query = Record<string, string | number | boolean | null | undefined>

export function withQuery(path: string, query: Query): string {
  const given = Object.entries(query).filter(([, value]) => value != null && value !== '')
  return `${path}?${new URLSearchParams(given.map(([name, value]) => [name, String(value)]))}`
}

export const staffUrl = (path: string): string => `/api/staff${path}`

/** The console and the server ship together, so answers are typed and not checked again. */
export async function call<Answer = void>(
  method: string,
  path: string,
  body?: object
): Promise<Answer> {
  const isFile = body instanceof Blob
  const type = isFile ? 'application/octet-stream' : 'application/json'
  const response = await fetch(staffUrl(path), {
    method,
    headers: {'accept-language': language(), ...(body && {'content-type': type})},
    body: isFile ? body : JSON.stringify(body),
  }).catch(() => {
    throw new ApiFailure(0)
  })
  const answer: unknown = await response.json().catch(() => undefined)
  if (response.ok && (answer !== undefined || response.status === 204)) return answer as Answer

  const failure = new ApiFailure(response.status, problemSchema.safeParse(answer).data)
  if (isProblem(failure, 'unauthorized')) sessionEvents.dispatchEvent(new Event('ended'))
  throw failure
}

/** The browser streams the file to disk. It would show a refusal there as a failed download. */
export async function download(path: string): Promise<void> {
  await call('GET', '/session')
  Object.assign(document.createElement('a'), {href: staffUrl(path), download: ''}).click()
}
