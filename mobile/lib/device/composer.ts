import * as SMS from 'expo-sms'
import {Platform} from 'react-native'

import {openSmsLink} from './smsLink'
import type {OpenComposer} from './types'

export const openComposer: OpenComposer = async (number, text) => {
  try {
    if (!(await SMS.isAvailableAsync())) return 'unavailable'
    return (await SMS.sendSMSAsync(number, text)).result
  } catch {
    // iOS rejects when sending fails, and for good once an earlier composer is stuck.
    return openSmsLink(number, text, Platform.OS === 'ios')
  }
}
