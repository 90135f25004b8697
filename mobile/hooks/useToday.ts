import {belgradeDay, HOUR_MS, type Day} from '@roadside/core/calendar'

import {useNow} from './useNow'

/** The date in Belgrade, whose midnight always falls on a whole hour. */
export const useToday = (): Day => belgradeDay(useNow(HOUR_MS))
