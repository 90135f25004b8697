import type {Age, Fix, LocationAccess, LocationState} from '@roadside/core/help/fix'
import {formatPosition} from '@roadside/core/position'
import {memo, type ReactElement} from 'react'

import {Badge} from '@/components/ui/Badge'
import {Button, IconButton} from '@/components/ui/Button'
import {Card} from '@/components/ui/Card'
import type {Action} from '@/components/ui/Notice'
import {Inline, Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useHelpWords, useWhereabouts} from '@/hooks/help/useHelpWords'
import {useTranslate} from '@/hooks/useTranslate'
import {locator} from '@/lib/device/location'
import {SPACE} from '@/styles/metrics'
import type {Tone} from '@/styles/palette'

const FIXED_IN_SETTINGS: LocationAccess[] = ['blocked', 'servicesOff', 'approximate']

export interface LocationProps {
  state: LocationState
  fix: Fix | null
  /** Null while the fix is fresh. */
  age: Age | null
  onRetry: () => void
}

/** What lifts the obstacle, where the driver can. Otherwise all that helps is to search again. */
function useRemedy({state, onRetry}: LocationProps): Action | null {
  const t = useTranslate()
  const {openSettings} = locator
  const obstacle = FIXED_IN_SETTINGS.find((access) => access === state)
  if (obstacle && openSettings) {
    return {label: t('location.openSettings'), onPress: () => openSettings(obstacle)}
  }
  return state === 'denied' ? {label: t('location.allow'), onPress: onRetry} : null
}

export const LocationCard = memo(function LocationCard(props: LocationProps): ReactElement {
  const {state, fix, age, onRetry} = props
  const t = useTranslate()
  const words = useHelpWords()
  const whereabouts = useWhereabouts(fix)
  const remedy = useRemedy(props)
  const tone: Tone = state === 'good' ? 'good' : state === 'searching' ? 'note' : 'caution'
  const titles = [state !== 'stale' && t(`location.${state}`), age && words.age(age)]
  return (
    <Card
      stripe={tone}
      testID={`location-${state}`}
      style={{paddingVertical: SPACE.sm, gap: SPACE.xs}}
    >
      <Inline spread wrap style={{minHeight: 24, rowGap: 0}}>
        <Text variant="smallStrong" ink={tone === 'caution' ? tone : 'soft'} aria-live="polite">
          {titles.filter(Boolean).join('. ')}
        </Text>
        {fix && <Badge tone={tone} label={words.accuracy(fix)} />}
      </Inline>
      <Inline gap="none">
        {/* A search is as tall as the fix that ends it, which then moves no button. */}
        <Stack gap="none" fill style={tone !== 'caution' && {minHeight: 50}}>
          {fix && (
            <Text
              variant={state === 'good' ? 'figureLarge' : 'figure'}
              selectable
              testID="help-coordinates"
            >
              {formatPosition(fix)}
            </Text>
          )}
          {whereabouts && (
            <Text variant="small" testID="help-whereabouts">
              {whereabouts}
            </Text>
          )}
          {state !== 'good' && state !== 'weak' && (
            <Text variant="small" ink="soft">
              {t(`location.${state}Advice`)}
            </Text>
          )}
        </Stack>
        {tone === 'caution' && !remedy && (
          <IconButton
            icon="refresh"
            tone="brand"
            label={t('location.searchAgain')}
            onPress={onRetry}
            style={{marginRight: -SPACE.md}}
            testID="location-retry"
          />
        )}
      </Inline>
      {remedy && <Button {...remedy} look="outlined" compact />}
    </Card>
  )
})
