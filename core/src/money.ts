/** Money is whole para in storage and arithmetic, and dinars in the JSON. */
export const toPara = (dinars: number): number => Math.round(dinars * 100)
export const toDinars = (para: number): number => para / 100
