import {hash} from 'node:crypto'
import {promisify} from 'node:util'
import zlib from 'node:zlib'

import type {Language} from '@roadside/core/language'
import {endOf, isInForce, startOf} from '@roadside/core/validity'

import {inBatches} from './batches'
import type {Catalogue} from './catalogue'
import type {Row} from './store'

/** One language's answer, ready to send in each encoding. */
interface Answer {
  /** Made from the content, so every server gives the same one. Weak, as it spans the encodings. */
  etag: string
  identity: Buffer
  gzip: Buffer
  br: Buffer
}
export type Answers = Record<Language, Answer>

const gzip = promisify(zlib.gzip)
const brotli = promisify(zlib.brotliCompress)
const {BROTLI_PARAM_QUALITY, BROTLI_PARAM_LGWIN} = zlib.constants
// The defaults take seconds and tens of megabytes on a large catalogue.
const BROTLI = {params: {[BROTLI_PARAM_QUALITY]: 5, [BROTLI_PARAM_LGWIN]: 18}}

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
  private building?: Promise<Answers>
  private built?: Answers
  /** No item starts or ends inside this stretch of time, so the answers hold throughout it. */
  private from = 0
  private until = 0

  constructor(
    private readonly catalogue: Catalogue,
    readonly revision: string | undefined,
    private readonly rows: Row[]
  ) {}

  /** The answers if they stand ready, which spares nearly every request a promise. */
  readyAt(now: number): Answers | undefined {
    return this.holdsAt(now) ? this.built : undefined
  }

  answersAt(now: number): Promise<Answers> {
    if (this.building && this.holdsAt(now)) return this.building
    this.built = undefined
    const building = this.build(now).then((answers) => {
      if (this.building === building) this.built = answers
      return answers
    })
    this.building = building
    return building
  }

  private holdsAt(now: number): boolean {
    return this.from <= now && now < this.until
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
