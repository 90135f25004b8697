import {MessageChannel} from 'node:worker_threads'

import type {Language} from '@roadside/core/language'
import type {FastifyRequest} from 'fastify'

import type {Api} from '../http/api'
import {languageOf} from '../http/language'
import {problem, tooLarge} from '../http/problem'
import {MAX_FILE_BYTES} from './limits'
import {describeRefusal, RefusedFile} from './refusals'
import {withWholeFile} from './wholeFile'

const MAX_LISTED_REFUSALS = 1000

const fileRefused = problem(422, 'file-refused', {
  sr: 'Датотека има грешке, па ништа није увезено.',
  en: 'The file has faults, so nothing was imported.',
})

function asProblem({refusals, count}: RefusedFile, language: Language): Error {
  const errors = refusals.slice(0, MAX_LISTED_REFUSALS).map((refusal) => ({
    row: refusal.row,
    field: refusal.column ?? 'body',
    detail: describeRefusal(refusal, language),
  }))
  return fileRefused({members: {faultCount: count, errors}})
}

/**
 * Gives each chunk's memory back once it is read, by handing it to a closed port. Receiving makes
 * too little other garbage to start the collector, so the chunks would double the file's memory.
 */
async function* freeingEach(chunks: AsyncIterable<Buffer<ArrayBuffer>>): AsyncGenerator<Buffer> {
  const {port1: nowhere} = new MessageChannel()
  nowhere.close()
  for await (const chunk of chunks) {
    yield chunk
    const isItsOwn = chunk.byteLength === chunk.buffer.byteLength
    if (isItsOwn) nowhere.postMessage(null, [chunk.buffer])
  }
}

/** Leaves the bodies of the scope's requests unread, whatever their type, for `withUpload`. */
export function acceptUploads(scope: Api): void {
  scope.removeAllContentTypeParsers()
  scope.addContentTypeParser('*', (_request, _unread, done) => done(null))
}

export async function withUpload<Result>(
  request: FastifyRequest,
  use: (bytes: Uint8Array) => Promise<Result>
): Promise<Result> {
  const refuse = (): Error => tooLarge({headers: {connection: 'close'}})
  if (Number(request.headers['content-length']) > MAX_FILE_BYTES) throw refuse()
  // The connection must outlive a refusal, to carry it.
  const chunks = freeingEach(request.raw.iterator({destroyOnReturn: false}))
  return withWholeFile(chunks, refuse, use).catch((error: unknown) => {
    throw error instanceof RefusedFile ? asProblem(error, languageOf(request)) : error
  })
}
