import {HELP_TYPES} from '@roadside/core/contract/helpRequests'
import {memo, type ReactElement} from 'react'
import {useController} from 'react-hook-form'
import {useTranslation} from 'react-i18next'

import {HELP_ICONS} from '@/components/help/helpIcons'
import {Chip} from '@/components/ui/Chip'
import {Grid} from '@/components/ui/Grid'
import {BUTTON_HEIGHT} from '@/styles/metrics'

import type {HelpFieldProps} from './schema'

export const TypeChoice = memo(function TypeChoice({control}: HelpFieldProps): ReactElement {
  const {t} = useTranslation()
  const {value: chosen, onChange} = useController({control, name: 'type'}).field
  return (
    <Grid role="radiogroup" aria-label={t('help.type')}>
      {HELP_TYPES.map((type) => (
        <Chip
          key={type}
          label={t(`help.${type}`)}
          variant="strong"
          icon={HELP_ICONS[type]}
          chosen={type === chosen}
          onPress={() => onChange(type)}
          style={{minHeight: BUTTON_HEIGHT, justifyContent: 'flex-start', paddingRight: 0}}
          testID={`help-type-${type}`}
        />
      ))}
    </Grid>
  )
})
