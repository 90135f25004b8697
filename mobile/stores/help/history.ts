import type {HelpRequest} from '@roadside/core/contract/helpRequests'

import {derivedStore} from '@/lib/derivedStore'

import {makeChange, useOwnRecords} from '@/stores/sync/ownRecords'

/** Newest first. */
export const useHelpHistory = derivedStore([useOwnRecords], () => useOwnRecords.getState().history)

export const recordHelpRequest = (record: HelpRequest): Promise<void> =>
  makeChange({kind: 'addHelpRequest', record})
