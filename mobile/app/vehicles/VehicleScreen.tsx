import {StackActions, useNavigation} from '@react-navigation/native'
import {NICKNAME_MAX_LENGTH} from '@roadside/core/contract/vehicles'
import {useState, type ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Button} from '@/components/ui/Button'
import {Confirm} from '@/components/ui/Confirm'
import {FormTextField} from '@/components/ui/FormTextField'
import {Screen} from '@/components/ui/Screen'
import {PlateFields} from '@/forms/vehicle/PlateFields'
import {useVehicleForm} from '@/forms/vehicle/useVehicleForm'
import {useDiscardGuard} from '@/hooks/useDiscardGuard'
import {removeVehicle, useVehicles} from '@/stores/vehicles/vehicles'

import {useParams} from '@/lib/navigation/navigate'

/** Edits the vehicle with that id, and adds one for any other, such as `new`. */
export function VehicleScreen(): ReactElement {
  const {t} = useTranslation()
  const navigation = useNavigation()
  const {id} = useParams<'Vehicle'>()
  const [vehicle] = useState(() => useVehicles.getState().find((saved) => saved.id === id))
  const [deleting, setDeleting] = useState(false)
  const leave = (): void => navigation.dispatch(StackActions.popTo('Vehicles'))
  const form = useVehicleForm(leave, vehicle)
  const discardQuestion = useDiscardGuard(form.formState.isDirty)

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
            void removeVehicle(vehicle.id).then(leave)
          }}
          onCancel={() => setDeleting(false)}
        />
      )}
      {discardQuestion}
    </Screen>
  )
}
