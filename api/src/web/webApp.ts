import {gzipSync} from 'node:zlib'

import helmet from '@fastify/helmet'
import type {Config} from '@roadside/core/contract/config'
import {CONFIG_ELEMENT_ID} from '@roadside/core/contract/configElement'

import type {Api} from '../http/api'
import {notFound} from '../http/problem'
import type {Settings} from '../settings/settings'
import {publicConfig} from '../status'
import {buildFile, readBuild, sendFile, serveFiles} from './buildFiles'
import {numbersToCall} from './numbersToCall'
import {pagePolicy} from './policy'

const PAGE = 'index.html'
/** Metro puts a hash of the content in these files' names. */
const HASHED = /^(_expo|assets)\//
const FILE_NAME = /\.\w+$/

function fillIn(html: string, config: Config): string {
  const json = JSON.stringify(config).replaceAll('<', '\\u003c')
  const element = `<script id="${CONFIG_ELEMENT_ID}" type="application/json">${json}</script>`
  return html
    .replace('</head>', () => `${element}</head>`)
    .replace('<div id="root">', (root) => root + numbersToCall(config))
}

/** Serves the web build in `root`, and its page for the URL of any screen. */
export async function serveWebApp(scope: Api, root: string, settings: Settings): Promise<void> {
  const files = await readBuild(root)
  const exported = files.get(PAGE)
  if (!exported) throw new Error(`The web build in ${root} has no page.`)
  const html = fillIn(exported.identity.toString(), publicConfig(settings))
  const page = {...buildFile(PAGE, Buffer.from(html)), gzip: gzipSync(html)}

  await scope.register(helmet, pagePolicy(settings, html))
  serveFiles(scope, files.set(PAGE, page), {prefix: '/', hashed: HASHED})
  scope.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?')
    const isScreen = ['GET', 'HEAD'].includes(request.method) && !FILE_NAME.test(path)
    if (!isScreen) throw notFound()
    sendFile(page)(request, reply)
  })
}
