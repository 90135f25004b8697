import {InvalidArgumentError, Option, program} from 'commander'

import {runDrill, type Plan} from './drill'
import {GUARDS} from './guards'

const upTo = (max: number) => (text: string) => {
  if (/^[1-9]\d*$/.test(text) && Number(text) <= max) return Number(text)
  throw new InvalidArgumentError(`Give a whole number from 1 to ${max}.`)
}

const plan = program
  .name('pnpm drill')
  .description('buy and renew while servers, the database and the gateway fail; then audit')
  .option('--purchases <count>', 'purchases and renewals', upTo(10_000), 1000)
  .option('--seed <number>', 'chooses what buyers do and what fails', upTo(2 ** 31), 1)
  .addOption(new Option('--without <guard>', 'cut this out first').choices(Object.keys(GUARDS)))
  .parse()
  .opts<Plan>()

// Exiting, unlike dying of the signal, stops the servers and the database.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1))

const {discrepancies, figures} = await runDrill(plan)
console.table({...plan, ...figures, seconds: Math.round(process.uptime())})

const kinds = discrepancies.map((found) => found.split(':')[0])
for (const kind of new Set(kinds)) {
  const count = kinds.filter((each) => each === kind).length
  console.log(`${count} like "${discrepancies[kinds.indexOf(kind)]}"`)
}
console.log(discrepancies.length === 0 ? 'The ledgers agree.' : 'The drill failed.')
process.exitCode = discrepancies.length === 0 ? 0 : 1
