import type {UsePointer} from './types'

export const usePointer: UsePointer = (_surface, zoom) => zoom
