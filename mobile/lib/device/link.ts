import {Linking} from 'react-native'

import type {OpenLink} from './types'

// canOpenURL is no guide: from Android 11 it says no where dialing works.
export const openLink: OpenLink = (url) =>
  Linking.openURL(url).then(
    () => true,
    () => false
  )
