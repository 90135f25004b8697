export interface Position {
  lat: number
  lon: number
}

const EARTH_RADIUS_KM = 6371
const radians = (degrees: number): number => (degrees * Math.PI) / 180

/** As the crow flies. */
export function distanceKm(from: Position, to: Position): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lon - from.lon) / 2) ** 2
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine))
}

/** Five decimals (about a metre) and a decimal point in every language. */
export const formatDegrees = (degrees: number): string => degrees.toFixed(5)

export function formatPosition({lat, lon}: Position): string {
  return `${formatDegrees(lat)}, ${formatDegrees(lon)}`
}

/** Clockwise from north, 0 to 360. Flat geometry, which holds over a few hundred kilometres. */
export function bearingDegrees(from: Position, to: Position): number {
  const east = (to.lon - from.lon) * Math.cos(radians((from.lat + to.lat) / 2))
  return ((Math.atan2(east, to.lat - from.lat) * 180) / Math.PI + 360) % 360
}
