import {MINUTE_MS} from '@roadside/core/calendar'
import type {QueryObserverOptions} from '@tanstack/react-query'

import {command, problemOf} from '@/lib/api/client'
import {queryClient} from '@/lib/api/queryClient'
import {vaultNamed} from '@/lib/device/token'
import {exclusive} from '@/lib/exclusive'

// The tokens of those who have left this phone, which the server may still honour.
const vault = vaultNamed('tokens-to-revoke')

async function waitingTokens(): Promise<string[]> {
  const text = await vault.read().catch(() => null)
  return text ? text.split(' ') : []
}

function editWaiting(edit: (tokens: string[]) => string[]): Promise<void> {
  return exclusive('revocation', async () => {
    const tokens = edit(await waitingTokens())
    await (tokens.length > 0 ? vault.write(tokens.join(' ')) : vault.erase())
  })
}

async function revoke(token: string): Promise<void> {
  await command('/auth/session', {method: 'DELETE', token}).catch((error: unknown) => {
    if (!problemOf(error, 'unauthorized')) throw error
  })
  await editWaiting((tokens) => tokens.filter((waiting) => waiting !== token))
}

/** A query, so that it runs at launch, on return to the app and on reconnecting. */
export const REVOCATION: QueryObserverOptions<null> = {
  queryKey: ['revocation'],
  async queryFn() {
    await Promise.all((await waitingTokens()).map(revoke))
    return null
  },
  initialData: null,
  refetchInterval: ({state}) => (state.error ? MINUTE_MS : false),
}

/** Has the server end this session as soon as it can be reached. Never rejects. */
export async function revokeSoon(token: string): Promise<void> {
  await editWaiting((tokens) => [...tokens, token]).then(
    () => void queryClient.invalidateQueries({queryKey: REVOCATION.queryKey}),
    () => void revoke(token).catch(() => {})
  )
}
