import {hash} from 'node:crypto'

import type {FastifyHelmetOptions} from '@fastify/helmet'

import type {Settings} from '../settings/settings'

export function pagePolicy({signInProvider}: Settings, page: string): FastifyHelmetOptions {
  const anyMedia = ["'self'", 'https:', 'blob:', 'data:']
  // An issuer's discovery document may put the token endpoint on another host.
  const issuer = signInProvider ? [new URL(signInProvider.issuer).origin, 'https:'] : []
  const inlineScripts = Array.from(
    page.matchAll(/<script>(.*?)<\/script>/gs),
    ([, code = '']) => `'sha256-${hash('sha256', code, 'base64')}'`
  )
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", ...inlineScripts],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: anyMedia,
        mediaSrc: anyMedia,
        connectSrc: ["'self'", 'blob:', ...issuer],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
    // The provider's sign-in window reports back through `window.opener`.
    crossOriginOpenerPolicy: false,
    // `addCommonHeaders` already sets it on every answer.
    strictTransportSecurity: false,
  }
}
