import {Readable} from 'node:stream'

import {
  dayRangeSchema,
  dayTotalSchema,
  SALES_EXPORTS,
} from '@roadside/core/contract/staff/accounting'
import * as z from 'zod/mini'

import type {Feature} from '../http/api'
import {membersCsv} from '../members/exportMembers'
import {paymentsCsv, policiesCsv} from '../sales/exports'
import {dayTotals} from '../sales/totals'
import {recordActivity} from './activity'

const SHEETS = {payments: paymentsCsv, policies: policiesCsv, members: membersCsv}

export const accountingRoutes: Feature = (api, services) => {
  api.get(
    '/totals',
    {
      schema: {
        summary: 'Charges and refunds by day and purpose',
        querystring: dayRangeSchema,
        response: {200: z.array(dayTotalSchema)},
      },
    },
    ({query}) => dayTotals(services.db, query)
  )

  for (const name of SALES_EXPORTS) {
    api.get(
      `/exports/${name}`,
      {schema: {summary: `The ${name} of a range of days, as CSV`, querystring: dayRangeSchema}},
      async ({query, staff}, reply) => {
        const file = `${name}_${query.from}_${query.to}.csv`
        await recordActivity(services, {by: staff.email, action: 'export', detail: file})
        return reply
          .type('text/csv; charset=utf-8')
          .header('content-disposition', `attachment; filename="${file}"`)
          .send(Readable.from(SHEETS[name](services.db, query), {objectMode: false}))
      }
    )
  }
}
