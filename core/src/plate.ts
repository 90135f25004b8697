import {refusal} from './refusal'
import {toLatin} from './script'

export const PLATE_MAX_LENGTH = 12

// Countries that write Cyrillic or Greek use only these on plates, to be read as Latin letters.
const SHAPED_LIKE_LATIN = 'АВЕІЈКМНОРСТУХЅΑΒΕΖΗΙΚΜΝΟΡΤΥΧ'
const LATIN_SHAPES = 'ABEIJKMHOPCTYXSABEZHIKMNOPTYX'
const OTHER_SCRIPT = /[\u0370-\u04ff]/g

const byShape = (plate: string): string =>
  plate.replace(OTHER_SCRIPT, (letter) => LATIN_SHAPES[SHAPED_LIKE_LATIN.indexOf(letter)] ?? letter)
const isLatin = (plate: string): boolean => plate.search(OTHER_SCRIPT) === -1

/**
 * A plate as it is stored and texted: capitals, Latin script, no separators. Accents stay, because
 * ŠA and SA are different towns and a folded plate pays for someone else's parking. Cyrillic is
 * read by sound on a Serbian plate (СА is SA), and by shape on a foreign one (СА is CA).
 */
export function normalisePlate(typed: string, foreign = false): string {
  const plate = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/Ð/g, 'Đ') // Icelandic eth, which some keyboards offer in place of Đ.
    .replace(/[\s.,:/_·•*\u00ad\u200b-\u2015\u2212-]/g, '')
  const [shaped, sounded] = [byShape(plate), toLatin(plate).toUpperCase()]
  const readings = foreign ? [shaped, sounded] : [sounded, shaped]
  return readings.find(isLatin) ?? plate
}

/** For a plate that comes without the "foreign" tick: Serbian if it can be, and otherwise foreign. */
export function normaliseAnyPlate(typed: string): string {
  const serbian = normalisePlate(typed)
  return plateRefusal(serbian, false) ? normalisePlate(typed, true) : serbian
}

const REFUSALS = {
  empty: refusal('plate.empty', {sr: 'Унесите регистарску ознаку.', en: 'Enter the plate.'}),
  characters: refusal('plate.characters', {
    sr: 'Ознака може да садржи само слова и цифре.',
    en: 'A plate holds only letters and digits.',
  }),
  script: refusal('plate.script', {
    sr: 'Унесите ознаку латиницом.',
    en: 'Type the plate in Latin letters.',
  }),
  length: refusal('plate.length', {
    sr: `Ознака има од 2 до ${PLATE_MAX_LENGTH} знакова.`,
    en: `A plate has 2 to ${PLATE_MAX_LENGTH} characters.`,
  }),
  area: refusal('plate.area', {
    sr: 'Српска ознака почиње са два слова, на пример BG123AB.',
    en: 'A Serbian plate starts with two letters, as in BG123AB.',
  }),
  digits: refusal('plate.digits', {
    sr: 'Српска ознака има од 3 до 5 цифара, на пример BG123AB.',
    en: 'A Serbian plate has 3 to 5 digits, as in BG123AB.',
  }),
  suffix: refusal('plate.suffix', {
    sr: 'Српска ознака се завршава са два слова, на пример BG123AB.',
    en: 'A Serbian plate ends with two letters, as in BG123AB.',
  }),
}

/** Why a normalised plate cannot be saved, or null. `foreign` lifts the Serbian pattern. */
export function plateRefusal(plate: string, foreign: boolean): string | null {
  if (plate === '') return REFUSALS.empty
  if (!isLatin(plate)) return REFUSALS.script
  if (!/^[A-Z0-9ČĆŠŽĐÄÖÜÅÆØ]+$/.test(plate)) return REFUSALS.characters
  if (foreign) return plate.length < 2 || plate.length > PLATE_MAX_LENGTH ? REFUSALS.length : null
  const [, area = '', digits = '', suffix = ''] = /^(\D*)(\d*)(.*)$/.exec(plate) ?? []
  const twoLetters = /^[A-ZČĆŠŽĐ]{2}$/
  if (!twoLetters.test(area)) return REFUSALS.area
  if (digits.length < 3 || digits.length > 5) return REFUSALS.digits
  return twoLetters.test(suffix) ? null : REFUSALS.suffix
}
