import {NOTE_MAX_LENGTH} from '@roadside/core/contract/helpRequests'
import {memo, type ReactElement} from 'react'
import {useController, type UseFormReturn} from 'react-hook-form'

import {Unsendable} from '@/components/sms/Unsendable'
import {Chip} from '@/components/ui/Chip'
import {Inline, Stack} from '@/components/ui/Stack'
import {TextField} from '@/components/ui/TextField'
import {useTranslate} from '@/hooks/useTranslate'
import {SPACE} from '@/styles/metrics'

import type {HelpValues} from './schema'

const COMMON_CAUSES = ['battery', 'tyre', 'fuel', 'keys'] as const

function withPhrase(typed: string, phrase: string): string {
  const note = typed.trim()
  if (note.includes(phrase)) return typed
  const joint = note === '' ? '' : /[.,!?]$/.test(note) ? ' ' : '. '
  return (note + joint + phrase).slice(0, NOTE_MAX_LENGTH)
}

interface Props {
  form: UseFormReturn<HelpValues>
}

const CauseChips = memo(function CauseChips({form}: Props): ReactElement {
  const t = useTranslate()
  return (
    <Inline wrap gap="xs">
      {COMMON_CAUSES.map((cause) => (
        <Chip
          key={cause}
          role="button"
          label={t(`help.${cause}`)}
          variant="small"
          style={{flexGrow: 1, paddingHorizontal: SPACE.xs}}
          onPress={() =>
            form.setValue('note', withPhrase(form.getValues('note'), t(`help.${cause}Note`)))
          }
          testID={`help-fault-${cause}`}
        />
      ))}
    </Inline>
  )
})

export const NoteField = memo(function NoteField({
  form,
  room,
}: Props & {room: number}): ReactElement {
  const t = useTranslate()
  const {value: note, onChange} = useController({control: form.control, name: 'note'}).field
  return (
    <Stack gap="sm">
      <TextField
        label={t('help.note')}
        counter={t(room < 0 ? 'help.tooLong' : 'help.roomLeft', {letters: Math.abs(room)})}
        error={room < 0 ? t('help.noteTrimmed') : undefined}
        multiline
        submitBehavior="blurAndSubmit"
        placeholder={t('help.noteExample')}
        value={note}
        onChangeText={onChange}
        maxLength={NOTE_MAX_LENGTH}
        returnKeyType="done"
        testID="help-note"
      />
      <Unsendable text={note} />
      <CauseChips form={form} />
    </Stack>
  )
})
