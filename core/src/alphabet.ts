// Engines need not carry Serbian collation data, so the order is spelt out: each letter that
// Unicode has out of place becomes the letter before it, followed by a mark that outranks any text.
const NEXT = '\ufffe'
const AFTER_NEXT = '\uffff'
const PLACES: Record<string, string> = {
  č: `c${NEXT}`,
  ć: `c${AFTER_NEXT}`,
  dž: `d${NEXT}`,
  đ: `d${AFTER_NEXT}`,
  lj: `l${NEXT}`,
  nj: `n${NEXT}`,
  š: `s${NEXT}`,
  ž: `z${NEXT}`,
  ђ: `д${NEXT}`,
  ј: `и${NEXT}`,
  љ: `л${NEXT}`,
  њ: `н${NEXT}`,
  ћ: `т${NEXT}`,
  џ: `ч${NEXT}`,
}
const OUT_OF_PLACE = new RegExp(`${Object.keys(PLACES).join('|')}|\\d+`, 'g')

/** Keys compare with `<` in the Serbian order of the text's own script, and A2 precedes A10. */
export function alphabetKey(text: string): string {
  return text.toLowerCase().replace(OUT_OF_PLACE, (part) => PLACES[part] ?? part.padStart(9, '0'))
}
