export const SERBIAN_SERVICES = [
  ['police', '192'],
  ['fire', '193'],
  ['ambulance', '194'],
] as const

export const EUROPEAN_EMERGENCY_NUMBER = '112'
