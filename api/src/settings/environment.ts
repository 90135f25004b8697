import {readCenter, readEnvironment, type Reader} from '@roadside/core/settings'

import * as rules from './rules'
import type {Address, Settings, SmtpSettings} from './settings'

interface Production {
  address: Address
  databaseUrl: string
  smtp: SmtpSettings
  settings: Settings
}

export function readProduction(env: NodeJS.ProcessEnv): Production {
  return readEnvironment(env, (read) => ({
    address: {
      host: read.optional('HOST', rules.text) ?? '127.0.0.1',
      port: read.optional('PORT', rules.port) ?? 4000,
    },
    databaseUrl: read.required('DATABASE_URL', rules.databaseUrl),
    smtp: {
      url: read.required('SMTP_URL', rules.smtpUrl),
      from: read.required('MAIL_FROM', rules.sender),
    },
    settings: {
      demo: false,
      publicUrl: read.required('PUBLIC_URL', rules.origin),
      center: readCenter(read),
      gateway: read.hasAny('GATEWAY_URL', 'GATEWAY_KEY', 'GATEWAY_CALLBACK_SECRET')
        ? {
            url: read.required('GATEWAY_URL', rules.secureUrl),
            key: read.required('GATEWAY_KEY', rules.secret),
            callbackSecret: read.required('GATEWAY_CALLBACK_SECRET', rules.secret),
          }
        : null,
      logLevel: read.optional('LOG_LEVEL', rules.logLevel) ?? 'info',
      // The server speaks no TLS, so an https address means a proxy. Unless it is trusted, every
      // driver has the proxy's address, and a stranger's guesses would lock a member out.
      trustedProxies: /^\s*https:/.test(env.PUBLIC_URL ?? '')
        ? read.required('TRUSTED_PROXIES', rules.networks)
        : (read.optional('TRUSTED_PROXIES', rules.networks) ?? []),
      ...readOptional(read),
    },
  }))
}

type Optional = Pick<Settings, 'signInProvider' | 'staffToken' | 'corsOrigins'>

/** The settings that the demo takes from the environment too. */
export function readOptional(read: Reader): Optional {
  return {
    signInProvider: read.hasAny('OIDC_ISSUER', 'OIDC_CLIENT_ID', 'OIDC_NAME')
      ? {
          issuer: read.required('OIDC_ISSUER', rules.secureUrl),
          clientId: read.required('OIDC_CLIENT_ID', rules.text),
          name: read.required('OIDC_NAME', rules.text),
        }
      : null,
    staffToken: read.optional('STAFF_TOKEN', rules.secret) ?? null,
    corsOrigins: read.optional('CORS_ORIGINS', rules.origins) ?? [],
  }
}
