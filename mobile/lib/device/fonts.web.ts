/** The page declares every font itself: see scripts/speedUpFirstLoad.mts. */
export const useFonts = (): [loaded: boolean, error: null] => [true, null]
