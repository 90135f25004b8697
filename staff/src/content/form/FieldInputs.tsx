import {Box, Typography} from '@mui/material'
import type {FormField} from '@roadside/core/content/fields/input'
import type {Bilingual} from '@roadside/core/language'
import type {ReactElement} from 'react'
import {
  ArrayInput,
  BooleanInput,
  RadioButtonGroupInput,
  SelectInput,
  SimpleFormIterator,
  TextInput,
} from 'react-admin'

import {say} from '../../lib/language'
import {choiceLabel, fieldLabel} from '../labels'
import {PlaceInput} from './PlaceInput'

const SERBIAN = {sr: 'српски', en: 'Serbian'}
const ENGLISH = {sr: 'енглески', en: 'English'}

/** Dates are typed, and read as a file's are. A browser's own picker drops a half-filled one silently. */
const HINTS: Partial<Record<FormField['kind'], Bilingual>> = {
  instant: {sr: 'На пример 5. 3. 2027. 14:00', en: 'As in 5.3.2027 14:00, Belgrade time'},
  day: {sr: 'На пример 5. 3. 2027.', en: 'As in 5.3.2027'},
}

const COLUMNS = {
  display: 'grid',
  gridTemplateColumns: 'repeat(auto-fill, minmax(max(min(14rem, 100%), 40%), 1fr))',
  columnGap: 1.5,
  alignItems: 'start',
  width: '100%',
}
const WHOLE_ROW = {gridColumn: '1 / -1'}

interface Props {
  /** Empty for a list's entry, which is the value itself. */
  source: string
  label: string
  field: FormField
}

const within = (source: string, name: string): string => (source ? `${source}.${name}` : name)

function FieldInput({source, label, field}: Props): ReactElement {
  const common = {source, label, isRequired: field.required}
  switch (field.kind) {
    case 'bilingual': {
      const size = field.multiline && {
        multiline: true,
        minRows: field.maxLength > 2000 ? 8 : 2,
        maxRows: 24,
      }
      return (
        <Box sx={{...COLUMNS, ...WHOLE_ROW}}>
          <TextInput
            {...common}
            {...size}
            source={within(source, 'sr')}
            label={`${label}, ${say(SERBIAN)}`}
          />
          <TextInput {...size} source={within(source, 'en')} label={`${label}, ${say(ENGLISH)}`} />
        </Box>
      )
    }
    case 'choice': {
      const choices = field.choices.map((id) => ({id, name: choiceLabel(id)}))
      if (!field.required) return <SelectInput {...common} choices={choices} emptyText="–" />
      return <RadioButtonGroupInput {...common} choices={choices} sx={WHOLE_ROW} />
    }
    case 'yesOrNo':
      return <BooleanInput {...common} defaultValue={null} sx={{mt: 1}} />
    case 'list':
      return (
        <Box
          component="fieldset"
          sx={{
            ...WHOLE_ROW,
            border: 0,
            borderTop: 1,
            borderColor: 'divider',
            m: 0,
            mt: 1,
            p: 0,
            minWidth: 0,
          }}
        >
          <Typography component="legend" variant="h2" sx={{pr: 1}}>
            {label}
          </Typography>
          <ArrayInput source={source} label={false}>
            <SimpleFormIterator
              fullWidth
              disableClear
              sx={{'& .RaSimpleFormIterator-action': {visibility: 'visible !important'}}}
            >
              <FieldInput source="" label={label} field={field.entry} />
            </SimpleFormIterator>
          </ArrayInput>
        </Box>
      )
    case 'record':
      return (
        <>
          <FieldInputs source={source} form={field.fields} />
          {hasPlace(field.fields) && <PlaceInput source={source} height="18rem" />}
        </>
      )
    default: {
      const hint = HINTS[field.kind]
      const inputMode = field.kind === 'dinars' ? 'decimal' : field.kind === 'link' ? 'url' : 'text'
      return (
        <TextInput
          {...common}
          helperText={hint && say(hint)}
          autoComplete="off"
          slotProps={{htmlInput: {inputMode}}}
          sx={field.kind === 'link' ? WHOLE_ROW : undefined}
        />
      )
    }
  }
}

export const hasPlace = (form: Record<string, FormField>): boolean => form.lat?.kind === 'latitude'

/** An input for each of a record's fields, but for its place, which `PlaceInput` asks for. */
export function FieldInputs({
  source,
  form,
}: {
  source: string
  form: Record<string, FormField>
}): ReactElement {
  return (
    <Box sx={COLUMNS}>
      {Object.entries(form)
        .filter(([, {kind}]) => kind !== 'latitude' && kind !== 'longitude')
        .map(([name, field]) => (
          <FieldInput
            key={name}
            source={within(source, name)}
            label={fieldLabel(name)}
            field={field}
          />
        ))}
    </Box>
  )
}
