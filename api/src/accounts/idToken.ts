import {hash} from 'node:crypto'

import {displayNameField, emailField, type ProviderSignIn} from '@roadside/core/contract/account'
import type {Config} from '@roadside/core/contract/config'
import {typedText} from '@roadside/core/contract/fields'
import {createRemoteJWKSet, errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey} from 'jose'
import * as z from 'zod/mini'

import {problem, ProblemError} from '../http/problem'
import type {Services} from '../services'
import {secureUrl} from '../settings/rules'

const invalidToken = problem(401, 'invalid-provider-token', {
  sr: 'Пријава преко спољног налога није успела. Покушајте поново.',
  en: 'Signing in with the provider did not work. Try again.',
})
const providerUnreachable = problem(503, 'provider-unreachable', {
  sr: 'Услуга за пријаву тренутно није доступна. Покушајте касније.',
  en: 'The sign-in provider cannot be reached. Try again later.',
})

const claimsSchema = z.object({
  iss: z.string(),
  sub: typedText(255).check(z.minLength(1)),
  email: z.catch(z.optional(emailField), undefined),
  // Some issuers send the boolean as a string.
  email_verified: z.catch(z.optional(z.literal([true, 'true'])), undefined),
  name: z.catch(z.optional(displayNameField), undefined),
})
export type Claims = z.infer<typeof claimsSchema>

async function discoverKeys({
  issuer,
}: NonNullable<Config['signInProvider']>): Promise<JWTVerifyGetKey> {
  const url = `${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`
  const response = await fetch(url, {signal: AbortSignal.timeout(5000)})
  const {jwks_uri} = z.object({jwks_uri: secureUrl}).parse(await response.json())
  return createRemoteJWKSet(new URL(jwks_uri))
}

/** A token that names us among several audiences may have been issued to one of the others. */
function wasIssuedTo(clientId: string, {aud, azp}: JWTPayload): boolean {
  return azp === undefined ? [aud].flat().length === 1 : azp === clientId
}

/** The token holds only the nonce's hash, so whoever copies the token cannot sign in with it. */
function answersNonce(nonce: string | undefined, payload: JWTPayload): boolean {
  return payload.nonce === (nonce && hash('sha256', nonce))
}

/** Checks an ID token's signature, issuer, audience, age and nonce against the configured provider. */
export function idTokenVerifier({
  settings,
  now,
  log,
}: Services): (signIn: ProviderSignIn) => Promise<Claims> {
  const provider = settings.signInProvider
  if (!provider) return () => Promise.reject(invalidToken())
  let keys: JWTVerifyGetKey | undefined

  const findKey: JWTVerifyGetKey = async (header, token) => {
    try {
      keys ??= await discoverKeys(provider)
      return await keys(header, token)
    } catch (err) {
      if (err instanceof errors.JWKSNoMatchingKey || err instanceof errors.JOSENotSupported)
        throw err
      log.warn({err}, 'the sign-in provider is out of reach')
      throw providerUnreachable()
    }
  }

  return async ({providerToken, nonce}) => {
    const {payload} = await jwtVerify(providerToken, findKey, {
      issuer: provider.issuer,
      audience: provider.clientId,
      requiredClaims: ['exp'],
      // The app sends a token as soon as it gets it, so an older one has leaked from somewhere.
      maxTokenAge: '10 minutes',
      clockTolerance: '1 minute',
      currentDate: now(),
    }).catch((error: unknown) => {
      throw error instanceof ProblemError ? error : invalidToken()
    })
    const {data: claims} = claimsSchema.safeParse(payload)
    if (!claims || !wasIssuedTo(provider.clientId, payload) || !answersNonce(nonce, payload))
      throw invalidToken()
    return claims
  }
}
