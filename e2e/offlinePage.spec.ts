import {cp, mkdtemp, readFile, rm, symlink, writeFile} from 'node:fs/promises'
import {tmpdir} from 'node:os'
import {dirname, join} from 'node:path'

import {startDemo} from './support/demo'
import {CLI, expect, lastSms, LOCATION_ALLOWED, shown, test} from './support/test'

test.use({...LOCATION_ALLOWED, serviceWorkers: 'allow'})

const installed = (page) => page.waitForFunction(() => navigator.serviceWorker.controller)

/** A copy of the package, whose page starts with a marker and is listed under a new revision. */
async function copyAsNewVersion() {
  const root = await mkdtemp(join(tmpdir(), 'roadside-'))
  await cp(dirname(CLI), join(root, 'dist'), {recursive: true})
  await symlink(join(dirname(CLI), '../node_modules'), join(root, 'node_modules'))
  await writeFile(join(root, 'package.json'), '{"type": "module"}')
  const edit = async (name, from, to) => {
    const file = join(root, 'dist/web', name)
    await writeFile(file, (await readFile(file, 'utf8')).replace(from, to))
    for (const packed of ['.br', '.gz']) await rm(file + packed, {force: true})
  }
  await edit('index.html', '<body>', '<body data-version="next">')
  await edit('sw.js', /("index\.html",revision:")\w+/, '$1next')
  return root
}

test('after one visit Help opens with the server gone, and a later visit takes a new version', async ({
  page,
}) => {
  const first = await startDemo([CLI])
  await page.goto(first.url)
  await installed(page).finally(first.stop)

  await page.goto(`${first.url}/help`)
  await expect(shown(page, 'location-good')).toBeVisible()
  await shown(page, 'help-send').click()
  expect((await lastSms(page)).text).toContain('LAT 44.81250')
  await page.goto(`${first.url}/vehicles`)
  await expect(shown(page, 'vehicle-add')).toBeVisible()

  const root = await copyAsNewVersion()
  const next = await startDemo([join(root, 'dist/cli.js')], {port: Number(new URL(first.url).port)})
  try {
    await expect(async () => {
      await page.goto(next.url)
      await expect(page.locator('body')).toHaveAttribute('data-version', 'next', {timeout: 3000})
    }).toPass()
    await expect(shown(page, 'tile-help')).toBeVisible()
    expect(await (await page.goto(`${next.url}/api/openapi.json`)).json()).toHaveProperty('paths')
  } finally {
    await next.stop()
    await rm(root, {recursive: true})
  }
})
