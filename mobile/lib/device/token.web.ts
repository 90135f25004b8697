import {makingRoom} from '@/lib/storage/copies'

import type {TokenVault} from './types'

// A browser has no secure store; the page's content security policy guards this one.
export const vaultNamed = (key: string): TokenVault => ({
  read: async () => localStorage.getItem(key),
  write: (token) => makingRoom(async () => localStorage.setItem(key, token)),
  erase: async () => localStorage.removeItem(key),
})
