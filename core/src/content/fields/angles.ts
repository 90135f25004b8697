// 44°48'45.2"N, with whichever marks a keyboard or a word processor gave it.
const SEXAGESIMAL =
  /^[NE]?\s?(\d\d(?:[.,]\d+)?)\s?(?:[°º˚]\s?(?:([0-5]?\d(?:[.,]\d+)?)\s?['′’]\s?(?:([0-5]?\d(?:[.,]\d+)?)\s?(?:["″”“]|['′’]{2})?)?)?)?\s?[NE]?$/i

/** Undefined for a text that is not degrees, perhaps with minutes and seconds. */
export function readDegrees(text: string): number | undefined {
  const parts = SEXAGESIMAL.exec(text)?.slice(1)
  if (!parts) return undefined
  const [whole = 0, minutes = 0, seconds = 0] = parts.map((part = '0') =>
    Number(part.replace(',', '.'))
  )
  return Number((whole + minutes / 60 + seconds / 3600).toFixed(6))
}

// The clearest separator first, because a comma can also be a decimal mark.
const BETWEEN_COORDINATES = [/[;/]/, /,\s/, /(?<=\d.*N)[\s,]+/i, /,/, /\s+/]

/** "44.81, 20.46" as its halves. Any other text is given as both, for their fields to refuse. */
export function splitCoordinates(cell: string): {lat: string; lon: string} {
  const text = cell.trim().replace(/^\((.*)\)$/, '$1')
  const halves = text.length > 80 ? [] : BETWEEN_COORDINATES.map((mark) => text.split(mark))
  const [lat = text, lon = text] = halves.find(({length}) => length === 2) ?? []
  return {lat, lon}
}
