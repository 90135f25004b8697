import type {Api} from './api'

/** The origin at which the server can call itself. Known once it listens. */
export function loopbackOrigin({listeningOrigin}: Api): string {
  return listeningOrigin.replace('//0.0.0.0:', '//127.0.0.1:').replace('[::]', '[::1]')
}
