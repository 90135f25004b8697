import {button, FEED_TOKEN, field, keepOpen, link, test} from './support/staff'
import {expect, expectAccessible, shown} from './support/test'

const feed = (request, kind, data) =>
  request.patch(`/api/staff/${kind}`, {data, headers: {authorization: `Bearer ${FEED_TOKEN}`}})
const served = async (request, kind) => (await request.get(`/api/${kind}`)).json()

// In one worker, since each worker starts a server.
test.describe.configure({mode: 'default'})

test('thirty waits are typed with Enter, a feed’s is not overwritten unseen, and a driver sees them', async ({
  desk,
  page,
  request,
}) => {
  const refresh = await keepOpen(page, '/info')
  await desk.goto('/staff/#/waits')
  await field(desk, 'Batrovci, exit: Cars').focus()
  for (let minutes = 301; minutes <= 330; minutes++) {
    await desk.keyboard.insertText(String(minutes))
    await desk.keyboard.press('Enter')
  }
  const typed = async () =>
    (await served(request, 'road-events'))
      .flatMap((event) => [event.waitCarMin, event.waitTruckMin])
      .filter((minutes) => minutes > 300 && minutes <= 330)
  await expect.poll(typed).toHaveLength(30)
  await refresh()
  await expect(page.getByText('5 h 1 min').first()).toBeVisible()

  const cell = field(desk, 'Batrovci, exit: Cars')
  await cell.fill('soon')
  await cell.press('Enter')
  await expect(cell).toBeFocused()
  await expect(cell).toHaveAccessibleDescription(/minutes/)
  await expect(button(desk, 'Nothing has changed')).toBeDisabled()

  const {id} = (await served(request, 'road-events')).find(({waitCarMin}) => waitCarMin === 301)
  await feed(request, 'road-events', [{id, waitCarMin: 180}])
  await cell.fill('2 sata')
  await cell.press('Enter')
  await expect(cell).toHaveAccessibleDescription(/Someone has just entered 180/)
  await expectAccessible(desk)
  await cell.press('Enter')
  await expect(cell).toHaveValue('120')

  await button(desk, 'Nothing has changed').click()
  await expect(desk.getByText('Every wait is confirmed.')).toBeVisible()
})

test('an event is placed by a tap, published, ended and brought back, as a driver watches', async ({
  desk,
  page,
}) => {
  const refresh = await keepOpen(page, '/info')
  await page.getByText('Radovi', {exact: true}).click()
  const card = shown(page, 'event-card').filter({hasText: 'Aaa <b>most</b>'})

  await desk.goto('/staff')
  await link(desk, 'New event').click()
  await button(desk, 'Publish').click()
  await expect(field(desk, 'Title, Serbian')).toHaveAccessibleDescription('A value is missing.')
  await desk.getByTestId('place-map').click()
  await expect(field(desk, 'Latitude')).toHaveValue(/^44\./)
  await desk.getByRole('radio', {name: 'Road works'}).check()
  await field(desk, 'Title, Serbian').fill('Aaa <b>most</b>')
  await expectAccessible(desk)
  await button(desk, 'Publish').click()
  const endNow = button(desk, 'End now: Aaa <b>most</b>')
  await expect(endNow).toBeVisible()
  await refresh()
  await expect(card).toBeVisible()

  await endNow.click()
  await expect(endNow).toHaveCount(0)
  await refresh()
  await expect(card).toHaveCount(0)

  await link(desk, 'History').click()
  await expect(desk.getByText('staff@example.com · edit').first()).toBeVisible()
  await expectAccessible(desk)
  await button(desk, 'Undo').first().click()
  await expect(desk.getByText('The change is undone.')).toBeVisible()
  await refresh()
  await expect(card).toBeVisible()
})

test('two edits of one product are merged, and a clash is shown before it is overwritten', async ({
  desk,
  page,
  request,
}) => {
  await desk.goto('/staff/#/insurance-products/glass/edit')
  await field(desk, 'Name, Serbian').first().fill('Моја стакла')
  await button(desk.getByRole('group', {name: 'Covers'}), 'Add').click()
  await field(desk, 'Covers, Serbian').last().fill('Ретровизори')
  await feed(request, 'insurance-products', [
    {id: 'glass', name: 'Туђа стакла', summary: 'Туђи сажетак'},
  ])

  await button(desk, 'Publish').click()
  await expect(desk.getByText(/Name: Туђа стакла → Моја стакла/)).toBeVisible()
  await expectAccessible(desk)
  await Promise.all([
    desk.waitForEvent('dialog').then((question) => question.dismiss()),
    link(desk, 'Cancel').click(),
  ])
  await button(desk, 'Publish').click()
  await expect(desk.getByText('Published.')).toBeVisible()

  await page.goto('/insurance/products/glass')
  for (const text of ['Moja stakla', 'Tuđi sažetak', 'Retrovizori']) {
    await expect(page.getByText(text).filter({visible: true}).first()).toBeVisible()
  }
})

