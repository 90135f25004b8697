import * as SecureStore from 'expo-secure-store'

import type {TokenVault} from './types'

// By default iOS refuses a read while the phone is locked, which would sign the driver out.
const ACCESS = {keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY}

export const vaultNamed = (key: string): TokenVault => ({
  read: () => SecureStore.getItemAsync(key),
  write: (token) => SecureStore.setItemAsync(key, token, ACCESS),
  erase: () => SecureStore.deleteItemAsync(key),
})
