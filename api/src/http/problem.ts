import type {Bilingual} from '@roadside/core/language'

interface Particulars {
  /** The input that was refused, so that a form can show the message beside it. */
  field?: string
  /** Further members of the problem's JSON. */
  members?: Record<string, unknown>
  headers?: Record<string, string>
}

export class ProblemError extends Error {
  constructor(
    readonly status: number,
    readonly type: string,
    /** Both languages, or a sentence declared with core's `refusal`. */
    readonly text: Bilingual | string,
    readonly particulars: Particulars
  ) {
    super(type)
  }
}

/**
 * Declares a problem: `const soldOut = problem(409, 'sold-out', {sr, en})`, then `throw soldOut()`.
 */
export function problem(
  status: number,
  name: string,
  text: Bilingual | string
): (particulars?: Particulars) => ProblemError {
  return (particulars = {}) => new ProblemError(status, `/problems/${name}`, text, particulars)
}

/** Also the answer for another user's record, so that its existence is not revealed. */
export const notFound = problem(404, 'not-found', {
  sr: 'Тражени податак не постоји.',
  en: 'There is no such record.',
})

export const unauthorized = problem(401, 'unauthorized', {
  sr: 'Пријавите се да бисте наставили.',
  en: 'Sign in to continue.',
})

export const tooLarge = problem(413, 'too-large', {
  sr: 'Захтев је превелик.',
  en: 'The request is too large.',
})

export const unavailable = problem(503, 'unavailable', {
  sr: 'Услуга тренутно није доступна. Покушајте поново за који тренутак.',
  en: 'The service is unavailable right now. Try again in a moment.',
})
