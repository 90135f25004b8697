import FileDownloadOutlined from '@mui/icons-material/FileDownloadOutlined'
import {Button, TextField} from '@mui/material'
import {addDays, belgradeDay, type Day} from '@roadside/core/calendar'
import {
  dayRangeSchema,
  SALES_EXPORTS,
  type DayRange,
  type DayTotal,
} from '@roadside/core/contract/staff/accounting'
import type {Bilingual} from '@roadside/core/language'
import {useQuery} from '@tanstack/react-query'
import {useState, type ReactElement} from 'react'

import {call, download, withQuery} from '../lib/api'
import {refusalsOf} from '../lib/forms'
import {say} from '../lib/language'
import {SECTION_TITLES} from '../lib/titles'
import {useNotifyingMutation} from '../lib/useNotifyingMutation'
import {Loaded} from '../ui/Loaded'
import {Page, Row} from '../ui/Page'
import {Totals} from './Totals'

const TEXT = {
  caption: {
    sr: 'Новац се рачуна на дан када је наплаћен или враћен, по београдском времену.',
    en: 'Money counts on the day when it was charged or returned, in Belgrade time.',
  },
  from: {sr: 'Од', en: 'From'},
  to: {sr: 'До', en: 'To'},
  payments: {sr: 'Извези плаћања', en: 'Export payments'},
  members: {sr: 'Извези чланове', en: 'Export members'},
  policies: {sr: 'Извези полисе', en: 'Export policies'},
}

function usualRanges(today: Day): [Bilingual, DayRange][] {
  const monthUpTo = (to: Day): DayRange => ({from: `${to.slice(0, 8)}01`, to})
  const yesterday = addDays(today, -1)
  return [
    [
      {sr: 'Данас', en: 'Today'},
      {from: today, to: today},
    ],
    [
      {sr: 'Јуче', en: 'Yesterday'},
      {from: yesterday, to: yesterday},
    ],
    [{sr: 'Овај месец', en: 'This month'}, monthUpTo(today)],
    [{sr: 'Прошли месец', en: 'Last month'}, monthUpTo(addDays(monthUpTo(today).from, -1))],
  ]
}

export function AccountsPage(): ReactElement {
  const [today] = useState(() => belgradeDay(Date.now()))
  const [range, setRange] = useState({from: today, to: today})
  const refusals = refusalsOf(dayRangeSchema, range)
  const isValid = Object.keys(refusals).length === 0
  const totals = useQuery({
    queryKey: ['totals', range],
    queryFn: () => call<DayTotal[]>('GET', withQuery('/totals', range)),
    enabled: isValid,
  })
  const save = useNotifyingMutation((name: string) =>
    download(withQuery(`/exports/${name}`, range))
  )

  const exports = SALES_EXPORTS.map((name) => (
    <Button
      key={name}
      variant="outlined"
      startIcon={<FileDownloadOutlined />}
      disabled={!isValid}
      onClick={() => save.mutate(name)}
    >
      {say(TEXT[name])}
    </Button>
  ))
  return (
    <Page title={say(SECTION_TITLES.accounts)} caption={say(TEXT.caption)}>
      <Row>
        {(['from', 'to'] as const).map((end) => (
          <TextField
            key={end}
            type="date"
            label={say(TEXT[end])}
            value={range[end]}
            onChange={({target}) => setRange({...range, [end]: target.value})}
            error={end in refusals}
            helperText={refusals[end]}
            slotProps={{inputLabel: {shrink: true}}}
            margin="none"
            sx={{flex: '1 1 9rem', maxWidth: '10.5rem', my: 0.5}}
          />
        ))}
        {usualRanges(today).map(([name, usual]) => {
          const isChosen = usual.from === range.from && usual.to === range.to
          return (
            <Button
              key={name.en}
              variant={isChosen ? 'contained' : 'text'}
              aria-pressed={isChosen}
              onClick={() => setRange(usual)}
            >
              {say(name)}
            </Button>
          )
        })}
      </Row>
      {isValid && <Loaded query={totals}>{(days) => <Totals totals={days} />}</Loaded>}
      <Row>{exports}</Row>
    </Page>
  )
}
