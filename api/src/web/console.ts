import helmet from '@fastify/helmet'

import type {Api} from '../http/api'
import {readBuild, serveFiles} from './buildFiles'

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
  serveFiles(scope, await readBuild(root), {prefix: '/staff/', hashed: /^assets\//})
  scope.get('/staff', (_request, reply) => reply.redirect('/staff/'))
}
