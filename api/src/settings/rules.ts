import {rule} from '@roadside/core/settings'
import * as z from 'zod/mini'

export const isLoopback = (url: string): boolean =>
  ['localhost', '127.0.0.1', '[::1]'].includes(new URL(url).hostname)

const urlOf = (...schemes: string[]): z.ZodMiniString<string> =>
  z
    .string()
    .check(
      rule(
        (text) => URL.canParse(text) && schemes.some((scheme) => text.startsWith(`${scheme}://`)),
        `must be a URL that starts with ${schemes.join(':// or ')}://`
      )
    )

const listOf = (item: z.ZodMiniType<string, string>): z.ZodMiniType<string[], string> =>
  z.pipe(
    z.pipe(
      z.string(),
      z.transform((text) => text.split(/[\s,]+/).filter(Boolean))
    ),
    z.array(item)
  )

export const text = z.string()
export const port = z.pipe(
  z
    .string()
    .check(
      rule(
        (text) => /^\d+$/.test(text) && Number(text) <= 65_535,
        'must be a number from 0 to 65535'
      )
    ),
  z.transform(Number)
)
export const databaseUrl = urlOf('postgres', 'postgresql')
export const smtpUrl = urlOf('smtp', 'smtps')

export const secureUrl = urlOf('https', 'http').check(
  rule((url) => url.startsWith('https:') || isLoopback(url), 'must use https, except on localhost')
)

export const origin = secureUrl.check(
  rule((url) => new URL(url).href === `${new URL(url).origin}/`, 'must have no path'),
  z.overwrite((url) => new URL(url).origin)
)
export const origins = listOf(origin)

const NETWORK = 'must list IP addresses or ranges such as 10.0.0.0/24'
export const networks = listOf(
  z
    .union([z.ipv4(NETWORK), z.ipv6(NETWORK), z.cidrv4(NETWORK), z.cidrv6(NETWORK)], NETWORK)
    .check(rule((range) => !range.endsWith('/0'), 'must not trust every address'))
)

export const sender = z
  .string()
  .check(z.regex(/\S@\S/, 'must be an address such as "Name <help@example.com>"'))

export const secret = z.string().check(
  rule((value) => !/demo|stand-in/i.test(value), "is a demo's secret, which everyone knows"),
  z.minLength(32, 'must be at least 32 characters; make one with `openssl rand -hex 32`')
)

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const
export const logLevel = z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)
