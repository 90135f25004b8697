import {
  helpRequestSchema,
  MAX_HELP_REQUESTS,
  type HelpRequest,
} from '@roadside/core/contract/helpRequests'

import {listOf} from '@/lib/parse'
import {storedRecord} from '@/lib/storage/records'

/** Newest first. */
export const useHelpHistory = storedRecord('help-history', listOf(helpRequestSchema), [])

export function recordHelpRequest(request: HelpRequest): Promise<void> {
  const others = useHelpHistory.getState().filter(({id}) => id !== request.id)
  // An SMS confirmed late belongs where it was sent, which may be under a later call.
  const history = [request, ...others].sort((a, b) => Date.parse(b.sentAt) - Date.parse(a.sentAt))
  return useHelpHistory.save(history.slice(0, MAX_HELP_REQUESTS))
}
