import type {ReactElement} from 'react'
import {useController} from 'react-hook-form'

import {ZoneChip} from '@/components/parking/ZoneChip'
import {Checkbox} from '@/components/ui/Checkbox'
import {Field} from '@/components/ui/Field'
import {Grid} from '@/components/ui/Grid'
import {Row, RowList} from '@/components/ui/Row'
import {Stack} from '@/components/ui/Stack'
import {FormTextField} from '@/forms/FormTextField'
import {useTranslate} from '@/hooks/useTranslate'

import type {ParkingFormState} from './useParkingForm'

interface Props {
  form: ParkingFormState
}

function ListedZones({form}: Props): ReactElement {
  const t = useTranslate()
  const zoneId = useController({control: form.control, name: 'zoneId'}).field
  return (
    <Field label={t('parking.zone')}>
      <Grid role="radiogroup" aria-label={t('parking.zone')}>
        {form.townZones.map((zone) => (
          <ZoneChip
            key={zone.id}
            zone={zone}
            chosen={zone.id === zoneId.value}
            onPress={() => zoneId.onChange(zone.id)}
          />
        ))}
      </Grid>
    </Field>
  )
}

function SignFields({form}: Props): ReactElement {
  const t = useTranslate()
  const dayTicket = useController({control: form.control, name: 'dayTicket'}).field
  return (
    <Stack gap="none">
      <FormTextField
        control={form.control}
        name="number"
        label={t('parking.signNumber')}
        inputMode="numeric"
        autoComplete="off"
        maxLength={20}
        testID="parking-sign-number"
      />
      {!form.zone?.city && (
        <Checkbox
          label={t('parking.signIsDayTicket')}
          checked={dayTicket.value}
          onChange={dayTicket.onChange}
          testID="parking-sign-day"
        />
      )}
    </Stack>
  )
}

/** The chosen town, and its zones or the number on the sign. */
export function ZoneChoice({form}: Props): ReactElement {
  const t = useTranslate()
  return (
    <>
      <RowList>
        <Row
          icon="parking"
          tone="note"
          title={form.townZones[0]?.city ?? t('parking.otherTown')}
          caption={t('parking.changeTown')}
          onPress={() => form.chooseTown(null)}
          testID="parking-town"
        />
      </RowList>
      {form.fromSign ? <SignFields form={form} /> : <ListedZones form={form} />}
    </>
  )
}
