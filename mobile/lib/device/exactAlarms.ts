import type {ExactAlarms} from './types'

/** iOS delivers every notification on its minute. */
export const exactAlarms: ExactAlarms = {areAllowed: async () => true, openSetting: async () => {}}
