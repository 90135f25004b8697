import {startDemo} from './demo'
import {CLI, expect, test as base} from './test'

export const FEED_TOKEN = 'f'.repeat(32)

export const button = (scope, name) => scope.getByRole('button', {name, exact: true})
export const field = (scope, name) => scope.getByRole('textbox', {name, exact: true})
export const link = (scope, name) => scope.getByRole('link', {name, exact: true})

/** A second browser at a desk, with the console in English. */
export async function openDesk(browser, baseURL) {
  const context = await browser.newContext({
    baseURL,
    viewport: {width: 1280, height: 800},
    reducedMotion: 'reduce',
  })
  await context.addInitScript(() => (localStorage['staff-language'] ??= 'en'))
  return context.newPage()
}

export async function signIn(desk) {
  await desk.goto('/staff')
  await field(desk, 'E-mail').fill('staff@example.com')
  await field(desk, 'Password').fill('demo-password')
  await desk.keyboard.press('Enter')
  await expect(desk.getByRole('heading', {name: 'Overview'})).toBeVisible()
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

  desk: async ({browser, baseURL}, use) => {
    const desk = await openDesk(browser, baseURL)
    const [crashes, origins] = [[], new Set()]
    desk.on('pageerror', (error) => crashes.push(error.message))
    desk.on('request', (request) => origins.add(new URL(request.url()).origin))
    await signIn(desk)
    await use(desk)
    await desk.context().close()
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
