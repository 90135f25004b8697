import type {Language} from '@roadside/core/language'

import {problem} from '../http/problem'
import {describeRefusal, RefusedFile} from './refusals'

const MAX_LISTED_REFUSALS = 1000

const fileRefused = problem(422, 'file-refused', {
  sr: 'Датотека има грешке, па ништа није увезено.',
  en: 'The file has faults, so nothing was imported.',
})

/** For an import's `catch` in a route: a refused file becomes a problem that lists its refusals. */
export const throwAsProblem =
  (language: Language) =>
  (error: unknown): never => {
    if (!(error instanceof RefusedFile)) throw error
    const errors = error.refusals.slice(0, MAX_LISTED_REFUSALS).map((refusal) => ({
      row: refusal.row,
      field: refusal.column ?? 'body',
      detail: describeRefusal(refusal, language),
    }))
    throw fileRefused({members: {faultCount: error.count, errors}})
  }
