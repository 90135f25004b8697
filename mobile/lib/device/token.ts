import * as SecureStore from 'expo-secure-store'

import type {TokenVault} from './types'

const KEY = 'session-token'

export const tokenVault: TokenVault = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (token) => SecureStore.setItemAsync(KEY, token),
  erase: () => SecureStore.deleteItemAsync(KEY),
}
