import type {ZoneColour} from '@roadside/core/parkingZones'

/** The paint on parking signs, which is the same by day and by night. */
export const ZONE_PAINTS: Record<ZoneColour, string> = {
  red: '#DC2626',
  yellow: '#FACC15',
  green: '#16A34A',
  blue: '#2563EB',
  white: '#FFFFFF',
  purple: '#9333EA',
  orange: '#F97316',
}
