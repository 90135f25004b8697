import {idField} from '@roadside/core/contract/fields'
import {cardSchema, registerCardSchema} from '@roadside/core/contract/staff/support'
import * as z from 'zod/mini'

import {NO_CONTENT, type Feature} from '../../http/api'
import {notFound, problem} from '../../http/problem'
import {findCard, linkCard, unlinkCard} from '../../members/cards'
import {withBuyerLocked, type OwnSale} from '../../sales/buyerLock'
import {recordActivity} from '../activity'

const params = z.object({id: idField})

const NOT_LINKED = {
  'no-such-card': problem(404, 'no-such-card', {
    sr: 'У регистру нема картице са тим бројем.',
    en: 'The register has no card of that number.',
  }),
  'card-taken': problem(409, 'card-taken', {
    sr: 'Картица припада другом налогу. Пронађите га по овом броју и прво је одвојите.',
    en: 'The card belongs to another account. Find that one by this number, and unlink it first.',
  }),
  'has-another-card': problem(409, 'has-another-card', {
    sr: 'Са овим налогом је већ повезана друга картица.',
    en: 'Another card is already linked to this account.',
  }),
}

export const cardRoutes: Feature = (api, services) => {
  const {db, now} = services

  /** Unlike `asBuyer`, a deleted account is no reason to sign the caller out. */
  function forBuyer(id: string, work: (sale: OwnSale) => Promise<void>): Promise<void> {
    return withBuyerLocked(services, id, async ({buyer, ...sale}) => {
      if (!buyer) throw notFound()
      await work({...sale, buyer})
    })
  }

  api.post(
    '/buyers/:id/card/search',
    {
      schema: {
        summary: 'Whose card of the register this is, before it is linked',
        params,
        body: cardSchema,
        response: {200: registerCardSchema},
      },
    },
    async ({params: {id: buyerId}, body: {memberNumber}, staff}) => {
      await recordActivity(services, {
        by: staff.email,
        action: 'look',
        buyerId,
        detail: memberNumber,
      })
      const card = await findCard(db, memberNumber)
      if (!card) throw NOT_LINKED['no-such-card']({field: 'memberNumber'})
      return card
    }
  )

  api.put(
    '/buyers/:id/card',
    {schema: {summary: 'Link a card to a buyer', params, body: cardSchema, response: NO_CONTENT}},
    async ({params: {id: buyerId}, body: {memberNumber}, staff}, reply) => {
      await forBuyer(buyerId, async (sale) => {
        const outcome = await linkCard(sale, memberNumber)
        if (outcome !== 'linked') throw NOT_LINKED[outcome]()
        await recordActivity(
          {db: sale.tx, now},
          {by: staff.email, action: 'linkCard', buyerId, detail: memberNumber}
        )
      })
      return reply.code(204).send()
    }
  )

  api.delete(
    '/buyers/:id/card',
    {schema: {summary: 'Unlink a buyer’s card', params, response: NO_CONTENT}},
    async ({params: {id: buyerId}, staff}, reply) => {
      await forBuyer(buyerId, async (sale) => {
        if (!(await unlinkCard(sale))) return
        const detail = sale.buyer.memberNumber ?? ''
        await recordActivity(
          {db: sale.tx, now},
          {by: staff.email, action: 'unlinkCard', buyerId, detail}
        )
      })
      return reply.code(204).send()
    }
  )
}
