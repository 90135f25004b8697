import * as z from 'zod/mini'

import {refusal} from '../../refusal'
import type {Validity} from '../../validity'
import {end, start} from './dates'
import {optional} from './field'

export const validity = {validFrom: optional(start), validTo: optional(end)}

export const endsAfterStart = z.refine<Validity>(
  ({validFrom, validTo}) => !validFrom || !validTo || validFrom < validTo,
  {
    path: ['validTo'],
    error: refusal('validity.endBeforeStart', {
      sr: 'Крај мора да буде после почетка.',
      en: 'The end must come after the start.',
    }),
  }
)
