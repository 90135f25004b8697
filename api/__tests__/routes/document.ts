import type {Client} from '../support/client'

/** Every operation of the served OpenAPI document, so that a new route is tested unasked. */
export async function operationsOf(guest: Client) {
  const {paths} = (await guest.get('/openapi.json')).body
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([verb, {parameters = [], requestBody, security}]) => ({
      name: `${verb.toUpperCase()} ${path}`,
      method: verb.toUpperCase(),
      path,
      parameters,
      body: requestBody?.content['application/json']?.schema,
      needsSession: security.some((scheme) => 'session' in scheme),
      /** For a route of the console: the role that it needs, if any, in a list. */
      staffRoles: security.find((scheme) => 'console' in scheme)?.console,
      isOpen: security.length === 0,
    }))
  )
}
export type Operation = Awaited<ReturnType<typeof operationsOf>>[number]
