import {HELP_TYPES} from '@roadside/core/contract/helpRequests'
import {DEFAULT_HELP_TYPE} from '@roadside/core/help/message'
import {memo, type ReactElement} from 'react'
import {useController} from 'react-hook-form'

import {HELP_ICONS} from '@/components/help/helpIcons'
import {Chip} from '@/components/ui/Chip'
import {Grid} from '@/components/ui/Grid'
import {useTranslate} from '@/hooks/useTranslate'
import {BUTTON_HEIGHT} from '@/styles/metrics'

import type {HelpFieldProps} from './schema'

export const TypeChoice = memo(function TypeChoice({control}: HelpFieldProps): ReactElement {
  const t = useTranslate()
  const {value: chosen, onChange} = useController({control, name: 'type'}).field
  return (
    <Grid role="radiogroup" aria-label={t('help.type')}>
      {HELP_TYPES.map((type) => (
        <Chip
          key={type}
          label={t(`help.${type}`)}
          detail={t(`help.${type}Means`)}
          variant="strong"
          icon={HELP_ICONS[type]}
          chosen={type === (chosen ?? DEFAULT_HELP_TYPE)}
          onPress={() => onChange(type)}
          style={{minHeight: BUTTON_HEIGHT, justifyContent: 'flex-start', paddingRight: 0}}
          testID={`help-type-${type}`}
        />
      ))}
    </Grid>
  )
})
