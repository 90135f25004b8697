import {cellRefusal, type FieldFormat} from './field'

const MAX_DAYS = 365
const NOT_DAYS = cellRefusal('days.notDays', {
  sr: `Упишите цео број дана, од 0 до ${MAX_DAYS}.`,
  en: `Write a whole number of days, from 0 to ${MAX_DAYS}.`,
})

export const dayCount: FieldFormat<number> = {
  input: {kind: 'plain'},
  read(value) {
    const isCount = typeof value !== 'object' && /^\d{1,3}$/.test(String(value))
    return isCount && Number(value) <= MAX_DAYS ? Number(value) : NOT_DAYS
  },
}
