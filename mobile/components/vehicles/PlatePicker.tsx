import {useState, type ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Button, IconButton} from '@/components/ui/Button'
import {Card} from '@/components/ui/Card'
import {Chip} from '@/components/ui/Chip'
import {Field} from '@/components/ui/Field'
import {Grid} from '@/components/ui/Grid'
import {Inline} from '@/components/ui/Stack'
import {PlateFields} from '@/forms/vehicle/PlateFields'
import {useVehicleForm} from '@/forms/vehicle/useVehicleForm'
import {useVehicles} from '@/stores/vehicles'
import {CORNER} from '@/styles/metrics'
import {themedStyles} from '@/styles/theme'

function NewPlate({onDone}: {onDone: (plate?: string) => void}): ReactElement {
  const {t} = useTranslation()
  const form = useVehicleForm(onDone)
  return (
    <Card>
      <PlateFields form={form} autoFocus />
      <Grid cellWidth={100}>
        <Button label={t('common.cancel')} look="outlined" compact onPress={() => onDone()} />
        <Button label={t('common.save')} compact onPress={form.submit} testID="vehicle-save" />
      </Grid>
    </Card>
  )
}

interface Props {
  plate: string | null
  /** Null when the driver taps the chosen plate again. */
  onChange: (plate: string | null) => void
  error?: string
}

/** Chooses one of the saved plates, or adds one in place. */
export function PlatePicker({plate, onChange, error}: Props): ReactElement {
  const {t} = useTranslation()
  const styles = useStyles()
  const [adding, setAdding] = useState(false)
  const vehicles = useVehicles()
  // A plate from an old request or policy stays visible even when its vehicle is gone.
  const isSaved = !plate || vehicles.some((vehicle) => vehicle.plate === plate)
  const choices = isSaved ? vehicles : [...vehicles, {plate, nickname: null}]
  const add = {label: t('vehicles.add'), onPress: () => setAdding(true), testID: 'plate-add'}
  const finishAdding = (added?: string): void => {
    setAdding(false)
    if (added) onChange(added)
  }
  return (
    <Field label={t('vehicles.one')} error={error}>
      <Inline wrap>
        {choices.map((choice) => (
          <Chip
            key={choice.plate}
            role="checkbox"
            label={choice.plate}
            detail={choice.nickname ?? undefined}
            variant="figure"
            chosen={choice.plate === plate}
            onPress={() => onChange(choice.plate === plate ? null : choice.plate)}
            testID={`plate-${choice.plate}`}
          />
        ))}
        {!adding &&
          (choices.length > 0 ? (
            <IconButton {...add} icon="plus" style={styles.plus} />
          ) : (
            <Chip {...add} role="button" icon="plus" />
          ))}
      </Inline>
      {adding && <NewPlate onDone={finishAdding} />}
    </Field>
  )
}

const useStyles = themedStyles((palette) => ({
  plus: {
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
}))
