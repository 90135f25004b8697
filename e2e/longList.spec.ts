import {expect, shown, test} from './support/test'

const GAP = 12
const TITLES = Array.from({length: 30}, (_, index) => `Deonica ${index + 1}`)

/** The cards that are drawn, from the top. Recycled ones stand in the page in any order. */
const drawnCards = (page) =>
  shown(page, 'event-card').evaluateAll((cards) =>
    cards
      .map((card) => {
        const {top, bottom} = card.getBoundingClientRect()
        return {title: card.querySelector('[data-testid=event-title]').textContent, top, bottom}
      })
      .sort((a, b) => a.top - b.top)
  )

for (const height of [568, 1600]) {
  test(`a list ${height} px high scrolls through every card, in order and evenly spaced`, async ({
    page,
  }) => {
    const events = await (await page.request.get('/api/road-events')).json()
    const sample = events.find(({kind}) => kind === 'roadwork')
    const json = TITLES.map((title, index) => ({
      ...sample,
      id: `${index}`,
      title,
      description: 'Saobraćaj se odvija naizmenično, uz semafor. '.repeat(index % 3).trim(),
    }))
    await page.route('**/api/road-events', (route) => route.fulfill({json}))
    await page.setViewportSize({width: 390, height})
    await page.goto('/info?kind=roadwork')

    for (const [index, title] of TITLES.slice(0, -1).entries()) {
      await page.getByText(title, {exact: true}).evaluate((text) => text.scrollIntoView())
      await expect
        .poll(async () => {
          const cards = await drawnCards(page)
          const [card, next] = cards.slice(cards.findIndex((each) => each.title === title))
          return next && [next.title, Math.round(next.top - card.bottom)]
        })
        .toEqual([TITLES[index + 1], GAP])
    }
  })
}
