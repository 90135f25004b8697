import {hash} from 'node:crypto'
import {promisify} from 'node:util'
import zlib from 'node:zlib'

import type {Language} from '@roadside/core/language'
import {endOf, isInForce, startOf} from '@roadside/core/validity'

import {inBatches} from './batches'
import type {Catalogue} from './catalogue'
import type {Row} from './store'

/** One language's answer, ready to send in each encoding. */
export interface Answer {
  /** Made from the content, so every server gives the same one. Weak, as it spans the encodings. */
  etag: string
  identity: Buffer
  gzip: Buffer
  br: Buffer
}
type Answers = Record<Language, Answer>

const gzip = promisify(zlib.gzip)
const brotli = promisify(zlib.brotliCompress)
// Higher qualities take seconds on a large catalogue, to save a few percent.
const BROTLI = {params: {[zlib.constants.BROTLI_PARAM_QUALITY]: 5}}

async function answerIn(language: Language, catalogue: Catalogue, rows: Row[]): Promise<Answer> {
  const parts = [Buffer.from('[')]
  for await (const batch of inBatches(rows)) {
    const served = batch.map(({item, updatedAt}) => catalogue.serve(item, language, updatedAt))
    parts.push(Buffer.from((parts.length > 1 ? ',' : '') + JSON.stringify(served).slice(1, -1)))
  }
  const identity = Buffer.concat([...parts, Buffer.from(']')])
  const [gzipped, br] = await Promise.all([gzip(identity), brotli(identity, BROTLI)])
  const etag = `W/"${hash('sha256', identity, 'base64url').slice(0, 22)}"`
  return {etag, identity, gzip: gzipped, br}
}

/** A catalogue at one revision. It needs no database to drop an item whose time is up. */
export class Snapshot {
  private answers?: Promise<Answers>
  /** No item starts or ends inside this stretch of time, so the answers hold throughout it. */
  private from = 0
  private until = 0

  constructor(
    private readonly catalogue: Catalogue,
    readonly revision: string | undefined,
    private readonly rows: Row[]
  ) {}

  answersAt(now: number): Promise<Answers> {
    if (!this.answers || now < this.from || now >= this.until) this.answers = this.build(now)
    return this.answers
  }

  private async build(now: number): Promise<Answers> {
    this.from = -Infinity
    this.until = Infinity
    const listed = this.rows.filter(({item}) => {
      const period = this.catalogue.listed?.(item)
      if (!period) return true
      for (const edge of [startOf(period), endOf(period)]) {
        if (edge <= now) this.from = Math.max(this.from, edge)
        else this.until = Math.min(this.until, edge)
      }
      return isInForce(period, now)
    })
    return {
      'sr-Latn': await answerIn('sr-Latn', this.catalogue, listed),
      'sr-Cyrl': await answerIn('sr-Cyrl', this.catalogue, listed),
      en: await answerIn('en', this.catalogue, listed),
    }
  }
}
