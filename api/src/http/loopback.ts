import type {Api} from './api'

/** Where the server reaches itself. Known once it listens. */
export function loopbackOrigin({listeningOrigin}: Api): string {
  return listeningOrigin.replace('//0.0.0.0:', '//127.0.0.1:').replace('[::]', '[::1]')
}
