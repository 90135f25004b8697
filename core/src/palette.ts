// The colours of the drivers' app and of the staff console.

export const TONES = [
  'brand',
  'navy',
  'gold',
  'good',
  'caution',
  'danger',
  'note',
  'neutral',
] as const
export type Tone = (typeof TONES)[number]

export interface ToneColors {
  fill: string
  /** Text and icons on `fill`. */
  onFill: string
  tint: string
  /** Text and icons on `tint`, a card or the page. */
  text: string
}

export interface Palette extends Record<Tone, ToneColors> {
  page: string
  card: string
  well: string
  line: string
  fieldOutline: string
  scrim: string
  map: Record<'water' | 'abroad' | 'home' | 'border' | 'road' | 'majorRoad', string>
  ink: Record<'strong' | 'soft' | 'faint', string>
}

const WHITE = '#FFFFFF'
const SLATE = '#1E293B'

const light: Palette = {
  page: '#F8FAFC',
  card: WHITE,
  well: '#F1F5F9',
  line: '#E2E8F0',
  fieldOutline: '#7C8BA1',
  scrim: 'rgba(15, 23, 42, 0.5)',
  map: {
    water: '#BFDBF2',
    abroad: '#EBEFF4',
    home: WHITE,
    border: '#B4C0D0',
    road: '#CBB27A',
    majorRoad: '#C98A1B',
  },
  ink: {strong: SLATE, soft: '#475569', faint: '#5B6B82'},
  brand: {fill: '#2F54C5', onFill: WHITE, tint: '#EEF2FF', text: '#2F54C5'},
  navy: {fill: '#082E8E', onFill: WHITE, tint: '#EEF2FF', text: '#082E8E'},
  gold: {fill: '#E0B340', onFill: SLATE, tint: '#FEF3C0', text: '#92650A'},
  good: {fill: '#047857', onFill: WHITE, tint: '#D1FAE5', text: '#047857'},
  caution: {fill: '#B45309', onFill: WHITE, tint: '#FEF3C7', text: '#92400E'},
  danger: {fill: '#DC2626', onFill: WHITE, tint: '#FEE2E2', text: '#B91C1C'},
  note: {fill: '#0369A1', onFill: WHITE, tint: '#E0F2FE', text: '#0369A1'},
  neutral: {fill: '#475569', onFill: WHITE, tint: '#F1F5F9', text: '#475569'},
}

const dark: Palette = {
  page: '#0F172A',
  card: SLATE,
  well: '#263348',
  line: '#334155',
  fieldOutline: '#8494AB',
  scrim: 'rgba(0, 0, 0, 0.65)',
  map: {
    water: '#1B4468',
    abroad: '#141D31',
    home: '#222E44',
    border: '#42526B',
    road: '#6B6247',
    majorRoad: '#C99A3B',
  },
  ink: {strong: '#F1F5F9', soft: '#CBD5E1', faint: '#A8B5C8'},
  brand: {fill: '#4166DB', onFill: WHITE, tint: '#1F2F5E', text: '#A5B8FC'},
  navy: {fill: '#2745A8', onFill: WHITE, tint: '#1F2F5E', text: '#A5B8FC'},
  gold: {fill: '#E0B340', onFill: SLATE, tint: '#3A3015', text: '#F2CF6E'},
  good: {fill: '#047857', onFill: WHITE, tint: '#0C3A30', text: '#6EE7B7'},
  caution: {fill: '#B45309', onFill: WHITE, tint: '#40290F', text: '#FCC46B'},
  danger: {fill: '#DC2626', onFill: WHITE, tint: '#481C22', text: '#FCA5A5'},
  note: {fill: '#0369A1', onFill: WHITE, tint: '#0E3450', text: '#7DD3FC'},
  neutral: {fill: '#56657C', onFill: WHITE, tint: '#263348', text: '#CBD5E1'},
}

export const PALETTES = {light, dark}
