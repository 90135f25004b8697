import {Box, Button, OutlinedInput} from '@mui/material'
import {roadEvents} from '@roadside/core/content/kinds/roadEvents'
import type {WaitRow} from '@roadside/core/contract/staff/content'
import {WAIT_FIELDS, waitOf, type Lane} from '@roadside/core/roads/waits'
import {useMutation} from '@tanstack/react-query'
import {useId, useState, type KeyboardEvent, type ReactElement} from 'react'
import {flushSync} from 'react-dom'
import * as z from 'zod/mini'

import {isProblem} from '../../lib/api'
import {showAge} from '../../lib/format'
import {explain} from '../../lib/forms'
import {say} from '../../lib/language'
import {MONO, usePalette} from '../../lib/theme'
import {useUnsaved} from '../../lib/unsaved'
import {useReportWaits} from './useWaits'

const TEXT = {
  unknown: {sr: 'непознато', en: 'unknown'},
  old: {sr: 'Старо', en: 'Old'},
  save: {sr: 'Сачувај', en: 'Save'},
  saving: {sr: 'чува се…', en: 'saving…'},
}
const changedMeanwhile = (minutes: string): string =>
  say({
    sr: `Неко је управо уписао ${minutes}. Сачувајте поново да важи ваше.`,
    en: `Someone has just entered ${minutes}. Save again to replace it with yours.`,
  })

/** Enter walks along each row, and the arrows along a column. */
const STEPS: Record<string, number> = {Enter: 1, ArrowDown: 2, ArrowUp: -2}

function moveFocus(from: HTMLElement, step: number): void {
  const cells = [...(from.closest('table')?.querySelectorAll('input') ?? [])]
  cells[cells.findIndex((cell) => cell === from) + step]?.focus()
}

interface Props {
  row: WaitRow
  lane: Lane
  label: string
  now: number
}

export function WaitCell({row: {event, version}, lane, label, now}: Props): ReactElement {
  const field = WAIT_FIELDS[lane].minutes
  const stored = String(event[field] ?? '')
  // `version` is the one on the screen when typing began, so a reading that came since is noticed.
  const [draft, setDraft] = useState<{text: string; version?: string}>()
  const [refusal, setRefusal] = useState<string>()
  const report = useReportWaits()
  const noteId = useId()
  const {caution, danger, good, ink} = usePalette()

  useUnsaved(!!draft)

  const save = useMutation({
    // A row's two cells save in turn, so that the older answer cannot arrive last.
    scope: {id: `wait ${event.id}`},
    mutationFn: (text: string) =>
      report([{id: event.id, version: draft?.version ?? version, fields: {[field]: text}}]),
    // At once, or a link that waits for this save would still find the draft and ask about it.
    onSuccess: () => flushSync(() => setDraft(undefined)),
    onError(error, text) {
      setDraft({
        text,
        version: isProblem(error, 'edit-conflict') ? undefined : (draft?.version ?? version),
      })
    },
  })

  /** False if the text is no wait. Saving an unchanged figure confirms it. */
  function submit(): boolean {
    const text = draft?.text ?? stored
    const {error} = z.safeParse(roadEvents.stored.shape[field] as z.ZodMiniType, text)
    setRefusal(error?.issues.map(({message}) => explain(message))[0])
    if (error) return false
    if (!text && !stored) setDraft(undefined)
    else if (!save.isPending) save.mutate(text)
    return true
  }

  function discard(): void {
    setDraft(undefined)
    setRefusal(undefined)
    save.reset()
  }

  function onKeyDown(press: KeyboardEvent<HTMLElement>): void {
    if (press.key === 'Escape') discard()
    const step = STEPS[press.key]
    if (!step) return
    press.preventDefault()
    if (press.key === 'Enter' && !submit()) return
    // The mark keeps the blur that follows from saving the cell a second time.
    const cell = press.target as HTMLElement
    cell.dataset.submitted = String(press.key === 'Enter')
    moveFocus(cell, step)
    delete cell.dataset.submitted
  }

  const wait = waitOf(event, lane, now)
  const failure =
    refusal ??
    (isProblem(save.error, 'edit-conflict') ? changedMeanwhile(stored || '–') : save.error?.message)
  const age = wait
    ? `${wait.isOld ? `${say(TEXT.old)}: ` : ''}${showAge(wait.ageMs)}`
    : !stored && say(TEXT.unknown)
  const color = failure
    ? danger.text
    : wait?.isOld
      ? caution.text
      : save.isSuccess
        ? good.text
        : ink.faint

  return (
    <Box sx={{display: 'flex', flexWrap: 'wrap', alignItems: 'center', columnGap: 1.5}}>
      <OutlinedInput
        size="small"
        value={draft?.text ?? stored}
        error={!!failure}
        readOnly={save.isPending}
        onChange={({target}) => {
          setDraft({text: target.value, version: draft?.version ?? version})
          save.reset()
        }}
        onFocus={({target}) => target.select()}
        // A phone's number pad has no Enter, so leaving a changed cell saves it too.
        onBlur={({target}) =>
          draft && !save.isError && target.dataset.submitted !== 'true' && submit()
        }
        onKeyDown={onKeyDown}
        inputProps={{
          'aria-label': label,
          'aria-describedby': noteId,
          inputMode: 'numeric',
          enterKeyHint: 'next',
          autoComplete: 'off',
        }}
        sx={{
          ...MONO,
          width: '5rem',
          ...(wait?.isOld && {bgcolor: caution.tint}),
          '& input': {textAlign: 'right', py: {xs: 1.5, sm: 0.75}, scrollMarginBlock: '8rem'},
        }}
      />
      <Box
        id={noteId}
        role={failure ? 'alert' : undefined}
        sx={{
          color,
          fontSize: '0.75rem',
          fontWeight: failure || wait?.isOld ? 600 : 400,
          flex: '1 1 5rem',
        }}
      >
        {failure ?? (save.isPending ? say(TEXT.saving) : age)}
      </Box>
      {save.isError && (
        <Button size="small" aria-label={`${say(TEXT.save)}: ${label}`} onClick={submit}>
          {say(TEXT.save)}
        </Button>
      )}
    </Box>
  )
}
