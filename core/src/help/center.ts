import type {Center} from '../contract/config'
import type {Territory} from '../places/territory'

/** The number as dialled from any country, or null for a short one, which works only at home. */
export function inInternationalForm(number: string): string | null {
  if (number.length < 8) return null
  if (number.startsWith('+')) return number
  if (number.startsWith('00')) return `+${number.slice(2)}`
  // Serbia's free and special-rate numbers cannot be reached from abroad.
  return /^0[1-6]/.test(number) ? `+381${number.slice(1)}` : null
}

/** The center's numbers to offer there. Call dials the first. */
export function centerNumbers(center: Center, territory: Territory): [string, ...string[]] {
  const {phoneNumber} = center
  const abroad = center.internationalPhoneNumber ?? inInternationalForm(phoneNumber) ?? phoneNumber
  if (territory === 'abroad') return [abroad]
  return territory === 'serbia' || abroad === phoneNumber ? [phoneNumber] : [phoneNumber, abroad]
}
