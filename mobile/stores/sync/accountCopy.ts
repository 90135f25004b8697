import {helpRequestSchema} from '@roadside/core/contract/helpRequests'
import {vehicleSchema} from '@roadside/core/contract/vehicles'
import {isStillWaiting} from '@roadside/core/help/request'
import type {OwnRecords} from '@roadside/core/outbox'
import * as z from 'zod/mini'

import {listOf} from '@/lib/parse'
import {storedRecord} from '@/lib/storage/records'

interface AccountCopy extends OwnRecords {
  userId: string
  pulledAt: number | null
}

/** The account's records as the server last had them. Only sync writes here, never an edit. */
export const useAccountCopy = storedRecord<AccountCopy | null>('account-copy', {
  owner: 'person',
  schema: () =>
    z.nullable(
      z.object({
        userId: z.string(),
        vehicles: listOf(vehicleSchema),
        history: listOf(helpRequestSchema),
        pulledAt: z.nullable(z.number()),
      })
    ),
  empty: null,
})

export function copyOf(userId: string, copy = useAccountCopy.getState()): AccountCopy {
  return copy?.userId === userId ? copy : {userId, vehicles: [], history: [], pulledAt: null}
}

/** After a 401 only a request whose help may still be on its way stays in sight. */
export function keepOnlyAwaitedHelp(userId: string): Promise<void> {
  const history = copyOf(userId).history.filter((request) => isStillWaiting(request, Date.now()))
  return useAccountCopy.save({userId, vehicles: [], history, pulledAt: null})
}
