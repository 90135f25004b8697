import type {ExpoConfig} from 'expo/config'

const config: ExpoConfig = {
  name: 'Pomoć na putu',
  slug: 'roadside',
  scheme: 'roadside',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  web: {output: 'single', favicon: './assets/images/favicon.png', lang: 'sr-Latn'},
  extra: {
    apiUrl: process.env.API_URL,
    center: {smsNumber: '+447700900123', phoneNumber: '+447700900456'},
    demo: true,
  },
}

export default config
