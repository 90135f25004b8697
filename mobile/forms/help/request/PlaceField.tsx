import {PLACE_MAX_LENGTH} from '@roadside/core/contract/helpRequests'
import {memo, useState, type ReactElement} from 'react'
import {useController} from 'react-hook-form'

import {Unsendable} from '@/components/sms/Unsendable'
import {Stack} from '@/components/ui/Stack'
import {TextField} from '@/components/ui/TextField'
import {useTranslate} from '@/hooks/useTranslate'

import type {HelpFieldProps} from './schema'

export const PlaceField = memo(function PlaceField({
  control,
  needed,
}: HelpFieldProps & {
  needed: boolean
}): ReactElement | null {
  const t = useTranslate()
  const {value: place, onChange} = useController({control, name: 'place'}).field
  const [typing, setTyping] = useState(false)
  // A fix that arrives late takes neither the field from under the driver's thumb nor their words.
  if (!needed && !typing && !place) return null
  return (
    <Stack gap="xs">
      <TextField
        label={t('help.place')}
        placeholder={t('help.placeExample')}
        value={place}
        onChangeText={onChange}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
        maxLength={PLACE_MAX_LENGTH}
        autoCorrect={false}
        returnKeyType="done"
        testID="help-manual-location"
      />
      <Unsendable text={place} />
    </Stack>
  )
})
