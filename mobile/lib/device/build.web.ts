import type {Config} from '@roadside/core/contract/config'
import {CONFIG_ELEMENT_ID} from '@roadside/core/contract/configElement'

import type {Build} from './types'

const written = document.getElementById(CONFIG_ELEMENT_ID)?.textContent ?? ''

export const BUILD: Build = {
  apiOrigin: window.location.origin,
  // The server has checked it, and the page that holds it is of this script's own release.
  config: JSON.parse(written) as Config,
  googleMaps: false,
  isProviderFixed: true,
}
