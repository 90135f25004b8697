import type {Notifier} from './types'

const nothing = async (): Promise<void> => {}

/** A closed page can be woken only by a push service, and the app takes none. */
export const notifier: Notifier = {
  showInForeground: () => () => {},
  access: async () => 'unsupported',
  ask: nothing,
  openSettings: nothing,
  schedule: nothing,
  onTap: () => () => {},
  takeTapped: () => undefined,
  cancel: nothing,
  pending: async () => [],
}
