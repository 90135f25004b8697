import {type Fix, type LocationAccess, type LocationState} from '@roadside/core/help/fix'
import {formatPosition} from '@roadside/core/position'
import {memo, type ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Badge} from '@/components/ui/Badge'
import {Button} from '@/components/ui/Button'
import {Card} from '@/components/ui/Card'
import {Inline} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {locator} from '@/lib/device/location'
import {SPACE} from '@/styles/metrics'
import type {Tone} from '@/styles/palette'

const FIXED_IN_SETTINGS: LocationAccess[] = ['blocked', 'servicesOff', 'approximate']

function FixLocationButton({state, onRetry}: Pick<Props, 'state' | 'onRetry'>): ReactElement {
  const {t} = useTranslation()
  const {openSettings} = locator
  const obstacle = FIXED_IN_SETTINGS.find((access) => access === state)
  const action =
    obstacle && openSettings
      ? {label: t('location.openSettings'), onPress: () => openSettings(obstacle)}
      : {label: t(state === 'denied' ? 'location.allow' : 'location.searchAgain'), onPress: onRetry}
  return <Button {...action} look="outlined" compact />
}

interface Props {
  state: LocationState
  fix: Fix | null
  minutesOld: number
  onRetry: () => void
}

export const LocationCard = memo(function LocationCard({
  state,
  fix,
  minutesOld,
  onRetry,
}: Props): ReactElement {
  const {t} = useTranslation()
  const tone: Tone = state === 'good' ? 'good' : state === 'searching' ? 'note' : 'caution'
  return (
    <Card
      stripe={tone}
      testID={`location-${state}`}
      style={{paddingVertical: SPACE.md, gap: SPACE.xs}}
    >
      <Inline spread wrap style={{minHeight: 24}}>
        <Text variant="smallStrong" ink={tone === 'caution' ? tone : 'soft'} aria-live="polite">
          {t(`location.${state}`, {minutes: minutesOld})}
        </Text>
        {fix && (
          <Badge
            tone={tone}
            label={
              fix.accuracyM === null
                ? t('location.accuracyUnknown')
                : t('location.accuracy', {metres: fix.accuracyM})
            }
          />
        )}
      </Inline>
      {fix && (
        <Text variant="figureLarge" selectable testID="help-coordinates">
          {formatPosition(fix)}
        </Text>
      )}
      {state !== 'good' && (
        // As tall as the coordinates that replace it, so the first fix moves no button.
        <Text variant="small" ink="soft" style={{paddingVertical: 5}}>
          {t(`location.${state}Advice`)}
        </Text>
      )}
      {tone === 'caution' && <FixLocationButton state={state} onRetry={onRetry} />}
    </Card>
  )
})
