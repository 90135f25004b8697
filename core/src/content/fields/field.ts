import * as z from 'zod/mini'

import type {Bilingual} from '../../language'
import {refusal} from '../../refusal'
import {askedAs, formFieldOf, type Input} from './input'

/** What `FieldFormat.read` returns for a value that it does not accept. */
export class Refusal {
  constructor(
    readonly message: string,
    /** The key that was refused, where the value is an object. */
    readonly key?: string
  ) {}
}

/** Declares a refusal beside its rule. */
export const cellRefusal = (key: string, text: Bilingual): Refusal =>
  new Refusal(refusal(key, text))

/** Decodes a CSV cell or a JSON value into what is stored, and encodes it back for an export. */
export type Field<Stored> = z.ZodMiniType<Stored, unknown>

/** How a value is written in a file, and how that is read into what is stored. */
export interface FieldFormat<Stored> {
  /** Never given an empty value, and strings come trimmed. */
  read: (value: unknown) => Stored | Refusal
  write?: (stored: Stored) => unknown
  /** One line of plain text, if this is left out. */
  input?: Input
}

export const MISSING = cellRefusal('field.missing', {
  sr: 'Вредност недостаје.',
  en: 'A value is missing.',
})

export function isBlank(value: unknown): boolean {
  return value === undefined || value === null || (typeof value === 'string' && !value.trim())
}

/** A field that is `whenBlank` if its cell is empty or its key is absent. */
export function withDefault<Stored, Blank>(
  {read, write = (stored) => stored, input = {kind: 'plain'}}: FieldFormat<Stored>,
  whenBlank: Blank | Refusal
): Field<Stored | Blank> {
  const codec = z.codec(z.optional(z.unknown()), z.any(), {
    decode(given, context) {
      const value = isBlank(given)
        ? whenBlank
        : read(typeof given === 'string' ? given.trim() : given)
      if (!(value instanceof Refusal)) return value
      const {message, key} = value
      const culprit = key ? {path: [key], input: Object(given)[key]} : {input: given}
      context.issues.push({code: 'custom', message, ...culprit})
      return z.NEVER
    },
    encode: (stored: Stored | null) => (stored === null ? null : write(stored)),
  })
  const blank = whenBlank instanceof Refusal ? {required: true} : {required: false, whenBlank}
  return askedAs({...input, ...blank}, codec)
}

export function required<Stored>(format: FieldFormat<Stored>): Field<Stored> {
  return withDefault<Stored, never>(format, MISSING)
}

export function optional<Stored>(format: FieldFormat<Stored>): Field<Stored | null> {
  return withDefault(format, null)
}

const UNKNOWN_FIELD = refusal('field.unknownField', {
  sr: 'Такво поље не постоји.',
  en: 'There is no such field.',
})
const NOT_A_RECORD = refusal('field.notARecord', {
  sr: 'Овде треба да стоји објекат: {…}.',
  en: 'An object belongs here: {…}.',
})

/**
 * An unknown name is refused: ignoring a misspelt one would silently empty the field that was
 * meant.
 */
export function record<Shape extends z.core.$ZodLooseShape>(
  shape: Shape
): z.ZodMiniObject<Shape, z.core.$strict> {
  return z.strictObject(shape, {
    error: ({code}) => (code === 'unrecognized_keys' ? UNKNOWN_FIELD : NOT_A_RECORD),
  })
}

const MAX_LIST_LENGTH = 200

export function listOf<Entry>(entry: Field<Entry>, minLength = 0): Field<Entry[]> {
  const wrong = refusal('field.wrong', {
    sr: `Овде треба да стоји листа која има од ${minLength} до ${MAX_LIST_LENGTH} ставки: […].`,
    en: `A list of ${minLength} to ${MAX_LIST_LENGTH} entries belongs here: […].`,
  })
  const list = z
    .array(z.unknown(), wrong)
    .check(z.minLength(minLength, wrong), z.maxLength(MAX_LIST_LENGTH, wrong))
  return askedAs(
    {kind: 'list', entry: formFieldOf(entry), required: minLength > 0},
    z.prefault(z.pipe(list, z.array(entry)), [])
  )
}
