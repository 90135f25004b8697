import type {MembershipStanding} from '@roadside/core/membership'

import type {Tone} from '@/styles/palette'

/** For Home's chip and the member's card. None is red, which on Home means Help. */
export const STANDING_TONES: Record<MembershipStanding['kind'], Tone> = {
  active: 'good',
  expiring: 'gold',
  expired: 'caution',
  guest: 'neutral',
}
