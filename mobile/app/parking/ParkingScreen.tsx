import type {ParkingZone} from '@roadside/core/contract/parkingZones'
import {useRef, useState, type ComponentProps, type ReactElement} from 'react'
import {useTranslation} from 'react-i18next'
import {Keyboard, useWindowDimensions, type ScrollView} from 'react-native'

import {ParkingQuestion} from '@/components/parking/ParkingQuestion'
import {PayBar} from '@/components/parking/PayBar'
import {SessionCard} from '@/components/parking/SessionCard'
import {ZoneFacts} from '@/components/parking/ZoneFacts'
import {SendByHand} from '@/components/sms/SendByHand'
import {Screen} from '@/components/ui/Screen'
import {StaleBanner} from '@/components/ui/StaleBanner'
import {PlatePicker} from '@/components/vehicles/PlatePicker'
import {TownChoice} from '@/forms/parking/TownChoice'
import {useParkingForm} from '@/forms/parking/useParkingForm'
import {ZoneChoice} from '@/forms/parking/ZoneChoice'
import {useResource} from '@/hooks/useResource'
import {useRunningParking} from '@/hooks/parking/useRunningParking'
import {PARKING_ZONES} from '@/lib/api/resources'
import {parkingSms, textOperator} from '@/stores/parking/sessions'
import {useTextScale} from '@/styles/typography'

// On a shorter screen, or with larger text, the pay bar and a keyboard would leave no room to type.
const HEIGHT_TO_PIN = 700

export function ParkingScreen(): ReactElement {
  const {t} = useTranslation()
  const catalogue = useResource(PARKING_ZONES)
  const zones = catalogue.data ?? []
  const form = useParkingForm(zones)
  const sessions = useRunningParking()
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
    if (result === 'sent') form.clear()
  }
  const pay = (): void => {
    if (form.zone && form.plate) return void send(form.zone, form.plate)
    form.change({showFaults: true})
  }

  const payBar = (form.zone !== null || form.number !== '') && (
    <PayBar zone={form.zone} plate={form.plate} onPay={pay} />
  )

  return (
    <Screen scrollRef={page} footer={pinsPayBar && payBar}>
      {unanswered.map((attempt) => (
        <ParkingQuestion
          key={attempt.subject}
          attempt={attempt}
          onAnswered={(wasSent) => {
            const {number, text} = attempt
            setByHand(wasSent ? null : {reason: 'notOpened', number, text})
            if (wasSent) form.clear()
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
          <PlatePicker
            plate={form.plate}
            onChange={(plate) => form.change({plate})}
            error={form.showFaults && !form.plate ? t('parking.choosePlate') : undefined}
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
