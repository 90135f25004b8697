/** When something holds, as instants. A null end of the period is open. */
export interface Validity {
  validFrom: string | null
  validTo: string | null
}

export const startOf = ({validFrom}: Validity): number =>
  validFrom ? Date.parse(validFrom) : -Infinity
export const endOf = ({validTo}: Validity): number => (validTo ? Date.parse(validTo) : Infinity)

export const hasStarted = (item: Validity, now: number): boolean => startOf(item) <= now
export const hasEnded = (item: Validity, now: number): boolean => endOf(item) <= now
export const isInForce = (item: Validity, now: number): boolean =>
  hasStarted(item, now) && !hasEnded(item, now)
