import {DEMO_CENTER} from '@roadside/core/contract/config'
import {expect, test} from 'vitest'

import {openPostgres} from '../../src/db/postgres'
import {readProduction} from '../../src/settings/environment'
import {createPostgresDatabase, onPostgres} from '../support/database'
import {PRODUCTION_ENV, roadside} from '../support/process'

const complete = {
  ...PRODUCTION_ENV,
  DATABASE_URL: 'postgres://roadside:hunter2@db.example.com/roadside',
  SMTP_URL: 'smtps://mail.example.com',
}

test('serve lists everything missing or unsafe in one message, and quotes no value', async () => {
  const serve = roadside(['serve'], {
    DATABASE_URL: 'mysql://root:hunter2@localhost/roadside',
    PUBLIC_URL: 'http://app.example.com',
    CENTER_SMS_NUMBER: DEMO_CENTER.smsNumber,
    OIDC_CLIENT_ID: 'roadside',
  })
  expect(await serve.exitCode).toBe(1)
  expect(serve.output().trim().split('\n  - ')).toEqual([
    'Mend these settings:',
    'DATABASE_URL must be a URL that starts with postgres:// or postgresql://',
    'SMTP_URL is missing',
    'MAIL_FROM is missing',
    'PUBLIC_URL must use https, except on localhost',
    "CENTER_SMS_NUMBER is a demo's number, which reaches no one",
    'CENTER_PHONE_NUMBER is missing',
    'OIDC_ISSUER is missing',
    'OIDC_NAME is missing',
  ])
})

test.each([
  ['CENTER_PHONE_NUMBER', '+44 7700 900456', "is a demo's number"],
  ['CENTER_PHONE_NUMBER', 'call us', 'must be digits'],
  ['PUBLIC_URL', 'https://example.com/app', 'must have no path'],
  ['CORS_ORIGINS', '*', 'must be a URL'],
  ['TRUSTED_PROXIES', '', 'is missing'],
  ['TRUSTED_PROXIES', 'true', 'must list IP addresses'],
  ['TRUSTED_PROXIES', '10.0.0.1, 0.0.0.0/0', 'must not trust every address'],
  ['PORT', '99999', 'must be a number'],
  ['LOG_LEVEL', 'loud', 'must be one of'],
])('%s=%s is refused', (name, value, cause) => {
  expect(() => readProduction({...complete, [name]: value})).toThrow(`${name} ${cause}`)
})

test('values are tidied, and by default no other origin is admitted', () => {
  const {settings} = readProduction({
    ...complete,
    PUBLIC_URL: ' https://App.example.com/ ',
    CENTER_SMS_NUMBER: '000/00-00',
    CORS_ORIGINS: '',
  })
  expect(settings).toMatchObject({
    demo: false,
    publicUrl: 'https://app.example.com',
    center: {smsNumber: '0000000'},
    corsOrigins: [],
  })
})

test('an empty HOST or PORT is not set, and so never means every interface', () => {
  const address = (env) => readProduction({...complete, ...env}).address
  expect(address({HOST: '', PORT: ''})).toEqual({host: '127.0.0.1', port: 4000})
  expect(address({HOST: '::1', PORT: '8080'})).toEqual({host: '::1', port: 8080})
})

test.runIf(onPostgres)('a database that is not in UTF-8 is refused', async ({onTestFinished}) => {
  const {url, drop} = await createPostgresDatabase("template template0 encoding LATIN2 locale 'C'")
  onTestFinished(drop)
  await expect(openPostgres(url)).rejects.toThrow('The database is in LATIN2')
})
