import {Link} from '@mui/material'
import {
  STAFF_ACTIONS,
  type Activity,
  type StaffAction,
} from '@roadside/core/contract/staff/activity'
import type {Bilingual} from '@roadside/core/language'
import type {ReactElement, ReactNode} from 'react'
import {Link as RouterLink} from 'react-router-dom'

import {showMoment} from '../lib/format'
import {say} from '../lib/language'
import {SECTION_TITLES} from '../lib/titles'
import {Line, Page, Soft} from '../ui/Page'
import {ChoiceFilter, PagedList, SearchFilter} from '../ui/PagedList'

const ACTIONS: Record<StaffAction, Bilingual> = {
  signIn: {sr: 'Пријава', en: 'Signed in'},
  invite: {sr: 'Позивница', en: 'Invited'},
  join: {sr: 'Прихваћена позивница', en: 'Accepted an invitation'},
  changeRoles: {sr: 'Промена улога', en: 'Changed roles'},
  reset: {sr: 'Нови приступ', en: 'Reset access'},
  remove: {sr: 'Уклањање особе', en: 'Removed a person'},
  search: {sr: 'Претрага купаца', en: 'Searched buyers'},
  look: {sr: 'Увид у купца', en: 'Looked at a buyer'},
  recheck: {sr: 'Провера плаћања', en: 'Rechecked a payment'},
  resendReceipt: {sr: 'Поновно слање потврде', en: 'Resent a receipt'},
  refund: {sr: 'Повраћај новца', en: 'Refunded'},
  linkCard: {sr: 'Повезивање картице', en: 'Linked a card'},
  unlinkCard: {sr: 'Одвајање картице', en: 'Unlinked a card'},
  export: {sr: 'Извоз', en: 'Exported'},
}

const TEXT = {
  caption: {
    sr: 'Сваки увид у податке купаца и свака радња запослених, у последње две године.',
    en: 'Every look at a buyer’s data and every action of staff, for the last two years.',
  },
  action: {sr: 'Радња', en: 'Action'},
  buyer: {sr: 'Купац', en: 'Buyer'},
  empty: {sr: 'Још ништа није забележено.', en: 'Nothing is recorded yet.'},
}

export function ActivityLine({entry, end}: {entry: Activity; end?: ReactNode}): ReactElement {
  return (
    <Line end={end}>
      <b>{say(ACTIONS[entry.action])}</b> {entry.detail}
      <Soft>
        {entry.by} · {showMoment(entry.at)}
      </Soft>
    </Line>
  )
}

export function ActivityPage(): ReactElement {
  return (
    <Page title={say(SECTION_TITLES.activity)} caption={say(TEXT.caption)}>
      <PagedList<Activity>
        resource="activity"
        empty={TEXT.empty}
        filters={
          <>
            <SearchFilter />
            <ChoiceFilter
              source="action"
              label={TEXT.action}
              choices={STAFF_ACTIONS.map((id) => [id, say(ACTIONS[id])])}
            />
          </>
        }
        line={(entry) => (
          <ActivityLine
            key={entry.id}
            entry={entry}
            end={
              entry.buyerId && (
                <Link component={RouterLink} to={`/buyers/${entry.buyerId}`} variant="body2">
                  {say(TEXT.buyer)} {entry.buyerId.slice(0, 8)}
                </Link>
              )
            }
          />
        )}
      />
    </Page>
  )
}
