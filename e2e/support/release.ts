import {once} from 'node:events'
import {readdir, readFile, rename, rm, writeFile} from 'node:fs/promises'
import {createServer, request} from 'node:http'
import {join} from 'node:path'

import {startChangedDemo} from './demo'
import {CLI} from './test'

const SCRIPTS = '_expo/static/js/web'

/** Turns a web build into another release: its scripts get new names, and its page a marker. */
export async function markRelease(web, version) {
  const renamed = (text) => text.replace(/\b(index|later\w+|release)-[\da-z]{16,}/g, `$&${version}`)
  const scripts = (await readdir(join(web, SCRIPTS))).filter((name) => name.endsWith('.js'))
  for (const name of ['index.html', 'sw.js', ...scripts.map((name) => `${SCRIPTS}/${name}`)]) {
    const file = join(web, name)
    const text = renamed(await readFile(file, 'utf8'))
    await writeFile(file, text.replace('<body>', `<body data-version="${version}">`))
    await rename(file, join(web, renamed(name)))
    for (const packed of ['.br', '.gz']) await rm(file + packed, {force: true})
  }
}

/** Runs a copy of the package, as the release `version` if one is given. */
export const startRelease = ({version = '', env = {}} = {}) =>
  startChangedDemo(CLI, async (web) => version && markRelease(web, version), env)

/** A request that is neither answered nor refused. */
export const SILENCE = {}

/**
 * One address in front of several servers. `route(path)` gives a server, a script to answer with,
 * `SILENCE`, or null to cut the connection. It sees what the browser's cache and the worker let through.
 */
export async function startBalancer(route) {
  const server = createServer((asked, answer) => {
    const target = balancer.route(asked.url)
    if (!target) return void asked.socket.destroy()
    if (target === SILENCE) return
    if (target.script) {
      return void answer.writeHead(200, {'content-type': 'text/javascript'}).end(target.script)
    }
    const {method, headers} = asked
    const passed = request(target.url + asked.url, {method, headers, agent: false}, (given) => {
      balancer.answered.push({path: asked.url, status: given.statusCode})
      given.pipe(answer.writeHead(given.statusCode, given.headers))
    })
    asked.pipe(passed.on('error', () => answer.destroy()))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const balancer = {
    url: `http://127.0.0.1:${server.address().port}`,
    route,
    answered: [],
    stop: () => server.close().closeAllConnections(),
  }
  return balancer
}
