export const SPACE = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48} as const
export type Space = keyof typeof SPACE

export const CORNER = {tag: 6, control: 8, card: 12, sheet: 20, pill: 999} as const

export const TOUCH_TARGET = 48
export const BUTTON_HEIGHT = 52

/** On a wide window the app is a centred column of this width. */
export const COLUMN_WIDTH = 480
