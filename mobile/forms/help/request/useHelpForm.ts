import type {HelpRequest} from '@roadside/core/contract/helpRequests'
import {draftHere} from '@roadside/core/help/draft'
import type {HelpDraft} from '@roadside/core/help/draftRecord'
import {locationState, staleAge, territoryAt} from '@roadside/core/help/fix'
import {
  writeHelpMessage,
  type Additions,
  type HelpDetails,
  type HelpMessage,
} from '@roadside/core/help/message'
import type {Territory} from '@roadside/core/places/territory'
import {plateOf, refTo} from '@roadside/core/vehicleRef'
import {useEffect} from 'react'

import type {LocationProps} from '@/components/help/LocationCard'
import {useCallFrom, type CallCenter} from '@/hooks/help/useCallCenter'
import {useLocating} from '@/hooks/help/useLocating'
import {useValidMember} from '@/hooks/help/useValidMember'
import {useNow} from '@/hooks/useNow'
import type {ComposerResult} from '@/lib/device/types'
import {attemptFromForm, changeDraft, helpSms, settleDraft, useHelpDraft} from '@/stores/help/draft'
import {useConfig} from '@/stores/settings/config'
import type {SmsAttempt} from '@/stores/sms/smsFlow'
import {rememberVehicle, useUsualPlate, useVehicles} from '@/stores/vehicles/vehicles'

export interface HelpFormState {
  now: number
  details: HelpDetails
  message: HelpMessage
  /** What the app adds by itself, whether or not the driver has taken it off. */
  known: Required<Pick<Additions, 'member' | 'car'>> & {memberNumber: string | null}
  location: LocationProps
  territory: Territory
  center: CallCenter
  send: () => Promise<ComposerResult | 'repeat'>
  /** For a message that went from another phone. */
  keepAsSent: () => Promise<void>
  call: (number?: string) => Promise<void>
}

export function choosePlate(plate: string | null): void {
  changeDraft({vehicle: plate ? refTo(plate, useVehicles.getState()) : 'none'})
}

function usePlate({vehicle}: HelpDraft): string | null {
  const vehicles = useVehicles()
  const usualPlate = useUsualPlate()
  if (vehicle === 'usual') return usualPlate
  return vehicle === 'none' ? null : plateOf(vehicle, vehicles)
}

/** The draft, the position and the time, as the one message that is both shown and sent. */
export function useHelpForm(): HelpFormState {
  const {smsNumber} = useConfig().center
  const {retry, ...locating} = useLocating()
  const {fix} = locating
  const now = useNow(1000)
  const territory = territoryAt(fix, now)
  const center = useCallFrom(territory)

  const draft = draftHere(useHelpDraft(), fix, now)
  // On each tick, and so only while Help is in view: a hidden tab must not write over another's form.
  useEffect(() => settleDraft(fix), [fix, now])

  const plate = usePlate(draft)
  const member = useValidMember()
  const known = {
    member: member && `${member.number} ${member.tier.toUpperCase()}`,
    memberNumber: member?.number ?? null,
    car: useVehicles(
      (vehicles) => vehicles.find((one) => one.plate === plate)?.description ?? null
    ),
  }
  const {type, place, note, accident, towards, people, withMember, withCar} = draft
  const additions = {
    accident,
    towards,
    people,
    member: withMember ? known.member : null,
    car: withCar ? known.car : null,
  }
  const details = {type, fix, place, plate, note, additions}
  const message = writeHelpMessage(details, now)

  const attempt = (): SmsAttempt<HelpRequest> => attemptFromForm(details, message.text, smsNumber)

  return {
    now,
    details,
    message,
    known,
    location: {
      state: locationState(locating, now),
      fix,
      age: fix && staleAge(fix, now),
      onRetry: retry,
    },
    territory,
    center,
    send: () => helpSms.send(attempt()),
    keepAsSent: () => helpSms.answer(attempt(), true),
    async call(number) {
      if (await center.call(details, number)) await rememberVehicle(plate)
    },
  }
}
