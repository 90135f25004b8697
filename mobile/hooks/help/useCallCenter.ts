import {useFocusEffect} from '@react-navigation/native'
import {MINUTE_MS} from '@roadside/core/calendar'
import {centerNumbers} from '@roadside/core/help/center'
import type {HelpDetails} from '@roadside/core/help/message'
import {describeHelpRequest, isRedial} from '@roadside/core/help/request'
import {territoryOf, type Territory} from '@roadside/core/places/territory'
import {useCallback, useEffect, useMemo, useState} from 'react'

import {useRoughPosition} from '@/hooks/roads/useRoughPosition'
import {dial} from '@/lib/device/dialer'
import {newId} from '@/lib/device/id'
import {recordHelpRequest, useHelpHistory} from '@/stores/help/history'
import {useConfig} from '@/stores/settings/config'

const NO_DETAILS: HelpDetails = {type: null, fix: null, place: '', plate: null, note: ''}
/** Longer than a call lasts, with its wait in the queue. */
const CALL_SHOWN_MS = 30 * MINUTE_MS
/** A rough position may be a quarter of an hour's drive old. */
const ROUGH_POSITION_KM = 30

async function recordCall(details: HelpDetails): Promise<void> {
  const call = describeHelpRequest(details, {id: newId(), text: null, now: Date.now()})
  if (!isRedial(call, useHelpHistory.getState()[0])) await recordHelpRequest(call)
}

interface Call {
  number: string
  details: Partial<HelpDetails>
  opened: boolean
}

export interface CallCenter {
  /** The one that Call dials. */
  phoneNumber: string
  /** Offered beside it where the driver may be abroad. */
  abroadNumber: string | undefined
  /** Null before the first tap, and again once it is closed, left or old. */
  lastCall: Call | null
  /** Resolves to whether the dialer opened. */
  call: (details?: Partial<HelpDetails>, number?: string) => Promise<boolean>
  /** Calls about a request or an incident, without its position, since the driver may have moved. */
  callAbout: (subject: Pick<HelpDetails, 'type' | 'plate'>) => Promise<boolean>
  close: () => void
}

/** Opens the dialer on the center's number for that territory, and puts the call in the history. */
export function useCallFrom(territory: Territory): CallCenter {
  const [phoneNumber, abroadNumber] = centerNumbers(useConfig().center, territory)
  const [lastCall, setLastCall] = useState<Call | null>(null)
  const close = useCallback(() => setLastCall(null), [])
  useFocusEffect(useCallback(() => close, [close]))
  useEffect(() => {
    if (!lastCall) return
    const timer = setTimeout(close, CALL_SHOWN_MS)
    return () => clearTimeout(timer)
  }, [lastCall, close])

  async function call(details: Partial<HelpDetails> = {}, number = phoneNumber): Promise<boolean> {
    const opened = await dial(number)
    setLastCall({number, details, opened})
    if (opened) await recordCall({...NO_DETAILS, ...details})
    return opened
  }

  const callAbout: CallCenter['callAbout'] = ({type, plate}) => call({type, plate})
  return {phoneNumber, abroadNumber, lastCall, call, callAbout, close}
}

/** The same for a screen that follows no fix. */
export function useCallCenter(): CallCenter {
  const position = useRoughPosition()
  return useCallFrom(useMemo(() => territoryOf(position, ROUGH_POSITION_KM), [position]))
}
