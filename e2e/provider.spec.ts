import {test as base} from '@playwright/test'
import {OAuth2Server} from 'oauth2-mock-server'

import {newEmail} from './support/accounts'
import {startDemo} from './support/demo'
import {CLI, expect, shown} from './support/test'

// Not the shared fixtures: this server has a provider, and this page may open a window.
const test = base.extend({
  provider: async ({}, use) => {
    const provider = new OAuth2Server()
    await provider.issuer.keys.generate('RS256')
    await provider.start(0, '127.0.0.1')
    provider.issuer.url = `http://127.0.0.1:${provider.address().port}`
    await use(provider)
    await provider.stop()
  },
  baseURL: async ({provider}, use) => {
    const env = {OIDC_ISSUER: provider.issuer.url, OIDC_CLIENT_ID: 'roadside', OIDC_NAME: 'Primer'}
    const server = await startDemo([CLI], {env})
    await use(server.url)
    await server.stop()
  },
})

test('the provider signs in by code and PKCE, after a forged answer and an unverified address', async ({
  page,
  provider: {service},
}) => {
  const claims = {email: newEmail(), email_verified: false, name: 'Ime Prezime'}
  let asked, exchanged
  service.on('beforeAuthorizeRedirect', (_redirect, {query}) => (asked = query))
  service.on('beforeTokenSigning', ({payload}, {body}) => {
    exchanged = body
    Object.assign(payload, claims)
  })
  await page.goto('/account')
  await shown(page, 'account-sign-in').click()
  const button = page.getByRole('button', {name: 'Nastavi preko: Primer'})

  service.once('beforeAuthorizeRedirect', ({url}) => url.searchParams.set('state', 'forged'))
  await button.click()
  await expect(page.getByRole('alert')).toContainText('nije uspela')
  expect(exchanged).toBeUndefined()

  await button.click()
  await expect(page.getByRole('alert')).toContainText('nije potvrđena')

  claims.email_verified = true
  await button.click()
  await expect(shown(page, 'profile')).toContainText(claims.email)
  await expect(shown(page, 'account-to-ChangePassword')).toHaveCount(0)
  expect(asked).toMatchObject({response_type: 'code', code_challenge_method: 'S256'})
  expect(asked.nonce).toMatch(/^[\da-f]{64}$/)
  // The provider refuses a verifier that does not fit the challenge.
  expect(exchanged.code_verifier).toHaveLength(128)
  expect(page.context().pages()).toHaveLength(1)
})
