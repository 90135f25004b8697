import {importRegister, type RegisterOptions} from '../../src/members/importRegister'
import type {Shop} from '../sales/shop'
import type {Member} from '../support/client'

export const HEADER = 'memberNumber;name;tier;validTo;email;birthDate'
export const BORN = '1968-03-05'

export function registerOf(shop: Shop) {
  let count = 0
  const load = (text: string, options: Partial<RegisterOptions> = {}) =>
    importRegister(shop.db, Buffer.from(text), {today: shop.today(), ...options})
  const put = (number: string, validTo: string, tier = 'plus', name = 'Ime Prezime') =>
    load(`${HEADER}\n${number};${name};${tier};${validTo};c${number}@example.com;${BORN}`)
  return {
    load,
    put,
    async newCard(validTo = '2027-09-01') {
      const number = `00${7000 + count++}`
      await put(number, validTo)
      return number
    },
    link: (member: Member, memberNumber: string, birthDate = BORN) =>
      member.post('/me/membership/link', {memberNumber, birthDate}),
  }
}

export const membershipOf = async (member: Member) => (await member.get('/me/membership')).body
