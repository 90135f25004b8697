import type {Notifier} from './types'

/** A closed page can be woken only by a push service, and the app takes none. */
export const notifier: Notifier = {schedule: async () => null, cancel: async () => {}}
