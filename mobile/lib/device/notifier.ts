// By file: the package's index also starts its remote-push registration.
import {cancelScheduledNotificationAsync} from 'expo-notifications/build/cancelScheduledNotificationAsync'
import {getAllScheduledNotificationsAsync} from 'expo-notifications/build/getAllScheduledNotificationsAsync'
import {AndroidImportance} from 'expo-notifications/build/NotificationChannelManager.types'
import {
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications/build/NotificationPermissions'
import {SchedulableTriggerInputTypes} from 'expo-notifications/build/Notifications.types'
import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
} from 'expo-notifications/build/NotificationsEmitter'
import {setNotificationHandler} from 'expo-notifications/build/NotificationsHandler'
import {scheduleNotificationAsync} from 'expo-notifications/build/scheduleNotificationAsync'
import {setNotificationChannelAsync} from 'expo-notifications/build/setNotificationChannelAsync'
import {Linking, Platform} from 'react-native'

import {i18n} from '@/lib/i18n'

import {exactAlarms} from './exactAlarms'
import type {Notifier, ReminderTopic} from './types'

const IMPORTANCE = {parking: AndroidImportance.HIGH, renewals: AndroidImportance.DEFAULT}

async function openChannel(topic: ReminderTopic): Promise<void> {
  if (Platform.OS !== 'android') return
  const name = i18n.t(`reminders.${topic}Channel`)
  await setNotificationChannelAsync(topic, {name, importance: IMPORTANCE[topic]})
}

export const notifier: Notifier = {
  showInForeground() {
    setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    })
    return () => setNotificationHandler(null)
  },

  async access() {
    const {granted, status, canAskAgain} = await getPermissionsAsync()
    // On Android, `granted` stays true when the driver has switched the app's notifications off.
    if (granted && status !== 'denied')
      return (await exactAlarms.areAllowed()) ? 'exact' : 'inexact'
    return !granted && canAskAgain ? 'unasked' : 'refused'
  },

  async ask(topic) {
    // Android shows its permission dialog only once a channel exists.
    await openChannel(topic)
    await requestPermissionsAsync({ios: {allowAlert: true, allowSound: true}})
  },

  openSettings: (access) =>
    access === 'inexact' ? exactAlarms.openSetting() : Linking.openSettings(),

  async schedule(at, title, body, {id, topic}) {
    await openChannel(topic)
    await scheduleNotificationAsync({
      identifier: id,
      content: {title, body, sound: true},
      trigger: {type: SchedulableTriggerInputTypes.DATE, date: at, channelId: topic},
    })
  },

  onTap(listener) {
    const taps = addNotificationResponseReceivedListener(listener)
    return () => taps.remove()
  },

  takeTapped() {
    const id = getLastNotificationResponse()?.notification.request.identifier
    clearLastNotificationResponse()
    return id
  },

  cancel: cancelScheduledNotificationAsync,
  pending: async () =>
    (await getAllScheduledNotificationsAsync()).map(({identifier}) => identifier),
}
