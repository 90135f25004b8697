import {explainRefusal} from '@roadside/core/refusal'
import {inLanguage, type Bilingual, type Language} from '@roadside/core/language'
import type {FastifySchemaCompiler, FastifySerializerCompiler} from 'fastify'
import * as z from 'zod/mini'

type Issue = z.core.$ZodIssue

export interface FieldError {
  field: string
  detail: string
}

const MAX_REPORTED = 20

export class InvalidInput extends Error {
  constructor(private readonly issues: Issue[]) {
    super('invalid input')
  }

  explain(language: Language): FieldError[] {
    return this.issues
      .flatMap(nearestBranch)
      .slice(0, MAX_REPORTED)
      .map((issue) => {
        const field = issue.path.join('.') || 'body'
        const declared = explainRefusal(issue.message, language)
        return {field, detail: declared ?? `${field}: ${inLanguage(cause(issue), language)}`}
      })
  }
}

export const validateWithZod: FastifySchemaCompiler<z.ZodMiniType> = ({schema}) => {
  const compiled = z.compile(schema)
  return (input) => {
    const {data, error} = z.safeParse(compiled, input)
    return error ? {error: new InvalidInput(error.issues)} : {value: data}
  }
}

/**
 * Sends only what the schema names. The type provider's own serializer runs a schema backwards,
 * which zod cannot compile, and no answer holds a codec that would need it.
 */
export const serializeWithZod: FastifySerializerCompiler<z.ZodMiniType> = ({schema}) => {
  let compiled: z.ZodMiniType | undefined
  return (answer) => JSON.stringify(z.parse((compiled ??= z.compile(schema)), answer))
}

/** A union fails as a whole; the branch with the fewest issues is the one that was meant. */
function nearestBranch(issue: Issue): Issue[] {
  if (issue.code !== 'invalid_union') return [issue]
  const [nearest = []] = issue.errors.toSorted((a, b) => a.length - b.length)
  if (nearest.length === 0) return [issue]
  return nearest.flatMap((inner) => nearestBranch({...inner, path: [...issue.path, ...inner.path]}))
}

function cause(issue: Issue): Bilingual {
  switch (issue.code) {
    case 'invalid_type':
      return {
        sr: `недостаје или није типа ${issue.expected}.`,
        en: `missing, or not of type ${issue.expected}.`,
      }
    case 'too_big':
      return {sr: `горња граница је ${issue.maximum}.`, en: `the upper limit is ${issue.maximum}.`}
    case 'too_small':
      return {sr: `доња граница је ${issue.minimum}.`, en: `the lower limit is ${issue.minimum}.`}
    case 'invalid_value': {
      const values = issue.values.join(', ')
      return {sr: `дозвољене вредности су ${values}.`, en: `must be one of ${values}.`}
    }
    default:
      return {sr: 'вредност није исправна.', en: 'the value is not valid.'}
  }
}
