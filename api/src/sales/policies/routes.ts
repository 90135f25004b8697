import {idField} from '@roadside/core/contract/fields'
import {
  policyChangeSchema,
  policyInputSchema,
  policySchema,
  policyTermsSchema,
  type Policy,
} from '@roadside/core/contract/policies'
import type {FastifyRequest} from 'fastify'
import * as z from 'zod/mini'

import type {Api} from '../../http/api'
import {languageOf} from '../../http/language'
import type {Services} from '../../services'
import {asBuyer, type OwnSale} from '../buyerLock'
import type {Gateway} from '../gateway/protocol'
import {purchasesUnavailable} from '../problems'
import type {PolicyRow} from '../tables'
import {certificate} from './certificate'
import {cancelPolicy, changePolicy, draftPolicy} from './drafts'
import {listPolicies, readTerms} from './list'
import {ownPolicy, presentPolicy} from './records'
import {withdrawPolicy} from './withdrawal'

const params = z.object({id: idField})
const response = {200: policySchema}
const PDF = 'application/pdf'

const present = (policy: PolicyRow, request: FastifyRequest): Policy =>
  presentPolicy(policy, request.userId, languageOf(request))

export function policyRoutes(api: Api, services: Services, gateway: Gateway | null): void {
  const {db} = services
  const write = async (
    request: FastifyRequest,
    work: (sale: OwnSale) => Promise<PolicyRow>
  ): Promise<Policy> => present(await asBuyer(services, request.userId, work), request)

  api.post(
    '/policies',
    {
      schema: {
        summary: 'Draw up a policy to pay; the same id never makes a second',
        body: policyInputSchema,
        response: {201: policySchema},
      },
    },
    async (request, reply) => {
      if (!gateway) throw purchasesUnavailable()
      return reply
        .code(201)
        .send(await write(request, (sale) => draftPolicy(sale, request.body, languageOf(request))))
    }
  )

  api.get(
    '/policies',
    {
      schema: {
        summary: 'The policies, newest first; terms=false gives termsDigest in place of the terms',
        querystring: z.object({terms: z.optional(z.enum(['true', 'false']))}),
        response: {200: z.array(policySchema)},
      },
    },
    (request) =>
      listPolicies(db, request.userId, languageOf(request), request.query.terms !== 'false')
  )

  api.get(
    '/policies/:id/terms',
    {schema: {summary: "A policy's terms", params, response: {200: policyTermsSchema}}},
    (request) => readTerms(db, request.userId, request.params.id, languageOf(request))
  )

  api.get('/policies/:id', {schema: {summary: 'One policy', params, response}}, async (request) =>
    present(await ownPolicy(db, request.userId, request.params.id), request)
  )

  api.patch(
    '/policies/:id',
    {
      schema: {
        summary: 'Give an unpaid policy new dates, or the new price or terms',
        params,
        body: policyChangeSchema,
        response,
      },
    },
    (request) =>
      write(request, (sale) =>
        changePolicy(sale, request.params.id, request.body, languageOf(request))
      )
  )

  api.post(
    '/policies/:id/cancel',
    {schema: {summary: 'Give up an unpaid policy', params, response}},
    (request) => write(request, (sale) => cancelPolicy(sale, request.params.id))
  )

  api.post(
    '/policies/:id/withdraw',
    {schema: {summary: 'Cancel a paid policy in time, and be refunded once', params, response}},
    async (request) => {
      if (!gateway) throw purchasesUnavailable()
      await withdrawPolicy(services, gateway, request.userId, request.params.id)
      return present(await ownPolicy(db, request.userId, request.params.id), request)
    }
  )

  api.get(
    '/policies/:id/certificate',
    {
      schema: {
        summary: 'A paid policy as a PDF',
        params,
        response: {200: {description: 'The certificate', content: {[PDF]: {schema: z.unknown()}}}},
      },
    },
    async (request, reply) => {
      const policy = await ownPolicy(db, request.userId, request.params.id)
      const pdf = await certificate(services, policy, languageOf(request))
      return reply
        .type(PDF)
        .header('content-disposition', `inline; filename="${policy.policyNumber}.pdf"`)
        .header('cache-control', 'private, no-store')
        .send(pdf)
    }
  )
}
