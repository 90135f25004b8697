export const CENTER = {smsNumber: '+381600000001', phoneNumber: '+381110000002'}

/** A production build: it has numbers of its own, and must keep them beside a demo server. */
export const expoConfig = {
  scheme: 'roadside',
  extra: {apiUrl: process.env.DEMO_URL, center: CENTER, demo: false},
}
