import {onlineManager} from '@tanstack/react-query'
import {useSyncExternalStore} from 'react'

import {BUILD} from '@/lib/device/build'

import {GoogleMap} from './GoogleMap'
import type {UseGoogleMap} from './types'

const isOnline = (): boolean => onlineManager.isOnline()

// Android crashes without a key, and neither system reports tiles that failed to load.
export const useGoogleMap: UseGoogleMap = () =>
  useSyncExternalStore(onlineManager.subscribe, isOnline) && BUILD.googleMaps ? GoogleMap : null
