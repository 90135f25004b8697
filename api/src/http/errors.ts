import {STATUS_CODES} from 'node:http'

import type {Problem} from '@roadside/core/contract/problem'
import {explainRefusal} from '@roadside/core/refusal'
import {inLanguage, type Language} from '@roadside/core/language'
import type {FastifyReply, FastifyRequest} from 'fastify'

import {isOutage, violatedConstraint} from '../db/errors'
import {languageOf} from './language'
import {problem, ProblemError, tooLarge, unauthorized, unavailable} from './problem'
import {InvalidInput} from './validation'

const unsupportedType = problem(415, 'unsupported-media-type', {
  sr: 'Ова врста садржаја (Content-Type) није подржана.',
  en: 'This Content-Type is not supported here.',
})
const malformed = problem(400, 'malformed-request', {
  sr: 'Захтев није могуће прочитати: адреса или JSON нису исправни.',
  en: 'The request cannot be read: its address or its JSON is malformed.',
})
const internal = problem(500, 'internal', {
  sr: 'Дошло је до грешке на нашој страни. Покушајте поново.',
  en: 'Something went wrong on our side. Try again.',
})

/** Answers any error as an RFC 9457 problem. */
export function sendProblem(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const language = languageOf(request)
  let body: Problem
  if (error instanceof InvalidInput) {
    body = describeInput(error, language)
  } else {
    const known = asProblem(error)
    if (known.status >= 500 && known !== error) request.log.error({err: error}, 'request failed')
    reply.headers(known.particulars.headers ?? {})
    body = describe(known, language)
  }
  if (body.status === 401) reply.header('www-authenticate', 'Bearer')
  reply
    .code(body.status)
    .header('cache-control', 'no-store')
    .type('application/problem+json; charset=utf-8')
    .send(JSON.stringify(body))
}

function asProblem(error: Error & {statusCode?: number}): ProblemError {
  if (error instanceof ProblemError) return error
  // The account was deleted while this request was under way.
  if (violatedConstraint(error)?.endsWith('_users_id_fk')) return unauthorized()
  const {statusCode = 500} = error
  if (statusCode === 413) return tooLarge()
  if (statusCode === 415) return unsupportedType()
  if (statusCode < 500) return malformed()
  return isOutage(error) ? unavailable({headers: {'retry-after': '5'}}) : internal()
}

function describe({status, type, text, particulars}: ProblemError, language: Language): Problem {
  const detail =
    typeof text === 'string' ? (explainRefusal(text, language) ?? text) : inLanguage(text, language)
  const {field, members} = particulars
  const errors = field ? [{field, detail}] : undefined
  return {type, title: STATUS_CODES[status] ?? '', status, detail, errors, ...members}
}

function describeInput(error: InvalidInput, language: Language): Problem {
  const errors = error.explain(language)
  const detail = [...new Set(errors.map((each) => each.detail))].join(' ')
  return {type: '/problems/invalid-input', title: 'Bad Request', status: 400, detail, errors}
}
