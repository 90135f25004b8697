const CYRILLIC = 'абвгдђежзијклљмнњопрстћуфхцчџш'
const LATIN = 'a b v g d đ e ž z i j k l lj m n nj o p r s t ć u f h c č dž š'.split(' ')
const LATIN_OF = new Map([...CYRILLIC].map((letter, index) => [letter, LATIN[index]]))

const isCapital = (letter = ''): boolean => letter !== letter.toLowerCase()
const isSmall = (letter = ''): boolean => letter !== letter.toUpperCase()

/** Serbian Cyrillic to Latin. Anything else passes through. */
export function toLatin(text: string): string {
  return text.replace(/[Ђ-џ]/g, (letter: string, index: number) => {
    const latin = LATIN_OF.get(letter.toLowerCase())
    if (!latin) return letter
    if (!isCapital(letter)) return latin
    // Љ is "Lj" in Љубовија and "LJ" in ЉУБОВИЈА.
    const next = text[index + 1]
    const amongCapitals = isCapital(next) || (!isSmall(next) && isCapital(text[index - 1]))
    return amongCapitals ? latin.toUpperCase() : latin.charAt(0).toUpperCase() + latin.slice(1)
  })
}

const UNACCENTED: Record<string, string> = {č: 'c', ć: 'c', š: 's', ž: 'z', đ: 'dj'}

/** Serbian in either script as people type it without accents. Unicode cannot decompose đ. */
export function toPlainLatin(text: string): string {
  return toLatin(text.normalize('NFC')).replace(/[čćšžđ]/gi, (letter: string, index, latin) => {
    const plain = UNACCENTED[letter.toLowerCase()] ?? letter
    if (!isCapital(letter)) return plain
    return isSmall(latin[index + 1])
      ? plain.charAt(0).toUpperCase() + plain.slice(1)
      : plain.toUpperCase()
  })
}

/** The form in which "Чачак", "Čačak" and " cacak" are equal. */
export function searchKey(text: string): string {
  return toPlainLatin(text).toLowerCase().trim()
}
