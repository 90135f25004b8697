import type {ParkingZone} from '@roadside/core/contract/parkingZones'
import type {ParkingSession} from '@roadside/core/parking'
import {useRef, useState, type ComponentProps, type ReactElement} from 'react'
import {Controller} from 'react-hook-form'
import {Keyboard, useWindowDimensions, type ScrollView} from 'react-native'

import {ParkingQuestion} from '@/components/parking/ParkingQuestion'
import {PayBar} from '@/components/parking/PayBar'
import {SessionCard} from '@/components/parking/SessionCard'
import {ZoneFacts} from '@/components/parking/ZoneFacts'
import {SendByHand} from '@/components/sms/SendByHand'
import {Screen} from '@/components/ui/Screen'
import {StaleBanner} from '@/components/ui/StaleBanner'
import {PlatePicker} from '@/forms/vehicles/PlatePicker'
import type {ResourceState} from '@/hooks/useResource'
import {parkingSms, textOperator} from '@/stores/parking/sessions'
import {useTextScale} from '@/styles/typography'

import {TownChoice} from './TownChoice'
import {useParkingForm} from './useParkingForm'
import {ZoneChoice} from './ZoneChoice'

// On a shorter screen, or with larger text, the pay bar and a keyboard would leave no room to type.
const HEIGHT_TO_PIN = 700

interface Props {
  catalogue: ResourceState<ParkingZone[]>
  /** Those running. Extending one sends its SMS as the form does. */
  sessions: ParkingSession[]
}

export function ParkingForm({catalogue, sessions}: Props): ReactElement {
  const zones = catalogue.data ?? []
  const form = useParkingForm(zones)
  const unanswered = parkingSms.useUnanswered()
  const [byHand, setByHand] = useState<ComponentProps<typeof SendByHand> | null>(null)
  const page = useRef<ScrollView>(null)
  const pinsPayBar = useWindowDimensions().height / useTextScale() >= HEIGHT_TO_PIN

  // The question and the new session appear at the top.
  const send = async (zone: ParkingZone, plate: string): Promise<void> => {
    Keyboard.dismiss()
    const result = await textOperator(zone, plate)
    if (result === 'repeat' || result === 'cancelled') return
    page.current?.scrollTo({y: 0, animated: false})
    const message = {number: zone.shortNumber, text: plate}
    setByHand(result === 'unavailable' ? {reason: 'cannotText', ...message} : null)
    if (result === 'sent') form.reset()
  }
  const pay = (): void => {
    const {zone, plate} = form
    void form.handleSubmit(() => {
      if (zone && plate) void send(zone, plate)
    })()
  }

  const payBar = form.isBegun && <PayBar zone={form.zone} plate={form.plate} onPay={pay} />

  return (
    <Screen scrollRef={page} footer={pinsPayBar && payBar}>
      {unanswered.map((attempt) => (
        <ParkingQuestion
          key={attempt.kept.id}
          attempt={attempt}
          onAnswered={(wasSent) => {
            const {number, text} = attempt
            setByHand(wasSent ? null : {reason: 'notOpened', number, text})
            if (wasSent) form.reset()
          }}
        />
      ))}
      {byHand && <SendByHand {...byHand} />}
      {sessions.map((session) => (
        <SessionCard
          key={session.id}
          session={session}
          zones={zones}
          onExtend={(zone, plate) => void send(zone, plate)}
        />
      ))}
      {form.fromSign || form.townZones.length > 0 ? (
        <>
          {!form.fromSign && <StaleBanner resource={catalogue} />}
          <ZoneChoice form={form} />
          <Controller
            control={form.control}
            name="plate"
            render={({field, fieldState: {error}}) => (
              <PlatePicker
                plate={form.plate}
                onChange={field.onChange}
                error={form.plate ? undefined : error?.message}
              />
            )}
          />
          {form.zone && <ZoneFacts zone={form.zone} />}
        </>
      ) : (
        <TownChoice catalogue={catalogue} onChoose={form.chooseTown} />
      )}
      {!pinsPayBar && payBar}
    </Screen>
  )
}
