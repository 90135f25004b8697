import {SIGN_NUMBER_NEEDED} from '@roadside/core/parkingZones'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Checkbox} from '@/components/ui/Checkbox'
import {Chip} from '@/components/ui/Chip'
import {Field} from '@/components/ui/Field'
import {Grid} from '@/components/ui/Grid'
import {Row, RowList} from '@/components/ui/Row'
import {Stack} from '@/components/ui/Stack'
import {TextField} from '@/components/ui/TextField'

import type {ParkingForm} from './useParkingForm'

interface Props {
  form: ParkingForm
}

function ListedZones({form}: Props): ReactElement {
  const {t} = useTranslation()
  return (
    <Field label={t('parking.zone')}>
      <Grid role="radiogroup" aria-label={t('parking.zone')}>
        {form.townZones.map(({id, zoneName, shortNumber}) => (
          <Chip
            key={id}
            label={zoneName}
            detail={shortNumber}
            detailVariant="figureSmall"
            chosen={id === form.zoneId}
            onPress={() => form.change({zoneId: id})}
            style={{flexGrow: 1}}
            testID={`parking-zone-${shortNumber}`}
          />
        ))}
      </Grid>
    </Field>
  )
}

function SignFields({form}: Props): ReactElement {
  const {t} = useTranslation()
  return (
    <Stack gap="none">
      <TextField
        label={t('parking.signNumber')}
        error={form.showFaults && !form.zone ? SIGN_NUMBER_NEEDED : undefined}
        value={form.number}
        onChangeText={(number) => form.change({number})}
        inputMode="numeric"
        autoComplete="off"
        maxLength={20}
        testID="parking-sign-number"
      />
      {!form.zone?.city && (
        <Checkbox
          label={t('parking.signIsDayTicket')}
          checked={form.dayTicket}
          onChange={(dayTicket) => form.change({dayTicket})}
          testID="parking-sign-day"
        />
      )}
    </Stack>
  )
}

/** The chosen town, and its zones or the number on the sign. */
export function ZoneChoice({form}: Props): ReactElement {
  const {t} = useTranslation()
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
