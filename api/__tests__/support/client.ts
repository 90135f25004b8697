import {randomUUID} from 'node:crypto'

export const PASSWORD = 'correct horse battery'

type HeaderMap = Record<string, string>

/** Calls `/api` over HTTP. An object is sent as JSON; a string or bytes go as they are. */
export function apiClient(origin: () => string, standing: HeaderMap = {}) {
  async function send(method: string, path: string, body?: unknown, headers: HeaderMap = {}) {
    const isRaw = typeof body === 'string' || body instanceof Uint8Array
    const response = await fetch(`${origin()}/api${path}`, {
      method,
      headers: {
        ...(body !== undefined && {'content-type': 'application/json'}),
        'accept-language': 'en',
        ...standing,
        ...headers,
      },
      body: isRaw ? body : JSON.stringify(body),
      redirect: 'manual',
    })
    const bytes = Buffer.from(await response.arrayBuffer())
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json')
    const parsed = isJson ? JSON.parse(bytes.toString()) : bytes.toString()
    return {status: response.status, headers: response.headers, body: parsed, bytes}
  }
  const withBody = (method: string) => (path: string, body?: unknown, headers?: HeaderMap) =>
    send(method, path, body, headers)
  return {
    send,
    get: (path: string, headers?: HeaderMap) => send('GET', path, undefined, headers),
    post: withBody('POST'),
    put: withBody('PUT'),
    patch: withBody('PATCH'),
    delete: withBody('DELETE'),
  }
}
export type Client = ReturnType<typeof apiClient>

export const signedIn = (origin: () => string, token: string) =>
  apiClient(origin, {authorization: `Bearer ${token}`})

/** Registers someone new, and returns a client that is signed in as them. */
export async function newUser(origin: () => string, overrides: object = {}) {
  const {status, body} = await apiClient(origin).post('/auth/register', {
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    displayName: 'Ime Prezime',
    ...overrides,
  })
  if (status !== 201) throw new Error(`Registration failed: ${JSON.stringify(body)}`)
  return {...signedIn(origin, body.token), token: body.token as string, user: body.user}
}
export type Member = Awaited<ReturnType<typeof newUser>>
