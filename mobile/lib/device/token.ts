import * as SecureStore from 'expo-secure-store'

import type {TokenVault} from './types'

const KEY = 'session-token'
// By default iOS refuses a read while the phone is locked, which would sign the driver out.
const ACCESS = {keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY}

export const tokenVault: TokenVault = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (token) => SecureStore.setItemAsync(KEY, token, ACCESS),
  erase: () => SecureStore.deleteItemAsync(KEY),
}
