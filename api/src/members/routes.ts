import {DAY_MS} from '@roadside/core/calendar'
import {linkSchema, userSchema} from '@roadside/core/contract/account'
import {cardLinkSchema, cardMailSchema, cardOfferSchema} from '@roadside/core/contract/memberCards'

import {countAttempt, requireWithin} from '../accounts/attempts'
import {defineMailedLinks} from '../accounts/mailedLinks'
import {getUser, presentUser} from '../accounts/users'
import {NO_CONTENT, type Feature} from '../http/api'
import {problem} from '../http/problem'
import {asBuyer, type OwnSale} from '../sales/buyerLock'
import {findCard, linkCard} from './cards'
import {cardLinkMail} from './mails'

const DAILY_TRIES_PER_ACCOUNT = 10
const DAILY_TRIES_PER_NUMBER = 5

// One answer for every cause, so that it does not tell whether the number exists.
const notLinked = problem(403, 'card-not-linked', {
  sr: 'Картица није повезана: подаци се не слажу са евиденцијом или је већ повезана са другим налогом. Проверите их, затражите линк е-поштом или се обратите савезу.',
  en: 'The card is not linked: the details do not match the register, or another account has it. Check them, ask for a link by e-mail, or contact the association.',
})
const hasCard = problem(409, 'account-has-card', {
  sr: 'Са овим налогом је већ повезана друга картица. Савез може да уклони ту везу.',
  en: 'Another card is already linked to this account. The association can remove that link.',
})

async function linkOrRefuse(sale: OwnSale, memberNumber: string): Promise<void> {
  const outcome = await linkCard(sale, memberNumber)
  if (outcome !== 'linked') throw outcome === 'has-another-card' ? hasCard() : notLinked()
}

export const memberCards: Feature = (api, services) => {
  const {db, now, mail} = services

  const links = defineMailedLinks(services, {
    purpose: 'card',
    path: 'account/card',
    lifeMs: DAY_MS,
    // The job looks the card up, so the request takes the same time whether or not there is one.
    async compose({user, subject}, url) {
      const card = await findCard(db, subject)
      return card?.email && !card.userId ? cardLinkMail(card.email, user, subject, url) : undefined
    },
  })

  /** The two ways are counted apart, so that a stranger's guesses leave the mailed link open. */
  async function countTry(way: string, userId: string, memberNumber: string): Promise<void> {
    const count = (subject: string) => countAttempt(services, `card ${way} ${subject}`, DAY_MS)
    requireWithin(DAILY_TRIES_PER_ACCOUNT, await count(`by ${userId}`))
    requireWithin(DAILY_TRIES_PER_NUMBER, await count(`for ${memberNumber}`))
  }

  api.post(
    '/me/membership/link',
    {
      schema: {
        summary: 'Link a card from the register, by its number and the date of birth',
        body: cardLinkSchema,
        response: {200: userSchema},
      },
    },
    async ({userId, body: {memberNumber, birthDate}}) => {
      await countTry('guess', userId, memberNumber)
      if ((await findCard(db, memberNumber))?.birthDate !== birthDate) throw notLinked()
      await asBuyer(services, userId, (sale) => linkOrRefuse(sale, memberNumber))
      return presentUser(await getUser(db, userId))
    }
  )

  api.post(
    '/me/membership/link/mail',
    {
      schema: {
        summary: "Mail a link to the register's address for that card, if there is one",
        body: cardMailSchema,
        response: NO_CONTENT,
      },
    },
    async ({userId, body: {memberNumber}}, reply) => {
      await countTry('mail', userId, memberNumber)
      await db.transaction((tx) => links.send(tx, userId, memberNumber))
      return reply.code(204).send()
    }
  )

  api.post(
    '/auth/card/check',
    {
      config: {public: true},
      schema: {
        summary: 'The card and the account that a mailed link would join',
        body: linkSchema,
        response: {200: cardOfferSchema},
      },
    },
    async ({body}) => {
      const {user, subject} = await links.read(body.token)
      return {memberNumber: subject, email: user.email}
    }
  )

  api.post(
    '/auth/card/confirm',
    {
      config: {public: true},
      schema: {summary: 'Link the card', body: linkSchema, response: NO_CONTENT},
    },
    async ({body}, reply) => {
      await links.use(body.token, (tx, {user: buyer, subject}) =>
        linkOrRefuse({tx, buyer, now: now(), mail, jobs: services.jobs}, subject)
      )
      return reply.code(204).send()
    }
  )
}
