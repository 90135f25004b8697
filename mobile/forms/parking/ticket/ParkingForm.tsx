import type {ParkingZone} from '@roadside/core/contract/parkingZones'
import type {ParkingSession} from '@roadside/core/parkingRecords'
import {memo, useEffect, useRef, type ReactElement} from 'react'
import {Controller} from 'react-hook-form'
import {Keyboard, useWindowDimensions, type ScrollView} from 'react-native'

import {HistoryRow} from '@/components/parking/HistoryRow'
import {ParkingQuestions} from '@/components/parking/ParkingQuestions'
import {PayBar} from '@/components/parking/PayBar'
import {SessionCard} from '@/components/parking/SessionCard'
import {ZoneFacts} from '@/components/parking/ZoneFacts'
import {useIsPastFirstFrame} from '@/components/ui/Afterwards'
import {Screen} from '@/components/ui/Screen'
import {StaleBanner} from '@/components/ui/StaleBanner'
import {PlatePicker, type PlatePickerHandle} from '@/forms/vehicles/PlatePicker'
import {useParkingPayment} from '@/hooks/parking/useParkingPayment'
import type {ResourceState} from '@/hooks/useResource'
import {useParkingSessions} from '@/stores/parking/sessions'
import {useTextScale} from '@/styles/typography'

import {TownChoice} from './TownChoice'
import {useParkingForm, type ParkingFormState} from './useParkingForm'
import {ZoneChoice} from './ZoneChoice'

// On a shorter screen, or with larger text, the pay bar and a keyboard would leave no room to type.
const HEIGHT_TO_PIN = 700

interface Props {
  catalogue: ResourceState<ParkingZone[]>
  /** Those running. Extending one sends its SMS as the form does. */
  sessions: ParkingSession[]
}

export function ParkingForm(props: Props): ReactElement {
  return <ParkingFields {...props} form={useParkingForm(props.catalogue.data)} />
}

// Apart from the form's hook, which redraws its component at once after mounting it.
const ParkingFields = memo(function ParkingFields({
  catalogue,
  sessions,
  form,
}: Props & {form: ParkingFormState}): ReactElement {
  const payment = useParkingPayment(() => form.reset())
  const {closeUnsent} = payment
  const hasHistory = useParkingSessions((history) => history.length > 0)
  const page = useRef<ScrollView>(null)
  const picker = useRef<PlatePickerHandle>(null)
  const pinsPayBar = useWindowDimensions().height / useTextScale() >= HEIGHT_TO_PIN
  // A running ticket fills most of the screen, and need not wait for the form below it.
  const showsChoices = useIsPastFirstFrame() || sessions.length === 0

  // A message to send by hand is for the zone and car that were chosen when it failed.
  useEffect(() => closeUnsent(), [closeUnsent, form.zone?.id, form.plate])

  // The question and the new session appear at the top.
  const send = async (zone: ParkingZone, plate: string): Promise<void> => {
    Keyboard.dismiss()
    const result = await payment.send(zone, plate)
    if (result === 'repeat' || result === 'cancelled') return
    page.current?.scrollTo({y: 0, animated: false})
  }
  const pay = (): void => {
    picker.current?.commit()
    const {zone, plate} = form
    void form.handleSubmit(() => {
      if (zone && plate) void send(zone, plate)
    })()
  }

  const payBar = form.isBegun && <PayBar zone={form.zone} plate={form.plate} onPay={pay} />
  const choices =
    form.fromSign || form.townZones.length > 0 ? (
      <>
        {!form.fromSign && <StaleBanner resource={catalogue} />}
        <ZoneChoice form={form} />
        <Controller
          control={form.control}
          name="plate"
          render={({field, fieldState: {error}}) => (
            <PlatePicker
              ref={picker}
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
    )

  return (
    <Screen scrollRef={page} footer={pinsPayBar && payBar}>
      <ParkingQuestions payment={payment} />
      {sessions.map((session) => (
        <SessionCard
          key={session.id}
          session={session}
          onExtend={(zone, plate) => void send(zone, plate)}
        />
      ))}
      {showsChoices && (
        <>
          {choices}
          {!pinsPayBar && payBar}
          {hasHistory && <HistoryRow />}
        </>
      )}
    </Screen>
  )
})
