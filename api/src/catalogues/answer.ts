import {createHash} from 'node:crypto'
import {constants, createBrotliCompress, createGzip} from 'node:zlib'

import {withWholeFile} from '../files/wholeFile'
import {etagOf} from '../http/conditional'

/** One language's list, ready to send in each encoding. */
export interface Answer {
  /** Made from the content, so every server gives the same one. */
  etag: string
  identity: Buffer
  gzip: Buffer
  br: Buffer
}

// The defaults take seconds and tens of megabytes on a large catalogue.
const BROTLI = {params: {[constants.BROTLI_PARAM_QUALITY]: 5, [constants.BROTLI_PARAM_LGWIN]: 18}}

/** Gathered as a list, the chunks would outlast the build and double its memory. */
const outputOf = (compressor: AsyncIterable<Uint8Array>): Promise<Buffer> =>
  withWholeFile(
    compressor,
    () => new Error('A catalogue is too large to serve'),
    async (bytes) => Buffer.from(bytes)
  )

function* partsOfList(groups: Iterable<string[]>): Generator<string> {
  yield '['
  let comma = ''
  for (const items of groups) {
    if (items.length === 0) continue
    yield comma + items.join(',')
    comma = ','
  }
  yield ']'
}

/** Joins groups of items, each item already JSON, into a list. */
export async function answerWith(groups: () => Iterable<string[]>): Promise<Answer> {
  const [hash, gzipping, brotli] = [
    createHash('sha256'),
    createGzip(),
    createBrotliCompress(BROTLI),
  ]
  const compressed = Promise.all([outputOf(gzipping), outputOf(brotli)])
  for (const text of partsOfList(groups())) {
    const part = Buffer.from(text)
    hash.update(part)
    // Waiting keeps the whole list from piling up in front of the compressors.
    await Promise.all([gzipping, brotli].map((to) => new Promise((done) => to.write(part, done))))
  }
  gzipping.end()
  brotli.end()
  const [gzip, br] = await compressed

  let identity: Buffer | undefined
  return {
    etag: etagOf(hash.digest('base64url')),
    gzip,
    br,
    // Built on demand: it is ten times the size, and phones and browsers all accept compression.
    get identity() {
      return (identity ??= Buffer.concat(
        Array.from(partsOfList(groups()), (text) => Buffer.from(text))
      ))
    },
  }
}
