import {hash} from 'node:crypto'

/** Numbers in [0, 1). Each name has its own series, so one buyer's luck never shifts another's. */
export function dice(seed: number, name: string) {
  let throws = 0
  const roll = () =>
    hash('sha256', `${seed} ${name} ${throws++}`, 'buffer').readUInt32BE() / 2 ** 32
  return {
    roll,
    chance: (probability: number) => roll() < probability,
    pick: <Item>(items: readonly Item[]) => items[Math.floor(roll() * items.length)]!,
  }
}
export type Dice = ReturnType<typeof dice>
