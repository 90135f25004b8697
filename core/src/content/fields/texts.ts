import {typedText} from '../../contract/fields'
import {inLanguage, type Bilingual, type Language} from '../../language'
import {toLatin} from '../../script'
import {isBlank, MISSING, Refusal, cellRefusal, type FieldFormat} from './field'

/** As staff wrote it: Serbian in either script, and English only if someone translated it. */
export interface Text {
  sr: string
  en?: string
}

export const bothLanguages = ({sr, en}: Text): Bilingual => ({sr, en: en ?? toLatin(sr)})

export function say(text: Text | null, language: Language): string {
  if (!text) return ''
  return inLanguage(language === 'en' ? bothLanguages(text) : {sr: text.sr, en: ''}, language)
}

const NOT_TEXT = cellRefusal('texts.notText', {
  sr: 'Овде треба да стоји текст: "…" или {"sr": "…", "en": "…"}.',
  en: 'Text belongs here: "…" or {"sr": "…", "en": "…"}.',
})
const ONLY_ENGLISH = cellRefusal('texts.onlyEnglish', {
  sr: 'Уз енглески текст недостаје српски.',
  en: 'The English text has no Serbian text beside it.',
})
const LOST_LETTERS = cellRefusal('texts.lostLetters', {
  sr: 'Слова су замењена упитницима. Сачувајте табелу поново, као „CSV UTF-8“.',
  en: 'Letters were replaced by question marks. Save the sheet again, as "CSV UTF-8".',
})
const CONTROL_CHARACTER = cellRefusal('texts.controlCharacter', {
  sr: 'Текст садржи управљачки знак, као што је нови ред или табулатор у наслову. Откуцајте га поново.',
  en: 'The text holds a control character, such as a line break or a tab in a title. Type it again.',
})
// The last ranges turn the direction of writing.
const CONTROLS = /[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu
// What is left of a Cyrillic word once a spreadsheet has saved it in a Western code page.
const LOST_WORD = /\ufffd|(^|\s)\?{3}/

function textOf(maxLength: number, multiline: boolean): FieldFormat<Text> {
  const wording = typedText(maxLength)
  const withoutControls = (text: string): string =>
    text.replace(CONTROLS, (sign) => (multiline && '\t\n'.includes(sign) ? sign : ' '))

  function readWording(value: unknown): string | Refusal {
    if (isBlank(value)) return ''
    if (typeof value !== 'string') return NOT_TEXT
    if (LOST_WORD.test(value)) return LOST_LETTERS
    const {data, error} = wording.safeParse(value.replace(/\r\n?/g, '\n').normalize('NFC'))
    if (data && withoutControls(data) !== data) return CONTROL_CHARACTER
    return data ?? new Refusal(error?.issues[0]?.message ?? NOT_TEXT.message)
  }

  return {
    input: {kind: 'bilingual', maxLength, multiline},
    read(value) {
      const given: Record<string, unknown> = typeof value === 'object' ? {...value} : {sr: value}
      if (Object.keys(given).some((key) => key !== 'sr' && key !== 'en')) return NOT_TEXT
      const [sr, en] = [readWording(given.sr), readWording(given.en)]
      if (sr instanceof Refusal) return value === given.sr ? sr : new Refusal(sr.message, 'sr')
      if (en instanceof Refusal) return new Refusal(en.message, 'en')
      if (!sr) return new Refusal((en ? ONLY_ENGLISH : MISSING).message, 'sr')
      return en ? {sr, en} : {sr}
    },
    // A stored text may predate the rule, and must not keep its row from being saved or exported.
    write: ({sr, en}) => ({sr: withoutControls(sr), ...(en && {en: withoutControls(en)})}),
  }
}

export const line = textOf(200, false)
export const fewLines = textOf(200, true)
export const paragraph = textOf(2000, true)
export const article = textOf(20_000, true)
