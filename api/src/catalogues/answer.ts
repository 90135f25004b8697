import {createHash} from 'node:crypto'
import {buffer} from 'node:stream/consumers'
import {constants, createBrotliCompress, createGzip} from 'node:zlib'

/** One language's list, ready to send in each encoding. */
export interface Answer {
  /** Made from the content, so every server gives the same one. Weak, as all encodings share it. */
  etag: string
  identity: Buffer
  gzip: Buffer
  br: Buffer
}

// The defaults take seconds and tens of megabytes on a large catalogue.
const BROTLI = {params: {[constants.BROTLI_PARAM_QUALITY]: 5, [constants.BROTLI_PARAM_LGWIN]: 18}}
const ITEMS_A_PART = 500
const COMMA = Buffer.from(',')

function* partsOfList(items: Buffer[]): Generator<Buffer> {
  yield Buffer.from('[')
  for (let start = 0; start < items.length; start += ITEMS_A_PART) {
    const part = Buffer.concat(
      items.slice(start, start + ITEMS_A_PART).flatMap((item) => [COMMA, item])
    )
    yield start === 0 ? part.subarray(COMMA.length) : part
  }
  yield Buffer.from(']')
}

/** Joins items, each already JSON, into a list. */
export async function answerWith(items: Buffer[]): Promise<Answer> {
  const [hash, gzipping, brotli] = [
    createHash('sha256'),
    createGzip(),
    createBrotliCompress(BROTLI),
  ]
  const compressed = Promise.all([buffer(gzipping), buffer(brotli)])
  for (const part of partsOfList(items)) {
    hash.update(part)
    // Waiting keeps the whole list from piling up in front of the compressors.
    await Promise.all([gzipping, brotli].map((to) => new Promise((done) => to.write(part, done))))
  }
  gzipping.end()
  brotli.end()
  const [gzip, br] = await compressed

  let identity: Buffer | undefined
  return {
    etag: `W/"${hash.digest('base64url').slice(0, 22)}"`,
    gzip,
    br,
    // Built on demand: it is ten times the size, and phones and browsers all accept compression.
    get identity() {
      return (identity ??= Buffer.concat([...partsOfList(items)]))
    },
  }
}
