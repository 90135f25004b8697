import {expect, expectAccessible, shown, test} from './support/test'

async function add(page, plate) {
  await shown(page, 'vehicle-add').click()
  await shown(page, 'vehicle-plate').fill(plate)
  await shown(page, 'vehicle-save').click()
}

test('check 3: the empty list offers Add vehicle, and BG123AB is saved as BG123AB', async ({
  page,
}) => {
  await page.goto('/vehicles')
  await expect(page.getByText('Još nema vozila')).toBeVisible()
  await expectAccessible(page)
  await add(page, 'BG123AB')
  await expect(page).toHaveURL('/vehicles')
  await page.reload()
  await expect(shown(page, 'vehicle-row')).toContainText('BG123AB')
  await expectAccessible(page)
})

test('check 4: "bg 12 a" without the override is an error, and is not saved', async ({page}) => {
  await page.goto('/vehicles')
  await add(page, 'bg 12 a')
  await expect(page.getByRole('alert')).toContainText('od 3 do 5 cifara')
  await expectAccessible(page)
  await page.goto('/vehicles')
  await expect(page.getByText('Još nema vozila')).toBeVisible()
})

test('two tabs keep each other’s vehicles', async ({page, context}) => {
  const other = await context.newPage()
  for (const tab of [page, other]) await tab.goto('/vehicles')
  await add(page, 'BG123AB')
  await expect(shown(other, 'vehicle-row')).toHaveCount(1)
  await add(other, 'NS456CD')
  await expect(shown(page, 'vehicle-row')).toHaveCount(2)
})
