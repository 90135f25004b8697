import type {OpenLink} from './types'

export const openLink: OpenLink = async (url) => {
  // A tel: or sms: link in a new tab would leave an empty tab behind.
  if (url.startsWith('http')) window.open(url, '_blank', 'noopener')
  else window.open(url, '_self')
  return true
}
