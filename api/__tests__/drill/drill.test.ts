import {expect, test} from 'vitest'

import {onPostgres} from '../support/database'
import {runDrill} from './drill'

test.runIf(onPostgres)(
  'the ledgers agree after kills, a database crash and a gateway that loses messages',
  async () => {
    const {discrepancies, figures} = await runDrill({purchases: 100, seed: 1})
    expect(discrepancies).toEqual([])
    for (const [name, figure] of Object.entries(figures)) expect(figure, name).toBeGreaterThan(0)
  },
  240_000
)
