import type {Language} from '@roadside/core/language'

/** What the API client must know about whoever is using the app. */
export interface Caller {
  /** Undefined for a guest. */
  userId: () => string | undefined
  /** Null for a guest. */
  token: () => Promise<string | null>
  language: () => Language
  /** Called when the server answers that token with a 401. */
  onUnauthorized: (token: string) => Promise<void>
}

let current: Caller | undefined

/** The app calls this at launch, before its first request or screen. */
export function setCaller(given: Caller): void {
  current = given
}

export function caller(): Caller {
  if (!current) throw new Error('The API was used before setCaller')
  return current
}
