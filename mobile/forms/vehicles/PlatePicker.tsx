import {useFocusEffect} from '@react-navigation/native'
import type {VehicleInput} from '@roadside/core/contract/vehicles'
import {normaliseAnyPlate, normalisePlate, plateRefusal} from '@roadside/core/plate'
import {
  memo,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react'
import {useWatch} from 'react-hook-form'

import {Button, IconButton} from '@/components/ui/Button'
import {Card} from '@/components/ui/Card'
import {Chip} from '@/components/ui/Chip'
import {Field} from '@/components/ui/Field'
import {Grid} from '@/components/ui/Grid'
import {Inline} from '@/components/ui/Stack'
import {useTranslate} from '@/hooks/useTranslate'
import {useUser} from '@/stores/account/session'
import {saveVehicle, useVehicles} from '@/stores/vehicles/vehicles'
import {CORNER} from '@/styles/metrics'
import {themedStyles} from '@/styles/theme'

import {PlateFields} from './vehicle/PlateFields'
import {vehicleFormSchema} from './vehicle/schema'
import {useVehicleForm} from './vehicle/useVehicleForm'

export interface PlatePickerHandle {
  /** Call it when the plate is used: one that was only typed is saved, or else shows why it cannot be. */
  commit: () => void
}

interface Props {
  ref?: Ref<PlatePickerHandle>
  plate: string | null
  /** Null when the driver taps the chosen plate again, or has typed only part of a new one. */
  onChange: (plate: string | null) => void
  /** Accepts a foreign plate without the "foreign" tick, since in Help any plate beats none. */
  lenient?: boolean
  error?: string
}

interface NewPlateProps extends Props {
  onDone: (plate: string | null) => void
}

function saveIfValid(input: VehicleInput): void {
  const {data: vehicle} = vehicleFormSchema.safeParse(input)
  if (vehicle) void saveVehicle(vehicle)
}

/** What is typed counts at once: a driver in a hurry presses the screen's own button, not Save. */
function NewPlate({ref, plate, onChange, lenient = false, onDone}: NewPlateProps): ReactElement {
  const t = useTranslate()
  const form = useVehicleForm(onDone)
  const [before] = useState(plate)
  const [text, foreign = false] = useWatch({control: form.control, name: ['plate', 'foreign']})
  const typed = lenient && !foreign ? normaliseAnyPlate(text) : normalisePlate(text, foreign)
  const usable = plateRefusal(typed, foreign || lenient) ? null : typed
  const meant = typed === '' ? before : usable
  useEffect(() => {
    if (meant !== plate) onChange(meant)
  }, [meant, plate, onChange])
  useImperativeHandle(ref, () => ({
    commit() {
      saveIfValid(form.getValues())
      const isSaved = useVehicles.getState().some((saved) => saved.plate === typed)
      if (isSaved || typed === '') onDone(typed || before)
      else void form.trigger('plate', {shouldFocus: !lenient})
    },
  }))
  return (
    <Card>
      <PlateFields form={form} autoFocus sentAs={lenient ? usable : null} />
      <Grid cellWidth={100}>
        <Button label={t('common.cancel')} look="outlined" compact onPress={() => onDone(before)} />
        <Button label={t('common.save')} compact onPress={form.submit} testID="vehicle-save" />
      </Grid>
    </Card>
  )
}

/** Keeps a form on its vehicle when that is corrected or deleted on another screen. */
function useFollowVehicle({plate, onChange}: Props): void {
  const vehicles = useVehicles()
  const userId = useUser((user) => user?.id)
  const last = useRef<{id: string; plate: string; userId?: string} | undefined>(undefined)
  useEffect(() => {
    const was = last.current
    const chosen = vehicles.find((vehicle) => vehicle.plate === plate)
    last.current = chosen && {id: chosen.id, plate: chosen.plate, userId}
    // A session that expires hides the vehicles, and has deleted none.
    if (chosen || was?.plate !== plate || was.userId !== userId) return
    onChange(vehicles.find(({id}) => id === was.id)?.plate ?? null)
  }, [vehicles, userId, plate, onChange])
}

/** Chooses one of the saved plates, or adds one in place. */
export const PlatePicker = memo(function PlatePicker({
  ref,
  plate,
  onChange,
  lenient,
  error,
}: Props): ReactElement {
  const t = useTranslate()
  const styles = useStyles()
  const [adding, setAdding] = useState(false)
  useFocusEffect(useCallback(() => () => setAdding(false), []))
  useFollowVehicle({plate, onChange})
  const newPlate = useRef<PlatePickerHandle>(null)
  useImperativeHandle(ref, () => ({
    commit() {
      if (newPlate.current) newPlate.current.commit()
      // The field has closed since, for a sign-in, another tab or a restart. Unless the picker is
      // lenient, only the tick can have let a foreign plate through.
      else if (plate) saveIfValid({plate, foreign: !lenient && plateRefusal(plate, false) !== null})
    },
  }))
  const vehicles = useVehicles()
  // A plate from an old request or policy stays visible even when its vehicle is gone.
  const isSaved = !plate || vehicles.some((vehicle) => vehicle.plate === plate)
  const choices = isSaved || adding ? vehicles : [...vehicles, {plate, nickname: null}]
  const add = {label: t('vehicles.add'), onPress: () => setAdding(true), testID: 'plate-add'}
  const choose = (chosen: string | null): void => {
    setAdding(false)
    onChange(chosen)
  }
  return (
    <Field label={t('vehicles.one')} error={adding ? undefined : error}>
      <Inline wrap>
        {choices.map((choice) => (
          <Chip
            key={choice.plate}
            role="checkbox"
            label={choice.plate}
            detail={choice.nickname ?? undefined}
            variant="figure"
            chosen={choice.plate === plate}
            onPress={() => choose(choice.plate === plate ? null : choice.plate)}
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
      {adding && (
        <NewPlate
          ref={newPlate}
          plate={plate}
          onChange={onChange}
          lenient={lenient}
          onDone={choose}
        />
      )}
    </Field>
  )
})

const useStyles = themedStyles((palette) => ({
  plus: {
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
}))
