import DoneAll from '@mui/icons-material/DoneAll'
import {
  Alert,
  Button,
  Card,
  Link,
  Table,
  TableBody,
  TableCell,
  TableHead,
  TableRow,
} from '@mui/material'
import {alphabetKey} from '@roadside/core/alphabet'
import {MINUTE_MS} from '@roadside/core/calendar'
import type {ItemEdit, WaitRow} from '@roadside/core/contract/staff/content'
import {isClosure} from '@roadside/core/roadEvents'
import {crossingsOf} from '@roadside/core/roads/crossings'
import {WAIT_FIELDS} from '@roadside/core/roads/waits'
import {memo, useEffect, useState, type ReactElement} from 'react'
import {Link as RouterLink} from 'react-router-dom'

import {say} from '../../lib/language'
import {SECTION_TITLES} from '../../lib/titles'
import {useIsAnyUnsaved} from '../../lib/unsaved'
import {useNotifyingMutation} from '../../lib/useNotifyingMutation'
import {Loaded} from '../../ui/Loaded'
import {Page} from '../../ui/Page'
import {Tag} from '../../ui/Tag'
import {itemPath} from '../catalogue'
import {useReportWaits, useWaits} from './useWaits'
import {WaitCell} from './WaitCell'

const TEXT = {
  caption: {
    sr: 'Упишите минуте и пређите у следеће поље. Унос без измене потврђује чекање, а празно поље значи да није познато.',
    en: 'Type the minutes and press Enter. Enter alone confirms a wait, and an empty cell means unknown.',
  },
  crossing: {sr: 'Прелаз', en: 'Crossing'},
  car: {sr: 'Аутомобили', en: 'Cars'},
  truck: {sr: 'Камиони', en: 'Trucks'},
  closed: {sr: 'Затворено', en: 'Closed'},
  confirm: {sr: 'Ништа се није променило', en: 'Nothing has changed'},
  confirmed: {sr: 'Сва чекања су потврђена.', en: 'Every wait is confirmed.'},
  none: {
    sr: 'Још нема прелаза. Додајте догађај врсте „Граница“, или учитајте почетни садржај из прегледа.',
    en: 'There are no crossings yet. Add an event of the kind Border, or load the starter content in Overview.',
  },
}
const LANES = ['car', 'truck'] as const

function useNow(): number {
  const [now, setNow] = useState(Date.now)
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS / 4)
    return () => clearInterval(timer)
  }, [])
  return now
}

/** By name, exit before entry. Never by age, or rows would move under the typist. */
function inFixedOrder(rows: WaitRow[]): WaitRow[] {
  return crossingsOf(rows.map(({event}) => event))
    .sort((a, b) => (alphabetKey(a.title) < alphabetKey(b.title) ? -1 : 1))
    .flatMap(({passages}) =>
      passages.flatMap(({event}) => rows.filter((row) => row.event === event))
    )
}

function asTheyStand(rows: WaitRow[]): ItemEdit[] {
  return rows.flatMap(({event, version}) => {
    const known = LANES.map((lane) => WAIT_FIELDS[lane].minutes).filter(
      (field) => event[field] !== null
    )
    const fields = Object.fromEntries(known.map((field) => [field, event[field]]))
    return known.length > 0 ? [{id: event.id, version, fields}] : []
  })
}

// Each saved reading gives a new list, in which only one row differs.
const CrossingRow = memo(function CrossingRow({row, now}: {row: WaitRow; now: number}) {
  return (
    <TableRow>
      <TableCell component="th" scope="row" sx={{overflowWrap: 'anywhere'}}>
        <Link
          component={RouterLink}
          to={itemPath('road-events', row.event.id)}
          tabIndex={-1}
          color="textPrimary"
          sx={{fontWeight: 600}}
        >
          {row.event.title}
        </Link>{' '}
        {isClosure(row.event) && <Tag tone="danger" {...TEXT.closed} />}
      </TableCell>
      {LANES.map((lane) => (
        <TableCell key={lane}>
          <WaitCell {...{row, lane, now}} label={`${row.event.title}: ${say(TEXT[lane])}`} />
        </TableCell>
      ))}
    </TableRow>
  )
})

function Grid({rows}: {rows: WaitRow[]}): ReactElement {
  const now = useNow()
  const cells = {'& th, & td': {px: {xs: 1, sm: 2}}, '& tbody th, & td': {py: 0.5}}
  return (
    <Card sx={{overflow: 'clip'}}>
      <Table
        size="small"
        stickyHeader
        sx={{
          ...cells,
          tableLayout: 'fixed',
          '& tbody tr:focus-within': {bgcolor: 'background.default'},
        }}
      >
        <TableHead sx={{'& th': {top: {xs: '4rem', md: 0}}}}>
          <TableRow>
            <TableCell>{say(TEXT.crossing)}</TableCell>
            {LANES.map((lane) => (
              <TableCell key={lane}>{say(TEXT[lane])}, min</TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {inFixedOrder(rows).map((row) => (
            <CrossingRow key={row.event.id} row={row} now={now} />
          ))}
        </TableBody>
      </Table>
    </Card>
  )
}

function ConfirmAll({rows}: {rows: WaitRow[]}): ReactElement {
  const report = useReportWaits()
  const hasDraft = useIsAnyUnsaved()
  const readings = asTheyStand(rows)
  const confirm = useNotifyingMutation(() => report(readings), TEXT.confirmed)
  // A figure that was typed and not saved is a change, so the old one must not be confirmed.
  const canConfirm = readings.length > 0 && !hasDraft
  return (
    <Button
      variant="contained"
      startIcon={<DoneAll />}
      disabled={!canConfirm}
      loading={confirm.isPending}
      onClick={() => confirm.mutate()}
    >
      {say(TEXT.confirm)}
    </Button>
  )
}

export function WaitsPage(): ReactElement {
  const waits = useWaits()
  const action = <ConfirmAll rows={waits.data ?? []} />
  return (
    <Page title={say(SECTION_TITLES.waits)} caption={say(TEXT.caption)} actions={action}>
      <Loaded query={waits}>
        {(rows) =>
          rows.length === 0 ? <Alert severity="info">{say(TEXT.none)}</Alert> : <Grid rows={rows} />
        }
      </Loaded>
    </Page>
  )
}
