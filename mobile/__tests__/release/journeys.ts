// Runs what `pnpm build:phones` handed to the Hermes compiler, against a demo server.
import assert from 'node:assert/strict'
import {readdirSync, readFileSync} from 'node:fs'
import {join} from 'node:path'
import {after, afterEach, before, describe, test} from 'node:test'
import {Script} from 'node:vm'

import {inLanguage} from '@roadside/core/language'
import {getConfig} from 'expo/config'

import {startDemo} from '../../../e2e/support/demo'
import {salesOf} from '../../../e2e/support/sales'
import {usersOf} from '../../../e2e/support/users'
import {sourceOf} from '../../config/hermesc/sources'
import {PATHS} from '../../lib/navigation/routes'
import {common} from '../../translations/common'

import {launch, newPhone} from './phone'
import {textOf} from './views'

const MOBILE = join(__dirname, '../..')
const MINUTE = 60_000
const MOST_MODULES = 200
const GUESTS_ONLY = ['SignIn', 'Register']
const FRIDAY_NOON = Date.parse('2027-03-05T12:00:00+01:00')
process.env.TZ = 'Europe/Belgrade'

let server, config, app
const send = (path, options) => fetch(new URL(path, server.url), options)
const {callAs, register} = usersOf(send)
const {buy} = salesOf(callAs, send)

before(async () => {
  const cli = join(MOBILE, '../api/src/cli.ts')
  // The app's tsconfig narrows zod.
  const env = {TSX_TSCONFIG_PATH: join(MOBILE, '../api/tsconfig.json')}
  server = await startDemo(['--import', 'tsx', cli], {env})
  Object.assign(process.env, {
    API_URL: '',
    GOOGLE_MAPS_ANDROID_KEY: 'key',
    GOOGLE_MAPS_IOS_KEY: 'key',
    ROADSIDE_DEMO: '1',
  })
  config = getConfig(MOBILE, {isPublicConfig: true}).exp
  config.extra.apiUrl = server.url
})
after(() => server.stop())

function readBundle(platform) {
  const folder = join(MOBILE, '.expo/phones/_expo/static/js', platform)
  const filename = sourceOf(join(folder, readdirSync(folder)[0]))
  return new Script(readFileSync(filename, 'utf8'), {filename})
}

function relaunch(phone, path) {
  app?.kill()
  app = launch(phone, path)
}

const recordOn = (phone, name) => JSON.parse(phone.disk.get(`record/${name}`)).value

/** Android never says whether a message went, so the app asks. */
async function sendSms(phone, button) {
  const before = phone.composed.length
  await app.tap(button)
  const message = await app.until('the composer', () => phone.composed[before])
  if (phone.platform === 'android') await app.tap('sms-sent')
  await app.settle()
  return message
}

async function askForHelp(phone) {
  relaunch(phone)
  await app.tap('tile-help')
  await app.find('location-good')
  return sendSms(phone, 'help-send')
}

async function payForParking(phone) {
  // Within the hours of charging.
  phone.clockAheadMs = FRIDAY_NOON - Date.now()
  relaunch(phone, 'parking')
  await app.type('parking-town-search', 'беог')
  await app.tap('parking-town-beograd')
  await app.tap('parking-zone-+447700900112')
  await app.tap('plate-add')
  await app.type('vehicle-plate', 'ša 045-kl')
  await app.tap('vehicle-save')
  await app.find('parking-offer', 'ŠA045KL')
  return sendSms(phone, 'parking-pay')
}

/** Gives the phone a signed-in driver with one of everything. Answers each screen's parameters. */
async function useForAWhile(phone) {
  const session = await register()
  const payment = await buy(session, 'approved')
  phone.keychain.set('session-token', session.token)
  phone.disk.set('record/user', JSON.stringify({version: 1, value: session.user}))
  await askForHelp(phone)
  await payForParking(phone)

  const idsAt = async (path) => (await callAs(session, 'GET', path)).map(({id}) => id)
  const firstAt = async (path) => ({id: (await idsAt(path))[0]})
  const products = await idsAt('/insurance-products')
  return {
    HelpEntry: await firstAt('/help-requests'),
    Vehicle: await firstAt('/vehicles'),
    Camera: await firstAt('/cameras'),
    Guide: await firstAt('/documents'),
    ParkingEnd: {id: recordOn(phone, 'parking')[0].id},
    Product: {id: products[0]},
    Compare: {ids: products.slice(0, 2).join()},
    Purchase: {productId: products[0]},
    Policy: {id: payment.policyId},
    Claim: {id: payment.policyId},
    Payment: {id: payment.paymentId},
  }
}

