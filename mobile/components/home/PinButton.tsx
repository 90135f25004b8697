import type {ReactElement} from 'react'

import {IconButton} from '@/components/ui/Button'
import {useTranslate} from '@/hooks/useTranslate'
import {setPinned, useIsPinned, type Pin} from '@/stores/home/pins'

interface Props extends Pin {
  /** What a screen reader calls the crossing or camera. */
  name: string
}

/** Pins a crossing or a camera to Home, or takes it off. It must not stand inside a control. */
export function PinButton({name, ...pin}: Props): ReactElement {
  const t = useTranslate()
  const isPinned = useIsPinned(pin)
  return (
    <IconButton
      icon={isPinned ? 'pin' : 'pin-outline'}
      tone={isPinned ? 'brand' : 'neutral'}
      label={t(isPinned ? 'home.unpin' : 'home.pin', {name})}
      onPress={() => void setPinned(pin, !isPinned)}
      testID={`pin-${pin.kind}-${pin.id}`}
    />
  )
}
