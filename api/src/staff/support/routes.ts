import {idField} from '@roadside/core/contract/fields'
import {
  buyerSchema,
  buyerSearchSchema,
  foundBuyersSchema,
} from '@roadside/core/contract/staff/support'
import * as z from 'zod/mini'

import type {Feature} from '../../http/api'
import {languageOf} from '../../http/language'
import {recordActivity} from '../activity'
import {readBuyer} from './buyer'
import {searchBuyers} from './search'

const params = z.object({id: idField})

export const supportRoutes: Feature = (api, services) => {
  // A POST, because a query string would leave names and addresses in a proxy's log.
  api.post(
    '/buyers/search',
    {schema: {summary: 'Find buyers', body: buyerSearchSchema, response: {200: foundBuyersSchema}}},
    async ({body: {text}, staff}) => {
      await recordActivity(services, {by: staff.email, action: 'search', detail: text})
      return searchBuyers(services.db, text)
    }
  )

  api.get(
    '/buyers/:id',
    {
      schema: {
        summary: 'A buyer’s membership, policies and payments',
        params,
        response: {200: buyerSchema},
      },
    },
    async (request) => {
      const buyer = await readBuyer(services, request.params.id, languageOf(request))
      await recordActivity(services, {by: request.staff.email, action: 'look', buyerId: buyer.id})
      return buyer
    }
  )
}
