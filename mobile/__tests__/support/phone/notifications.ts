import {Platform} from 'react-native'

const isAndroid = Platform.OS === 'android'

const listeners = new Set()
const tapListeners = new Set()
let lastTap = null

export const notifications = {
  /** `undetermined`, `granted` or `denied`. */
  permission: 'undetermined',
  /** What the driver picks in the permission dialog; a promise leaves the dialog open. */
  choice: 'granted',
  prompts: 0,
  /** Android's "Alarms & reminders", which is off at first from Android 14. */
  allowsExactAlarms: true,
  /** The settings pages that the app opened. */
  settingsOpened: [],
  /** The ids of those set without that permission, which the system may hold back. */
  inexact: new Set(),
  /** The titles of those that fell due while the app was open, and that it let through. */
  shown: [],
  channels: new Map(),
  /** Each `{at, title, body}` that is waiting, by id. */
  scheduled: new Map(),
  reset() {
    Object.assign(notifications, {permission: 'undetermined', choice: 'granted', prompts: 0})
    Object.assign(notifications, {allowsExactAlarms: true, settingsOpened: [], shown: []})
    lastTap = null
    notifications.inexact.clear()
    notifications.channels.clear()
    notifications.scheduled.clear()
  },
  /** The system keeps the tap, also for an app that it has yet to launch. */
  tap(identifier) {
    lastTap = {notification: {request: {identifier, content: {}}}}
    tapListeners.forEach((listener) => listener(lastTap))
  },
  /** Delivers what is due to the open app, where nothing shows unless its handler says so. */
  async ring() {
    for (const [identifier, {at, title}] of notifications.scheduled) {
      if (at > Date.now()) continue
      notifications.scheduled.delete(identifier)
      const notification = {date: at, request: {identifier, content: {title}, trigger: null}}
      await Promise.all([...listeners].map((listener) => listener({id: title, notification})))
    }
  },
}

export const permissions = {
  async getPermissionsAsync() {
    const {permission} = notifications
    // Android calls a permission that was never asked for denied.
    const status = isAndroid && permission === 'undetermined' ? 'denied' : permission
    return {status, granted: status === 'granted', canAskAgain: permission !== 'denied'}
  },
  async requestPermissionsAsync() {
    const canAsk = !isAndroid || notifications.channels.size > 0
    if (notifications.permission === 'undetermined' && canAsk) {
      notifications.prompts += 1
      notifications.permission = await notifications.choice
    }
    return permissions.getPermissionsAsync()
  },
}

export const channels = {
  setNotificationChannelAsync: async (id, channel) => void notifications.channels.set(id, channel),
}

export const scheduler = {
  async scheduleNotificationAsync(id, {title, body}, {timestamp}) {
    if (timestamp <= Date.now() && !isAndroid)
      throw new Error('Failed to schedule the notification')
    await scheduler.cancelScheduledNotificationAsync(id)
    if (timestamp <= Date.now()) return id
    notifications.scheduled.set(id, {at: timestamp, title, body})
    // Decided when the alarm is set: allowing exact alarms later does not change it.
    if (isAndroid && !notifications.allowsExactAlarms) notifications.inexact.add(id)
    return id
  },
  async cancelScheduledNotificationAsync(id) {
    notifications.scheduled.delete(id)
    notifications.inexact.delete(id)
  },
  getAllScheduledNotificationsAsync: async () =>
    [...notifications.scheduled].map(([identifier, {title}]) => ({identifier, content: {title}})),
}

export const handler = {
  __expo_module_name__: 'ExpoNotificationsHandlerModule',
  addListener(event, listener) {
    if (event === 'onHandleNotification') listeners.add(listener)
    return {remove: () => listeners.delete(listener)}
  },
  async handleNotificationAsync(title, {shouldShowBanner}) {
    if (shouldShowBanner) notifications.shown.push(title)
  },
}

export const emitter = {
  __expo_module_name__: 'ExpoNotificationsEmitter',
  addListener(event, listener) {
    if (event === 'onDidReceiveNotificationResponse') tapListeners.add(listener)
    return {remove: () => tapListeners.delete(listener)}
  },
  emit() {},
  getLastNotificationResponse: () => lastTap,
  clearLastNotificationResponse: () => void (lastTap = null),
}

export const alarms = {
  canScheduleExactAlarms: async () => notifications.allowsExactAlarms,
  openSettings: async (page) => void notifications.settingsOpened.push(page),
}
