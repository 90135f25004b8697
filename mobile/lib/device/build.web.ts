import {CONFIG_ELEMENT_ID, configSchema} from '@roadside/core/contract/config'

import type {Build} from './types'

const written = document.getElementById(CONFIG_ELEMENT_ID)?.textContent ?? ''

export const BUILD: Build = {
  apiOrigin: window.location.origin,
  config: configSchema.parse(JSON.parse(written)),
  googleMaps: false,
  isProviderFixed: true,
}
