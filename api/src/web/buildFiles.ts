import {hash} from 'node:crypto'
import {readdir, readFile} from 'node:fs/promises'
import {extname, join, relative, sep} from 'node:path'

import {negotiate} from '@fastify/accept-negotiator'
import type {FastifyReply, FastifyRequest} from 'fastify'

import type {Api} from '../http/api'

export interface BuildFile {
  type: string
  /** Weak, as all encodings share it. */
  etag: string
  identity: Buffer
  br?: Buffer
  gzip?: Buffer
}

const TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css; charset=utf-8',
  '.json': 'application/json; charset=utf-8',
  '.ico': 'image/x-icon',
  '.png': 'image/png',
  '.svg': 'image/svg+xml',
  '.ttf': 'font/ttf',
  '.woff2': 'font/woff2',
}
const ENCODINGS = ['br' as const, 'gzip' as const]

export const buildFile = (name: string, identity: Buffer): BuildFile => ({
  type: TYPES[extname(name)] ?? 'application/octet-stream',
  etag: `W/"${hash('sha256', identity, 'base64url')}"`,
  identity,
})

/**
 * A build's files by their path, each with its compressed copies. They are read once, because
 * installing the next release replaces the folder under a server that is still running.
 */
export async function readBuild(root: string): Promise<Map<string, BuildFile>> {
  const contents = new Map<string, Buffer>()
  for (const entry of await readdir(root, {recursive: true, withFileTypes: true})) {
    const file = join(entry.parentPath, entry.name)
    if (entry.isFile())
      contents.set(relative(root, file).replaceAll(sep, '/'), await readFile(file))
  }
  return new Map(
    [...contents]
      .filter(([name]) => !/\.(br|gz)$/.test(name))
      .map(([name, bytes]) => [
        name,
        {
          ...buildFile(name, bytes),
          br: contents.get(`${name}.br`),
          gzip: contents.get(`${name}.gz`),
        },
      ])
  )
}

/** A file with a hash of its content in its name is kept for good, and any other is revalidated. */
export const sendFile =
  (file: BuildFile, {isHashed = false} = {}) =>
  ({headers}: FastifyRequest, reply: FastifyReply): void => {
    reply.headers({
      etag: file.etag,
      vary: 'Accept-Encoding',
      'cache-control': isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
    })
    const isHeld = headers['if-none-match']?.includes(file.etag.slice('W/'.length))
    if (isHeld) return void reply.code(304).send()

    const offered = ENCODINGS.filter((encoding) => file[encoding])
    const encoding = negotiate(headers['accept-encoding'] ?? '', offered)
    if (encoding) reply.header('content-encoding', encoding)
    reply.type(file.type).send(file[encoding ?? 'identity'])
  }

export function serveFiles(
  scope: Api,
  files: Map<string, BuildFile>,
  {prefix, hashed}: {prefix: string; hashed: RegExp}
): void {
  for (const [name, file] of files) {
    const send = sendFile(file, {isHashed: hashed.test(name)})
    scope.get(prefix + name, send)
    if (name === 'index.html') scope.get(prefix, send)
  }
}
