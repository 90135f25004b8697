import type {Language} from '@roadside/core/language'

import {answerWith, type Answer} from './answer'
import {linesAt, type Block} from './render'

export type Answers = Record<Language, Answer>

/** A catalogue at one revision. Its answers are rebuilt from memory when an item starts or ends. */
export class Snapshot {
  private answers?: Promise<Answers>
  /** No item starts or ends inside this stretch of time, so the answers hold throughout it. */
  private from = 0
  private until = 0

  constructor(
    readonly revision: string | undefined,
    readonly blocks: Block[]
  ) {}

  answersAt(now: number): Promise<Answers> {
    if (!this.answers || !this.holdsAt(now)) this.answers = this.build(now)
    return this.answers
  }

  private holdsAt(now: number): boolean {
    return this.from <= now && now < this.until
  }

  private async build(now: number): Promise<Answers> {
    this.from = -Infinity
    this.until = Infinity
    const {blocks} = this
    for (const {starts, ends} of blocks) {
      for (const edge of [...starts, ...ends]) {
        if (edge <= now) this.from = Math.max(this.from, edge)
        else this.until = Math.min(this.until, edge)
      }
    }
    const answerIn = (language: Language): Promise<Answer> =>
      answerWith(function* () {
        for (const block of blocks) yield linesAt(block, language, now)
      })
    return {
      'sr-Latn': await answerIn('sr-Latn'),
      'sr-Cyrl': await answerIn('sr-Cyrl'),
      en: await answerIn('en'),
    }
  }
}
