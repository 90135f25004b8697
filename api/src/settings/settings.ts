import type {Center, Config} from '@roadside/core/contract/config'

/** `environment.ts` reads these for production, and `stand-in/settings.ts` fixes the demo's. */
export interface Settings {
  demo: boolean
  center: Center
  /** Null where it is the address that the server listens on. Read it as `Services.publicUrl()`. */
  publicUrl: string | null
  signInProvider: Config['signInProvider']
  /** Null where nothing is sold. */
  gateway: GatewaySettings | null
  /** Opens the content import over HTTP. Null keeps it off. */
  staffToken: string | null
  corsOrigins: string[]
  trustedProxies: string[]
  logLevel: string
}

export interface GatewaySettings {
  /** A path means this same server, where the demo mounts its stand-in. */
  url: string
  /** Proves our calls to the gateway. */
  key: string
  /** Proves the gateway's callbacks to us. */
  callbackSecret: string
}

export interface SmtpSettings {
  url: string
  from: string
}

export interface Address {
  host: string
  port: number
}
