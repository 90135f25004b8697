import {
  DESCRIPTION_MAX_LENGTH,
  NICKNAME_MAX_LENGTH,
  type Vehicle,
} from '@roadside/core/contract/vehicles'
import {useState, type ReactElement} from 'react'
import {useWatch} from 'react-hook-form'

import {Unsendable} from '@/components/sms/Unsendable'
import {Button} from '@/components/ui/Button'
import {Confirm} from '@/components/ui/Confirm'
import {Screen} from '@/components/ui/Screen'
import {DiscardGuard} from '@/forms/DiscardGuard'
import {FormTextField} from '@/forms/FormTextField'
import {useTranslate} from '@/hooks/useTranslate'
import {removeVehicle} from '@/stores/vehicles/vehicles'

import {PlateFields} from './PlateFields'
import {useVehicleForm} from './useVehicleForm'

interface Props {
  /** Undefined for a new one. */
  vehicle: Vehicle | undefined
  onDone: () => void
}

export function VehicleForm({vehicle, onDone}: Props): ReactElement {
  const t = useTranslate()
  const [deleting, setDeleting] = useState(false)
  const form = useVehicleForm(onDone, vehicle)
  const description = useWatch({control: form.control, name: 'description'})

  return (
    <Screen
      title={t(vehicle ? 'vehicles.edit' : 'vehicles.add')}
      footer={
        <Button
          label={t('common.save')}
          busy={form.formState.isSubmitting}
          onPress={form.submit}
          testID="vehicle-save"
        />
      }
    >
      <PlateFields form={form} autoFocus={!vehicle} />
      <FormTextField
        control={form.control}
        name="nickname"
        label={t('vehicles.nickname')}
        maxLength={NICKNAME_MAX_LENGTH}
        onSubmitEditing={form.submit}
        testID="vehicle-nickname"
      />
      <FormTextField
        control={form.control}
        name="description"
        label={t('vehicles.description')}
        placeholder={t('vehicles.descriptionExample')}
        hint={t('vehicles.descriptionHint')}
        maxLength={DESCRIPTION_MAX_LENGTH}
        onSubmitEditing={form.submit}
        testID="vehicle-description"
      />
      <Unsendable text={description ?? ''} />
      {vehicle && (
        <Button
          label={t('common.delete')}
          icon="trash-can-outline"
          look="plain"
          tone="danger"
          onPress={() => setDeleting(true)}
          testID="vehicle-delete"
        />
      )}
      {vehicle && deleting && (
        <Confirm
          title={t('vehicles.deleteTitle', {plate: vehicle.plate})}
          text={t('vehicles.deleteText')}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            setDeleting(false)
            void removeVehicle(vehicle.id).then(onDone)
          }}
          onCancel={() => setDeleting(false)}
        />
      )}
      <DiscardGuard hasChanges={form.formState.isDirty} />
    </Screen>
  )
}
