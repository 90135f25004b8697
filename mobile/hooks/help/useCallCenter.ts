import {MINUTE_MS} from '@roadside/core/calendar'
import type {HelpRequest} from '@roadside/core/contract/helpRequests'
import type {HelpDetails} from '@roadside/core/help/message'
import {describeHelpRequest} from '@roadside/core/help/request'
import {useState} from 'react'

import {dial} from '@/lib/device/dialer'
import {newId} from '@/lib/device/id'
import {recordHelpRequest, useHelpHistory} from '@/stores/help/history'
import {useConfig} from '@/stores/settings/config'

const NO_DETAILS: HelpDetails = {type: 'breakdown', fix: null, place: '', plate: null, note: ''}

async function recordCall(details: HelpDetails): Promise<void> {
  const now = Date.now()
  const [newest] = useHelpHistory.getState()
  // A double tap or a redial on a busy line is one call in the history.
  if (newest?.channel === 'call' && now - Date.parse(newest.sentAt) < MINUTE_MS) return
  await recordHelpRequest(describeHelpRequest(details, {id: newId(), text: null, now}))
}

export interface CallCenter {
  phoneNumber: string
  /** How the last tap went; null before the first. */
  outcome: 'dialled' | 'failed' | null
  call: (details?: Partial<HelpDetails>) => Promise<void>
  /** Calls about an earlier request, without its position, since the driver may have moved. */
  callAbout: (request: HelpRequest) => Promise<void>
}

/** Opens the dialer on the center's number and puts the call in the history. */
export function useCallCenter(): CallCenter {
  const {phoneNumber} = useConfig().center
  const [outcome, setOutcome] = useState<CallCenter['outcome']>(null)

  async function call(details?: Partial<HelpDetails>): Promise<void> {
    const opened = await dial(phoneNumber)
    setOutcome(opened ? 'dialled' : 'failed')
    if (opened) await recordCall({...NO_DETAILS, ...details})
  }

  return {phoneNumber, outcome, call, callAbout: ({type, plate}) => call({type, plate})}
}
