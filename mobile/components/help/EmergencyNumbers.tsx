import {EUROPEAN_EMERGENCY_NUMBER, SERBIAN_SERVICES} from '@roadside/core/help/emergency'
import type {Territory} from '@roadside/core/places/territory'
import {memo, type ReactElement} from 'react'

import {Chip} from '@/components/ui/Chip'
import {Field} from '@/components/ui/Field'
import {Grid} from '@/components/ui/Grid'
import {Stack} from '@/components/ui/Stack'
import {useTranslate} from '@/hooks/useTranslate'
import {dial} from '@/lib/device/dialer'

export const EmergencyNumbers = memo(function EmergencyNumbers({
  territory,
}: {
  territory: Territory
}): ReactElement {
  const t = useTranslate()
  const chip = (number: string, detail: string): ReactElement => (
    <Chip
      key={number}
      role="button"
      label={number}
      variant="figure"
      detail={detail}
      onPress={() => void dial(number)}
      style={{paddingHorizontal: 0}}
      testID={`emergency-${number}`}
    />
  )
  return (
    <Field label={t('help.emergency')}>
      <Stack gap="sm">
        {territory !== 'serbia' &&
          chip(
            EUROPEAN_EMERGENCY_NUMBER,
            t(territory === 'abroad' ? 'help.allServices' : 'help.allServicesAbroad')
          )}
        {territory !== 'abroad' && (
          <Grid cellWidth={88}>
            {SERBIAN_SERVICES.map(([service, number]) => chip(number, t(`help.${service}`)))}
          </Grid>
        )}
      </Stack>
    </Field>
  )
})
