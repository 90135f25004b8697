// Uses every table. With TAKE_SAMPLE set, it writes the outcome as the sample of today's format.
import {randomUUID} from 'node:crypto'
import {writeFile} from 'node:fs/promises'

import {roadEvents} from '@roadside/core/content/kinds/roadEvents'
import {describeHelpRequest} from '@roadside/core/help/request'
import {sql} from 'drizzle-orm'
import {expect, test} from 'vitest'

import {identities} from '../../src/accounts/tables'
import {changeItem, listRows} from '../../src/catalogues/edits'
import {registerOf} from '../members/register'
import {shopForFile} from '../sales/shop'
import {newStaff} from '../staff/staff'
import {everyRow} from '../support/database'

const shop = await shopForFile()
const {db, services} = shop

const PATHS = [
  ...['/me', '/me/membership', '/me/reminders', '/vehicles', '/help-requests'],
  ...['/policies', '/payments', '/road-events', '/roads', '/cameras', '/parking-zones'],
  ...['/insurance-products', '/membership-tiers', '/companies', '/documents', '/ads'],
]

async function drive(member) {
  await member.post('/vehicles', {plate: 'ŠA045KL', nickname: 'Комби', description: 'Beli Fiat'})
  const {body: sold} = await member.post('/vehicles', {plate: 'BG123AB'})
  await member.delete(`/vehicles/${sold.id}`)
  const draft = {type: 'towing', fix: null, place: 'Kod pumpe', plate: 'ŠA045KL', note: 'Guma'}
  const sent = {id: randomUUID(), text: null, now: services.now().getTime()}
  await member.post('/help-requests', describeHelpRequest(draft, sent))
}

async function buy(member) {
  const {newCard, link} = registerOf(shop)
  await shop.pay(await shop.join(member, 'basic'))
  await link(member, await newCard('2027-09-01'))
  // This card's holder has no account, and is due a reminder.
  await newCard('2027-03-25')
  const [kept, refunded] = [await shop.draft(member), await shop.draft(member, {plate: 'NS222BB'})]
  await shop.pay(await shop.checkOut(member, kept.id), 'refused')
  await shop.pay(await shop.checkOut(member, kept.id))
  const checkout = await shop.checkOut(member, refunded.id)
  await shop.pay(checkout)
  await shop.pay(checkout, 'refund')
}

async function workInConsole(member) {
  const staff = await newStaff(shop)
  await staff.get(`/staff/buyers/${member.user.id}`)
  await db.execute(sql`delete from catalogue_items item where exists
    (select from catalogue_items where catalogue = item.catalogue and id < item.id)`)
  await db.execute(sql`delete from content_changes`)
  const [seen] = await listRows(db, roadEvents)
  const by = {author: {kind: 'staff', name: staff.person.email}, now: services.now()}
  await changeItem(db, roadEvents, {...seen, fields: {...seen.fields, title: 'Novo ime'}}, by)
}

test('a member’s and the staff’s doings leave rows in every table', async () => {
  const member = await shop.newUser({displayName: 'Đorđe Primer'})
  const {id: userId, email} = member.user
  await db.insert(identities).values({issuer: 'https://id.example.com', subject: '1', userId})
  await drive(member)
  await buy(member)
  await workInConsole(member)
  await member.put('/me/reminders', {byMail: false})
  await shop.guest.post('/auth/password-reset', {email})
  const {text} = (await shop.mailsTo(member)).find((mail) => mail.text.includes('/account/reset'))
  await services.mail.queue(db, {to: email, subject: 'Порука на чекању', text: 'Текст'})

  const tables = await everyRow(db)
  expect(Object.keys(tables).filter((name) => tables[name].length === 0)).toEqual([])
  if (!process.env.TAKE_SAMPLE) return

  // The server looks for changed content once a second.
  const shown = async () => (await member.get('/road-events')).body
  await expect.poll(shown, {timeout: 5000}).toMatchObject([{title: 'Novo ime'}])
  const answers = {}
  for (const path of PATHS) answers[path] = (await member.get(path)).body
  const {rows} = await db.execute(sql`select json_object_agg(sequencename, last_value) as sequences
    from pg_sequences where last_value is not null`)
  const [, resetToken] = /#token=(\S+)/.exec(text)
  const sample = {now: services.now(), token: member.token, resetToken, ...rows[0], tables, answers}
  const file = new URL(`version-${tables.format_versions.length}.json`, import.meta.url)
  await writeFile(file, JSON.stringify(sample, null, 2))
})
