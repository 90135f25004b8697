import {Platform} from 'react-native'

const isAndroid = Platform.OS === 'android'

export const notifications = {
  /** `undetermined`, `granted` or `denied`. */
  permission: 'undetermined',
  /** What the driver picks in the permission dialog; a promise leaves the dialog open. */
  choice: 'granted',
  prompts: 0,
  channels: new Map(),
  /** Each `{at, title, body}` that is waiting, by id. */
  scheduled: new Map(),
  reset() {
    Object.assign(notifications, {permission: 'undetermined', choice: 'granted', prompts: 0})
    notifications.channels.clear()
    notifications.scheduled.clear()
  },
}

export const permissions = {
  async requestPermissionsAsync() {
    const canAsk = !isAndroid || notifications.channels.size > 0
    if (notifications.permission === 'undetermined' && canAsk) {
      notifications.prompts += 1
      notifications.permission = await notifications.choice
    }
    return {status: notifications.permission, granted: notifications.permission === 'granted'}
  },
}

export const channels = {
  setNotificationChannelAsync: async (id, channel) => void notifications.channels.set(id, channel),
}

export const scheduler = {
  async scheduleNotificationAsync(id, {title, body}, {timestamp}) {
    if (timestamp > Date.now()) notifications.scheduled.set(id, {at: timestamp, title, body})
    else if (!isAndroid) throw new Error('Failed to schedule the notification')
    return id
  },
  cancelScheduledNotificationAsync: async (id) => void notifications.scheduled.delete(id),
}
