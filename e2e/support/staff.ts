import {startDemo} from './demo'
import {CLI, expect, test as base} from './test'

export const FEED_TOKEN = 'f'.repeat(32)

export const button = (scope, name) => scope.getByRole('button', {name, exact: true})
export const field = (scope, name) => scope.getByRole('textbox', {name, exact: true})
export const link = (scope, name) => scope.getByRole('link', {name, exact: true})

export const DEMO_STAFF = {email: 'staff@example.com', password: 'demo-password'}

/** A second browser at a desk, with the console in English. */
export async function openDesk(browser, baseURL) {
  const context = await browser.newContext({
    baseURL,
    viewport: {width: 1280, height: 800},
    reducedMotion: 'reduce',
  })
  await context.addInitScript(() => {
    localStorage.clear()
    localStorage['staff-language'] = 'en'
  })
  return context
}

/** `page` is a driver's phone, and `desk` is the console, signed in with every role. */
export const test = base.extend({
  // A server of their own, because these tests change the content that the others expect.
  server: [
    async ({}, use) => {
      const server = await startDemo([CLI], {env: {STAFF_TOKEN: FEED_TOKEN}})
      await use(server)
      await server.stop()
    },
    {scope: 'worker'},
  ],

  // One for all tests, so that the console's script is fetched and compiled once.
  office: [
    async ({browser, server}, use) => {
      const office = await openDesk(browser, server.url)
      await use(office)
      await office.close()
    },
    {scope: 'worker'},
  ],

  desk: async ({office, baseURL}, use) => {
    await expect(await office.request.post('/api/staff/session', {data: DEMO_STAFF})).toBeOK()
    const desk = await office.newPage()
    const [crashes, origins] = [[], new Set()]
    desk.on('pageerror', (error) => crashes.push(error.message))
    desk.on('request', (request) => origins.add(new URL(request.url()).origin))
    await use(desk)
    await desk.close()
    expect(crashes).toEqual([])
    expect([...origins]).toEqual([baseURL])
  },
})

/** Opens a screen of the app, and answers a function that brings on its five-minute refresh. */
export async function keepOpen(page, path) {
  await page.clock.install()
  await page.goto(path)
  return () => page.clock.fastForward('05:01')
}
