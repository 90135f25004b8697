import type {UseGoogleMap} from './types'

export const useGoogleMap: UseGoogleMap = () => null
