import {randomUUID} from 'node:crypto'
import type {IncomingMessage} from 'node:http'

import type {Settings} from '../settings/settings'
import type {Api} from './api'
import {commonHeaders} from './headers'

export interface ReadyAnswer {
  status: number
  headers: Record<string, string>
  body?: Buffer
}

/** Undefined leaves the request to its route. */
export type Shortcut = (request: IncomingMessage) => ReadyAnswer | undefined

/**
 * Answers plain GETs of those URLs ahead of Fastify, whose routing, hooks and logger cost two
 * thirds as much again as a ready answer. Each URL needs a route that gives the same answer: it
 * takes whatever needs a hook, which is CORS, the demo's switches and closing connections at exit.
 */
export function addShortcuts(api: Api, settings: Settings, shortcuts: Map<string, Shortcut>): void {
  if (settings.demo) return
  const common = Object.entries(commonHeaders(settings)).flat()
  const {server} = api

  server.removeAllListeners('request').on('request', (request, response) => {
    const shortcut = request.method === 'GET' && shortcuts.get(request.url ?? '')
    const answer = shortcut && !request.headers.origin && server.listening && shortcut(request)
    if (!answer) return api.routing(request, response)

    const headers = ['x-request-id', randomUUID(), ...common]
    for (const [name, value] of Object.entries(answer.headers)) headers.push(name, value)
    response.writeHead(answer.status, headers).end(answer.body)
  })
}
