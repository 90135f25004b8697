import type {TokenVault} from './types'

const KEY = 'session-token'

// A browser has no secure store; the page's content security policy guards this one.
export const tokenVault: TokenVault = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  erase: async () => localStorage.removeItem(KEY),
}
