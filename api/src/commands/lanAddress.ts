import {networkInterfaces} from 'node:os'

/** The address at which a phone on the same network finds this machine. */
export function lanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((each) => each ?? [])
  const outward = addresses.find(({family, internal}) => family === 'IPv4' && !internal)
  return outward?.address ?? '127.0.0.1'
}
