import type {ReactElement, ReactNode, Ref} from 'react'

import {AccidentChecklist} from '@/components/help/AccidentChecklist'
import {MessagePreview} from '@/components/help/MessagePreview'
import {Afterwards} from '@/components/ui/Afterwards'
import {Stack} from '@/components/ui/Stack'
import {PlatePicker, type PlatePickerHandle} from '@/forms/vehicles/PlatePicker'
import {useConfig} from '@/stores/settings/config'

import {AccidentChip, DirectionChoice, KnownFacts, PeopleChoice} from './additionFields'
import {NoteField} from './NoteField'
import {PlaceField} from './PlaceField'
import {TypeChoice} from './TypeChoice'
import {useDraftForm} from './useDraftForm'
import {choosePlate, type HelpFormState} from './useHelpForm'

interface Props {
  help: HelpFormState
  picker: Ref<PlatePickerHandle>
  onAccident: () => void
  /** Told how far down the page the accident's checklist starts. */
  onChecklistAt: (top: number) => void
  /** Stands below the last field. */
  children: ReactNode
}

/** It redraws on every key and every second, so its parts are memoised and get steady props. */
export function HelpFields({
  help,
  picker,
  onAccident,
  onChecklistAt,
  children,
}: Props): ReactElement {
  const {smsNumber} = useConfig().center
  const {details, message, known, location} = help
  const form = useDraftForm()
  const {control} = form
  // A search usually ends in a moment, and must not move the types under the thumb.
  const isObstructed = location.state !== 'searching' && location.state !== 'good'
  const types = <TypeChoice key="types" control={control} />
  const place = <PlaceField key="place" control={control} needed={location.state !== 'good'} />

  return (
    <>
      {isObstructed ? [place, types] : [types, place]}
      <AccidentChip control={control} onOpen={onAccident} />
      {details.additions?.accident && (
        <Stack onLayout={({nativeEvent}) => onChecklistAt(nativeEvent.layout.y)}>
          <AccidentChecklist plate={details.plate} />
        </Stack>
      )}
      <Afterwards>
        <PlatePicker ref={picker} plate={details.plate} onChange={choosePlate} lenient />
        <NoteField form={form} room={message.noteRoom} />
        <DirectionChoice control={control} fix={details.fix} />
        <PeopleChoice control={control} />
        <MessagePreview number={smsNumber} message={message}>
          <KnownFacts control={control} member={known.member} car={known.car} />
        </MessagePreview>
        {children}
      </Afterwards>
    </>
  )
}
