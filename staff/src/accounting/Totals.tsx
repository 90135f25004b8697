import {Box, Card, Table, TableBody, TableCell, TableHead, TableRow} from '@mui/material'
import type {DayTotal} from '@roadside/core/contract/staff/accounting'
import type {Bilingual} from '@roadside/core/language'
import type {ReactElement} from 'react'

import {showCount, showDay, showMoney} from '../lib/format'
import {say} from '../lib/language'
import {MONO} from '../lib/theme'
import {Soft} from '../ui/Page'

interface Figure {
  title: Bilingual
  dinars(total: DayTotal): number
  count?(total: DayTotal): number
}

const sales = (purpose: DayTotal['purpose'], title: Bilingual): Figure => ({
  title,
  dinars: (total) => (total.purpose === purpose ? total.chargedRsd : 0),
  count: (total) => (total.purpose === purpose ? total.charges : 0),
})

const FIGURES: Figure[] = [
  sales('insurance', {sr: 'Осигурање', en: 'Insurance'}),
  sales('membership', {sr: 'Чланарине', en: 'Membership'}),
  {
    title: {sr: 'Враћено', en: 'Refunded'},
    dinars: (total) => total.refundedRsd,
    count: (total) => total.refunds,
  },
  {title: {sr: 'Нето', en: 'Net'}, dinars: (total) => total.chargedRsd - total.refundedRsd},
]

const TEXT = {
  day: {sr: 'Дан', en: 'Day'},
  byDay: {sr: 'По данима', en: 'By day'},
  count: {sr: 'Број плаћања', en: 'Payments'},
}

const sum = (totals: DayTotal[], of: (total: DayTotal) => number): number =>
  totals.reduce((soFar, total) => soFar + of(total), 0)

export function Totals({totals}: {totals: DayTotal[]}): ReactElement {
  const days = [...new Set(totals.map(({day}) => day))]
  return (
    <>
      <Box
        sx={{
          display: 'grid',
          gap: 1.5,
          gridTemplateColumns: 'repeat(auto-fit, minmax(13rem, 1fr))',
        }}
      >
        {FIGURES.map(({title, dinars, count}) => (
          <Card key={title.en} sx={{p: 2}} data-testid={`total-${title.en.toLowerCase()}`}>
            <Soft>{say(title)}</Soft>
            <Box sx={{...MONO, fontSize: '1.125rem', fontWeight: 700, my: 0.5}}>
              {showMoney(sum(totals, dinars))}
            </Box>
            {count && <Soft>{`${say(TEXT.count)}: ${showCount(sum(totals, count))}`}</Soft>}
          </Card>
        ))}
      </Box>
      {days.length > 1 && (
        <Card role="region" aria-label={say(TEXT.byDay)} tabIndex={0} sx={{overflowX: 'auto'}}>
          <Table size="small" sx={{whiteSpace: 'nowrap'}}>
            <TableHead>
              <TableRow>
                <TableCell>{say(TEXT.day)}</TableCell>
                {FIGURES.map(({title}) => (
                  <TableCell key={title.en} align="right">
                    {say(title)}
                  </TableCell>
                ))}
              </TableRow>
            </TableHead>
            <TableBody>
              {days.map((day) => (
                <TableRow key={day}>
                  <TableCell>{showDay(day)}</TableCell>
                  {FIGURES.map(({title, dinars}) => (
                    <TableCell key={title.en} align="right" sx={MONO}>
                      {showMoney(
                        sum(
                          totals.filter((total) => total.day === day),
                          dinars
                        )
                      )}
                    </TableCell>
                  ))}
                </TableRow>
              ))}
            </TableBody>
          </Table>
        </Card>
      )}
    </>
  )
}
