import {NOTE_MAX_LENGTH} from '@roadside/core/contract/helpRequests'
import {memo, type ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Chip} from '@/components/ui/Chip'
import {Inline, Stack} from '@/components/ui/Stack'
import {TextField} from '@/components/ui/TextField'
import {useHelpDraft} from '@/stores/help/draft'
import {SPACE} from '@/styles/metrics'

const COMMON_FAULTS = ['battery', 'tyre', 'fuel', 'keys'] as const

function addToNote(phrase: string): void {
  const note = useHelpDraft.getState().note.trim()
  if (note.includes(phrase)) return
  const joint = note === '' ? '' : /[.,!?]$/.test(note) ? ' ' : '. '
  useHelpDraft.setState({note: (note + joint + phrase).slice(0, NOTE_MAX_LENGTH)})
}

const FaultChips = memo(function FaultChips(): ReactElement {
  const {t} = useTranslation()
  return (
    <Inline wrap gap="xs">
      {COMMON_FAULTS.map((fault) => (
        <Chip
          key={fault}
          role="button"
          label={t(`help.${fault}`)}
          variant="small"
          style={{flexGrow: 1, paddingHorizontal: SPACE.xs}}
          onPress={() => addToNote(t(`help.${fault}Note`))}
          testID={`help-fault-${fault}`}
        />
      ))}
    </Inline>
  )
})

export const NoteField = memo(function NoteField(): ReactElement {
  const {t} = useTranslation()
  const note = useHelpDraft((draft) => draft.note)
  return (
    <Stack gap="sm">
      <TextField
        label={t('help.note')}
        counter={`${note.length}/${NOTE_MAX_LENGTH}`}
        placeholder={t('help.noteExample')}
        value={note}
        onChangeText={(text) => useHelpDraft.setState({note: text})}
        maxLength={NOTE_MAX_LENGTH}
        returnKeyType="done"
        testID="help-note"
      />
      <FaultChips />
    </Stack>
  )
})
