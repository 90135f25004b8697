import {hash} from 'node:crypto'
import {readFile} from 'node:fs/promises'
import {join} from 'node:path'

import helmet from '@fastify/helmet'
import staticFiles from '@fastify/static'
import {CONFIG_ELEMENT_ID, type Config} from '@roadside/core/contract/config'
import type {FastifyReply, FastifyRequest} from 'fastify'

import type {Api} from '../http/api'
import {notFound} from '../http/problem'
import type {Settings} from '../settings/settings'
import {publicConfig} from '../status'
import {pagePolicy} from './policy'

/** Metro puts a hash of the content in these files' names. */
const HASHED = /^\/(_expo|assets)\//
const FILE_NAME = /\.\w+(\?|$)/

function withConfig(html: string, config: Config): string {
  const json = JSON.stringify(config).replaceAll('<', '\\u003c')
  const element = `<script id="${CONFIG_ELEMENT_ID}" type="application/json">${json}</script>`
  return html.replace('</head>', () => `${element}</head>`)
}

/** Serves the web build in `root`, and its page for the URL of any screen. */
export async function serveWebApp(scope: Api, root: string, settings: Settings): Promise<void> {
  const page = withConfig(await readFile(join(root, 'index.html'), 'utf8'), publicConfig(settings))
  const etag = `"${hash('sha256', page, 'base64url')}"`

  function sendPage(request: FastifyRequest, reply: FastifyReply): void {
    reply.headers({etag, 'cache-control': 'no-cache'})
    if (request.headers['if-none-match']?.includes(etag)) reply.code(304).send()
    else reply.type('text/html; charset=utf-8').send(page)
  }

  await scope.register(helmet, pagePolicy(settings))
  await scope.register(staticFiles, {
    root,
    wildcard: false,
    index: false,
    preCompressed: true,
    globIgnore: ['index.html', '**/*.br', '**/*.gz'],
    // Assets that come from a library have pnpm's `.pnpm` folder in their path.
    serveDotFiles: true,
    dotfiles: 'allow',
    cacheControl: false,
    setHeaders(reply) {
      const isHashed = HASHED.test(reply.request.url)
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache')
    },
  })
  scope.get('/index.html', sendPage)
  scope.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?')
    const isScreen = ['GET', 'HEAD'].includes(request.method) && !FILE_NAME.test(path)
    if (!isScreen) throw notFound()
    sendPage(request, reply)
  })
}
