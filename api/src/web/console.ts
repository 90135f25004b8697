import helmet from '@fastify/helmet'
import staticFiles from '@fastify/static'

import type {Api} from '../http/api'

/** Serves the staff console's build in `root`. Its screens are in the fragment, under one page. */
export async function serveConsole(scope: Api, root: string): Promise<void> {
  await scope.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // Emotion writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // `addCommonHeaders` already sets it on every answer.
    strictTransportSecurity: false,
  })
  await scope.register(staticFiles, {
    root,
    prefix: '/staff/',
    wildcard: false,
    preCompressed: true,
    globIgnore: ['**/*.br', '**/*.gz'],
    cacheControl: false,
    setHeaders(reply) {
      const isHashed = reply.request.url.startsWith('/staff/assets/')
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache')
    },
  })
  scope.get('/staff', (_request, reply) => reply.redirect('/staff/'))
}
