import type {ProviderSignIn} from '@roadside/core/contract/account'
import type {Config} from '@roadside/core/contract/config'
import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  Prompt,
  type DiscoveryDocument,
} from 'expo-auth-session'
import {CryptoDigestAlgorithm, digestStringAsync} from 'expo-crypto'
import {maybeCompleteAuthSession} from 'expo-web-browser'
import {Platform} from 'react-native'

import {PATHS} from '@/lib/navigation/routes'

import {TIMEOUT_MS} from '../api/client'
import {queryClient} from '../api/queryClient'
import {newId} from './id'

export type SignInProvider = NonNullable<Config['signInProvider']>

// The library's own calls have no time limit.
function inTime<Result>(call: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The provider is slow')), TIMEOUT_MS)
    call.then(resolve, reject).finally(() => clearTimeout(timer))
  })
}

function discover({issuer}: SignInProvider): Promise<DiscoveryDocument> {
  return queryClient.ensureQueryData({
    queryKey: ['provider', issuer],
    queryFn: async () => {
      const endpoints = await inTime(fetchDiscoveryAsync(issuer.replace(/\/$/, '')))
      if (!endpoints.authorizationEndpoint) throw new Error('The provider names no sign-in page')
      return endpoints
    },
  })
}

/** Call it when the button appears: a browser blocks a window that opens long after the tap. */
export function prepareProvider(provider: SignInProvider): void {
  // In a browser the provider's window returns to this same screen, which hands the answer over.
  maybeCompleteAuthSession()
  discover(provider).catch(() => {})
}

/** The provider's ID token, by the code flow with PKCE. Null if the driver backs out. */
export async function askProvider(provider: SignInProvider): Promise<ProviderSignIn | null> {
  const origin = Platform.OS === 'web' ? `${window.location.origin}/` : 'roadside://'
  const client = {clientId: provider.clientId, redirectUri: origin + PATHS.SignIn}
  const endpoints = await discover(provider)
  const nonce = newId()
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'email', 'profile'],
    // The provider's cookie outlives our sign-out, and would let the next person straight in.
    prompt: Prompt.Login,
    extraParams: {nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce)},
  })
  const result = await request.promptAsync(endpoints)
  if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error
  if (result.type !== 'success') return null

  const code = result.params.code ?? ''
  const extraParams = {code_verifier: request.codeVerifier ?? ''}
  const {idToken} = await inTime(exchangeCodeAsync({...client, code, extraParams}, endpoints))
  if (!idToken) throw new Error('The provider gave no ID token')
  return {providerToken: idToken, nonce}
}
