// By file: the package's index also starts its remote-push registration.
import {cancelScheduledNotificationAsync} from 'expo-notifications/build/cancelScheduledNotificationAsync'
import {AndroidImportance} from 'expo-notifications/build/NotificationChannelManager.types'
import {requestPermissionsAsync} from 'expo-notifications/build/NotificationPermissions'
import {SchedulableTriggerInputTypes} from 'expo-notifications/build/Notifications.types'
import {setNotificationHandler} from 'expo-notifications/build/NotificationsHandler'
import {scheduleNotificationAsync} from 'expo-notifications/build/scheduleNotificationAsync'
import {setNotificationChannelAsync} from 'expo-notifications/build/setNotificationChannelAsync'
import {Platform} from 'react-native'

import {i18n} from '@/lib/i18n'

import type {Notifier} from './types'

const CHANNEL_ID = 'parking'

// Without a handler, a reminder that falls due while the app is open is never shown.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
})

async function isAllowed(): Promise<boolean> {
  // Android shows its permission dialog only once a channel exists.
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('parking.reminderChannel'),
      importance: AndroidImportance.HIGH,
    })
  }
  return (await requestPermissionsAsync({ios: {allowAlert: true, allowSound: true}})).granted
}

export const notifier: Notifier = {
  async schedule(at, title, body) {
    // Android drops a past date and iOS rejects it, and the dialog can stay open until it is one.
    const isAhead = (): boolean => at > Date.now()
    try {
      if (!isAhead() || !(await isAllowed()) || !isAhead()) return null
      return await scheduleNotificationAsync({
        content: {title, body, sound: true},
        trigger: {type: SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID},
      })
    } catch {
      return null
    }
  },
  cancel: (id) => cancelScheduledNotificationAsync(id).catch(() => {}),
}
