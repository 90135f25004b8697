import {memo, type ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Chip} from '@/components/ui/Chip'
import {Field} from '@/components/ui/Field'
import {Grid} from '@/components/ui/Grid'
import {dial} from '@/lib/device/dialer'

const SERVICES = [
  ['police', '192'],
  ['fire', '193'],
  ['ambulance', '194'],
] as const

export const EmergencyNumbers = memo(function EmergencyNumbers(): ReactElement {
  const {t} = useTranslation()
  return (
    <Field label={t('help.emergency')}>
      <Grid cellWidth={88}>
        {SERVICES.map(([service, number]) => (
          <Chip
            key={number}
            role="button"
            label={number}
            variant="figure"
            detail={t(`help.${service}`)}
            onPress={() => void dial(number)}
            style={{paddingHorizontal: 0}}
            testID={`emergency-${number}`}
          />
        ))}
      </Grid>
    </Field>
  )
})