function addressOf(route, parameters = {}) {
  const query = new URLSearchParams(parameters)
  const path = PATHS[route].replace(/:(\w+)/g, (_, name) => {
    assert.ok(parameters[name], `Give ${route} its ${name} in useForAWhile.`)
    query.delete(name)
    return parameters[name]
  })
  return query.size > 0 ? `${path}?${query}` : path
}

for (const platform of ['android', 'ios']) {
  describe(`the ${platform} release`, () => {
    let bundle
    const freshPhone = (state) => ({...newPhone(platform, bundle, config), ...state})
    before(() => (bundle = readBundle(platform)))
    afterEach(() => app.kill())

    test(`launches to Home, with at most ${MOST_MODULES} modules run before the first render`, async (t) => {
      relaunch(freshPhone())
      await app.find('tile-help')
      t.diagnostic(`Modules run before: ${JSON.stringify(app.modulesBefore)}`)
      await app.settle()
      assert.ok(app.modulesBefore.firstRender <= MOST_MODULES)
    })

    test('freshly installed and offline, takes Help to the composer and the history', async () => {
      const phone = freshPhone({isOnline: false})
      const {number, text} = await askForHelp(phone)
      assert.equal(number, config.extra.center.smsNumber)
      assert.match(text, /LAT 44\.81250 LON 20\.46120 ACC 12m/)
      assert.equal(recordOn(phone, 'help-history').length, 1)
    })

    test('relaunched with parking running, counts down on Home and shows the reminder', async () => {
      const phone = freshPhone()
      assert.deepEqual(await payForParking(phone), {number: '+447700900112', text: 'ŠA045KL'})

      phone.clockAheadMs += 20.5 * MINUTE
      relaunch(phone)
      assert.match(textOf(await app.find('parking-countdown')), /^3[89]:\d\d$/)
      await app.settle()
      const [[id, {at, content}]] = phone.reminders
      assert.equal(at, Date.parse(recordOn(phone, 'parking')[0].endsAt) - 10 * MINUTE)

      const notification = {date: at, request: {identifier: id, content, trigger: null}}
      app.native.ExpoNotificationsHandlerModule.emit('onHandleNotification', {id, notification})
      await app.until('the banner', () => phone.banners.includes(id))
    })

    test('draws Google’s map, and offline the outline, where a saved marker opens its sheet', async () => {
      const phone = freshPhone()
      relaunch(phone, 'map')
      await app.find('google-map')
      await app.settle()

      phone.isOnline = false
      relaunch(phone, 'map')
      await app.find('outline-map')
      const [{id}] = await callAs(null, 'GET', '/road-events')
      await app.find('map-marker')
      relaunch(phone, `map?eventId=${id}`)
      await app.tap('sheet-close')
      await app.until(
        'the sheet to close',
        () => !app.views.all().some(({props}) => props.testID === 'sheet-close')
      )
    })

    // A launch for each, since a screen that relies on another's code having run fails only then.
    test('opens every screen from a link', async (t) => {
      const phone = freshPhone()
      const parameters = await useForAWhile(phone)
      for (const route of Object.keys(PATHS)) {
        await t.test(route, async () => {
          relaunch(
            GUESTS_ONLY.includes(route) ? freshPhone() : phone,
            addressOf(route, parameters[route])
          )
          await app.until(route, () => app.views.onScreen(route).some(textOf))
          await app.settle()
          const text = textOf(app.views.onScreen(route)[0])
          assert.ok(!text.includes(inLanguage(common.notFound, 'sr-Latn')), text)
        })
      }
    })
  })
}