test('what is typed and not saved is given up only after a question', async ({desk}) => {
  const answers = []
  desk.on('dialog', (question) => (answers.shift() ? question.accept() : question.dismiss()))
  const asked = (action) => Promise.all([desk.waitForEvent('dialog'), action])
  const menu = (name) => link(desk.getByRole('navigation'), name)

  await desk.goto('/staff/#/waits')
  const cell = field(desk, 'Batrovci, exit: Trucks')
  await cell.fill('77')
  await desk.context().setOffline(true)
  await asked(menu('Ads').click())
  await desk.context().setOffline(false)
  await expect(cell).toHaveValue('77')
  await button(desk, 'Save: Batrovci, exit: Trucks').click()
  await expect(button(desk, 'Nothing has changed')).toBeEnabled()
  await cell.fill('78')
  await menu('Ads').click()

  await link(desk, 'Add').click()
  const title = field(desk, 'Title, Serbian')
  await title.fill('Гуме')
  await asked(desk.getByRole('combobox', {name: 'Language'}).selectOption('sr-Cyrl'))
  await asked(button(desk, 'Sign out').click())
  await expect(title).toHaveValue('Гуме')
  answers.push(true)
  await asked(menu('Border waits').click())
  await expect(cell).toHaveValue('78')
})

test('an upload is previewed before it applies, and a catalogue can be emptied', async ({
  desk,
  page,
  request,
}) => {
  const choose = (csv) =>
    desk
      .locator('input[type=file]')
      .setInputFiles({name: 'oglasi.csv', mimeType: 'text/csv', buffer: Buffer.from(csv)})
  const csv =
    'id;titleSr;titleEn;bodySr;bodyEn;linkUrl;validFrom;validTo\nnew;Зимске гуме;;;;https://example.org;;'
  await desk.goto('/staff/#/ads')
  await button(desk, 'Upload a file').click()
  await choose(csv.replace('https', 'ftp'))
  await expect(desk.getByRole('dialog').getByText(/linkUrl/)).toBeVisible()
  await expect(button(desk, 'Apply')).toBeDisabled()

  await choose(csv)
  await desk.getByRole('radio', {name: /Replace everything/}).check()
  await expect(desk.getByText('Removed: 2')).toBeVisible()
  await expectAccessible(desk)
  expect(await served(request, 'ads')).toHaveLength(2)
  await button(desk, 'Apply and remove 2').click()
  await expect(link(desk, 'Zimske gume')).toBeVisible()
  await page.goto('/')
  await expect(page.getByText('Zimske gume')).toBeVisible()

  await button(desk, 'Empty: Ads').click()
  await button(desk.getByRole('dialog'), 'Empty').click()
  await expect(desk.getByText('Nothing here yet.')).toBeVisible()
  await page.reload()
  await expect(shown(page, 'tile-help')).toBeVisible()
  await expect(page.getByText('Zimske gume')).toHaveCount(0)
})

test('an emptied catalogue is filled with the starter content, whose undoing asks first', async ({
  desk,
  request,
}) => {
  await desk.request.delete('/api/staff/content/parking-zones/items')
  await desk.goto('/staff')
  await button(desk, 'Load').click()
  await expect(button(desk, 'Load')).toHaveCount(0)
  await link(desk, 'History').click()
  await button(desk, 'Undo all: Parking zones').first().click()
  await expect(desk.getByRole('dialog')).toContainText('leave the app')
  expect(await served(request, 'parking-zones')).not.toEqual([])
})

test('on a small phone, in Cyrillic and dark, every catalogue’s form fits and saves unchanged', async ({
  desk,
}) => {
  await desk.goto('/staff')
  await desk.getByRole('combobox', {name: 'Language'}).selectOption('sr-Cyrl')
  await desk.setViewportSize({width: 320, height: 640})
  await desk.emulateMedia({colorScheme: 'dark'})
  await expect(desk.getByRole('heading', {name: 'Преглед'})).toBeVisible()
  await expectAccessible(desk)
  const lastChange = async () => (await (await desk.request.get('/api/staff/history')).json()).total
  const before = await lastChange()

  for (const {name} of await (await desk.request.get('/api/staff/content')).json()) {
    const [item] = (await (await desk.request.get(`/api/staff/content/${name}/items`)).json()).data
    if (!item) continue
    await desk.goto(`/staff/#/${name}/${item.id}/edit`)
    await expect(button(desk, 'Објави')).toBeVisible()
    expect(await desk.evaluate(() => document.documentElement.scrollWidth), name).toBe(320)
    if (name === 'documents') await expectAccessible(desk)
    await button(desk, 'Објави').press('Enter')
    await expect(desk).toHaveURL(new RegExp(`#/${name}$`))
  }
  expect(await lastChange()).toBe(before)
})
