import {
  Alert,
  Box,
  Button,
  Card,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  FormControlLabel,
  Radio,
  RadioGroup,
  Stack,
} from '@mui/material'
import type {Report} from '@roadside/core/content/changes'
import type {UploadQuery, UploadReport} from '@roadside/core/contract/staff/content'
import {skipToken, useQuery} from '@tanstack/react-query'
import {useId, useState, type ReactElement} from 'react'
import {useTranslate} from 'react-admin'

import {ApiFailure, call, withQuery} from '../lib/api'
import {showCount} from '../lib/format'
import {say} from '../lib/language'
import {useNotifyingMutation} from '../lib/useNotifyingMutation'
import {Line, Row, Soft} from '../ui/Page'
import {Tag} from '../ui/Tag'
import {useCatalogue} from './catalogue'
import {Counts, ItemDifference} from './history/Difference'

const TEXT = {
  title: {sr: 'Увоз датотеке', en: 'Upload a file'},
  file: {sr: 'Датотека: CSV, JSON или GeoJSON', en: 'File: CSV, JSON or GeoJSON'},
  update: {sr: 'Додај и измени оно што је у датотеци', en: 'Add and change what the file names'},
  replace: {
    sr: 'Замени све: уклони и оно чега у њој нема',
    en: 'Replace everything: also remove what it leaves out',
  },
  checking: {
    sr: 'Датотека се проверава. Ништа се још не мења.',
    en: 'Checking the file. Nothing changes yet.',
  },
  unchanged: {sr: 'Без измене', en: 'Unchanged'},
  newer: {
    sr: 'Остаје како су други изменили после извоза',
    en: 'Left as others changed them since the export',
  },
  ignored: {sr: 'Колоне које се не читају', en: 'Columns that are not read'},
  firstOnly: {sr: 'Приказане су само прве ставке.', en: 'Only the first items are shown.'},
  apply: {sr: 'Примени', en: 'Apply'},
  applyAndRemove: {sr: 'Примени и уклони', en: 'Apply and remove'},
  applied: {sr: 'Датотека је увезена.', en: 'The file is imported.'},
}

function Refusals({error}: {error: Error}): ReactElement {
  const refusals = error instanceof ApiFailure ? error.problem?.errors : undefined
  return (
    <Alert severity="error">
      <b>{error.message}</b>
      {refusals?.map(({detail}, index) => (
        <div key={index}>{detail}</div>
      ))}
    </Alert>
  )
}

function Preview({
  added,
  changed,
  removed,
  unchanged,
  newer,
  ignoredColumns,
  preview,
}: Report): ReactElement {
  const catalogue = useCatalogue()
  const {sr, en} = TEXT.unchanged
  return (
    <>
      <Row>
        <Counts added={added.length} changed={changed.length} removed={removed.length} />
        <Tag
          tone="neutral"
          sr={`${sr}: ${showCount(unchanged)}`}
          en={`${en}: ${showCount(unchanged)}`}
        />
      </Row>
      {newer.length > 0 && <Soft>{`${say(TEXT.newer)}: ${newer.slice(0, 50).join(', ')}`}</Soft>}
      {ignoredColumns.length > 0 && (
        <Soft>{`${say(TEXT.ignored)}: ${ignoredColumns.join(', ')}`}</Soft>
      )}
      {preview.length > 0 && (
        <Card>
          {preview.map((change) => (
            <Line key={change.id}>
              <ItemDifference catalogue={catalogue} change={change} />
            </Line>
          ))}
        </Card>
      )}
      {preview.length < added.length + changed.length + removed.length && (
        <Soft>{say(TEXT.firstOnly)}</Soft>
      )}
    </>
  )
}

export function UploadDialog({onClose}: {onClose(): void}): ReactElement {
  const {name} = useCatalogue()
  const translate = useTranslate()
  const titleId = useId()
  const [chosen, setChosen] = useState<{file: Blob; name: string; at: number}>()
  const [mode, setMode] = useState<UploadQuery['mode']>('update')
  const send = (approval?: string): Promise<UploadReport> =>
    call('POST', withQuery(`/content/${name}/file`, {mode, approval}), chosen?.file)
  const {
    data: report,
    error,
    isFetching,
  } = useQuery({
    queryKey: ['preview', chosen?.at, mode],
    queryFn: chosen ? () => send() : skipToken,
    gcTime: 0,
  })
  const remove = report?.removed ?? []
  const apply = useNotifyingMutation(() => send(report?.approval).then(onClose), TEXT.applied)

  async function choose(input: HTMLInputElement): Promise<void> {
    const file = input.files?.[0]
    // A copy, so that what is applied is what was previewed, even if the file is saved again.
    if (file)
      setChosen({file: new Blob([await file.arrayBuffer()]), name: file.name, at: Date.now()})
    // Otherwise the same file, mended and chosen again, would not count as a change.
    input.value = ''
  }

  return (
    <Dialog open maxWidth="md" aria-labelledby={titleId} onClose={onClose}>
      <DialogTitle id={titleId}>{say(TEXT.title)}</DialogTitle>
      <DialogContent>
        <Stack spacing={1.5} useFlexGap sx={{pt: 0.5}}>
          <Box
            component="label"
            sx={{
              p: 3,
              border: '1px dashed',
              borderRadius: 1,
              textAlign: 'center',
              position: 'relative',
              color: 'primary.main',
              fontWeight: 600,
              '&:focus-within': {outline: '2px solid'},
            }}
          >
            {chosen?.name ?? say(TEXT.file)}
            <Box
              component="input"
              type="file"
              autoFocus
              onChange={({currentTarget}) => choose(currentTarget)}
              sx={{position: 'absolute', inset: 0, width: '100%', opacity: 0, cursor: 'pointer'}}
            />
          </Box>
          <RadioGroup value={mode} onChange={(_, value) => setMode(value as typeof mode)}>
            <FormControlLabel value="update" control={<Radio />} label={say(TEXT.update)} />
            <FormControlLabel value="replace" control={<Radio />} label={say(TEXT.replace)} />
          </RadioGroup>
          {isFetching && <Alert severity="info">{say(TEXT.checking)}</Alert>}
          {!isFetching && (error ? <Refusals error={error} /> : report && <Preview {...report} />)}
        </Stack>
      </DialogContent>
      <DialogActions>
        <Button onClick={onClose}>{translate('ra.action.cancel')}</Button>
        <Button
          variant="contained"
          color={remove.length > 0 ? 'error' : 'primary'}
          disabled={!report || !!error || isFetching}
          loading={apply.isPending}
          onClick={() => apply.mutate()}
        >
          {remove.length > 0
            ? `${say(TEXT.applyAndRemove)} ${showCount(remove.length)}`
            : say(TEXT.apply)}
        </Button>
      </DialogActions>
    </Dialog>
  )
}
