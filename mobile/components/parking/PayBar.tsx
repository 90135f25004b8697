import type {ParkingZone} from '@roadside/core/contract/parkingZones'
import type {ComponentProps, ReactElement} from 'react'

import {Button} from '@/components/ui/Button'
import {Inline, Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useParkingOffer} from '@/hooks/parking/useParkingOffer'
import {useTranslate} from '@/hooks/useTranslate'
import {zoneTitle} from '@/stores/parking/zones'
import {SPACE} from '@/styles/metrics'

import {DemoNumberNote} from './DemoNumberNote'

interface Props {
  zone: ParkingZone | null
  plate: string | null
  onPay: () => void
}

function Offer({zone, plate, onPay}: Props & {zone: ParkingZone}): ReactElement {
  const t = useTranslate()
  const {price, isPriceKnown, period, warning, extended} = useParkingOffer(zone, plate)
  return (
    <>
      {warning !== '' && (
        <Text role="alert" variant="small" ink="caution" testID="parking-warning">
          {warning}
        </Text>
      )}
      <Stack gap="none" testID="parking-offer">
        <Inline wrap spread gap="none" style={{columnGap: SPACE.lg}}>
          <Text variant={plate ? 'figure' : 'smallStrong'} ink={plate ? 'strong' : 'caution'}>
            {plate ?? t('parking.noPlate')}
          </Text>
          <Text variant={isPriceKnown ? 'figure' : 'smallStrong'}>{price}</Text>
        </Inline>
        <Inline wrap spread gap="none" style={{columnGap: SPACE.lg}}>
          <Text variant="small" ink="soft">
            {zoneTitle(zone)}
          </Text>
          <Text variant="smallStrong">{period}</Text>
        </Inline>
      </Stack>
      <DemoNumberNote />
      <PayButton label={t(extended ? 'parking.extend' : 'parking.pay')} onPress={onPay} />
    </>
  )
}

const PayButton = (props: ComponentProps<typeof Button>): ReactElement => (
  <Button {...props} icon="message-text-outline" testID="parking-pay" />
)

/** Plate, zone, price and end stand together above Pay, as soon as there is a zone. */
export function PayBar({zone, ...props}: Props): ReactElement {
  const t = useTranslate()
  if (zone) return <Offer zone={zone} {...props} />
  return <PayButton label={t('parking.pay')} onPress={props.onPay} />
}
