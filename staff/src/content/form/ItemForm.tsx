import {Alert, Box, Button, Card} from '@mui/material'
import type {Fields} from '@roadside/core/content/changes'
import {isBlank} from '@roadside/core/content/fields/field'
import {useState, type ReactElement, type ReactNode} from 'react'
import {Form, useTranslate} from 'react-admin'
import {get, useFormState, useWatch, type FieldValues} from 'react-hook-form'
import {Link as RouterLink} from 'react-router-dom'

import {refusalsOf} from '../../lib/forms'
import {say} from '../../lib/language'
import {useUnsaved} from '../../lib/unsaved'
import {Row} from '../../ui/Page'
import {SubmitButton} from '../../ui/SchemaForm'
import {useCatalogue} from '../catalogue'
import {FieldInputs, hasPlace} from './FieldInputs'
import {PlaceInput} from './PlaceInput'
import {inventId, tidy} from './values'

const PUBLISH = {sr: 'Објави', en: 'Publish'}

function Inputs({isNew, startsEdited}: {isNew: boolean; startsEdited: boolean}): ReactElement {
  const {form, unasked, hides} = useCatalogue()
  const fields: Fields = useWatch({name: 'fields'})
  const {errors, dirtyFields, isSubmitting} = useFormState()
  useUnsaved((startsEdited || !!dirtyFields.fields) && !isSubmitting)

  function isAsked(name: string): boolean {
    if (unasked?.includes(name)) return false
    if (name === 'id') return isNew && form.id?.kind === 'choice'
    return !hides?.(name, fields) || !isBlank(fields[name]) || !!get(errors, `fields.${name}`)
  }

  const asked = Object.fromEntries(Object.entries(form).filter(([name]) => isAsked(name)))
  const columns = hasPlace(form) ? {lg: 'minmax(0, 5fr) minmax(0, 6fr)'} : {}
  return (
    <Card
      sx={{
        p: 2,
        display: 'grid',
        columnGap: 3,
        alignItems: 'start',
        gridTemplateColumns: {xs: 'minmax(0, 1fr)', ...columns},
      }}
    >
      {hasPlace(form) && (
        <PlaceInput source="fields" height={{xs: '20rem', lg: 'max(20rem, 100vh - 23rem)'}} />
      )}
      <FieldInputs source="fields" form={asked} />
    </Card>
  )
}

interface Props {
  /** A new item's have no `id`. */
  fields: Fields
  save(fields: Fields): Promise<void>
  /** Why the form starts with edits that are not saved. */
  notice?: ReactNode
}

/** Built from the catalogue's schema, and checked by it as an imported row is. */
export function ItemForm({fields, save, notice}: Props): ReactElement {
  const catalogue = useCatalogue()
  const translate = useTranslate()
  const [failure, setFailure] = useState<string>()
  // Fixed for this form, so that a repeat after a lost answer cannot publish twice.
  const [suffix] = useState(() => Math.random().toString(36).slice(2, 6))
  const [record] = useState({id: 'item', fields})

  function completed(values: FieldValues): Fields {
    const given = tidy(catalogue.form, values.fields)
    if (given.id || catalogue.form.id?.kind === 'choice') return given
    return {...given, id: inventId(catalogue, given, suffix)}
  }

  function validate(values: FieldValues): FieldValues {
    const refusals = refusalsOf(catalogue.stored, completed(values))
    return Object.keys(refusals).length > 0 ? {fields: refusals} : {}
  }

  async function submit(values: FieldValues): Promise<void> {
    setFailure(undefined)
    try {
      await save(completed(values))
    } catch (error) {
      setFailure((error as Error).message)
    }
  }

  return (
    <Form noValidate record={record} validate={validate} onSubmit={submit}>
      <Inputs isNew={!fields.id} startsEdited={!!notice} />
      <Box
        sx={{
          position: 'sticky',
          bottom: 0,
          zIndex: 2,
          py: 1.5,
          display: 'grid',
          gap: 1,
          bgcolor: 'background.default',
        }}
      >
        {notice}
        {failure && <Alert severity="error">{failure}</Alert>}
        <Row>
          <SubmitButton label={say(PUBLISH)} />
          <Button component={RouterLink} to={`/${catalogue.name}`}>
            {translate('ra.action.cancel')}
          </Button>
        </Row>
      </Box>
    </Form>
  )
}
