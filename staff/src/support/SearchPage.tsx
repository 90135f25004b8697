import {Alert, Box, Card, Link} from '@mui/material'
import {
  buyerSearchSchema,
  type FoundBuyer,
  type FoundBuyers,
  type SearchedField,
} from '@roadside/core/contract/staff/support'
import type {Bilingual} from '@roadside/core/language'
import {useState, type ReactElement} from 'react'
import {TextInput} from 'react-admin'
import {Route, Link as RouterLink, Routes, useNavigate} from 'react-router-dom'

import {call} from '../lib/api'
import {say} from '../lib/language'
import {SECTION_TITLES} from '../lib/titles'
import {Line, Page, Soft} from '../ui/Page'
import {SchemaForm, SubmitButton} from '../ui/SchemaForm'
import {Code, Tag} from '../ui/Tag'
import {BuyerPage, DELETED_ACCOUNT} from './BuyerPage'
import {CardHolder} from './CardHolder'

const FIELDS: Record<SearchedField, Bilingual> = {
  order: {sr: 'Наруџбина', en: 'Order'},
  policy: {sr: 'Полиса', en: 'Policy'},
  memberNumber: {sr: 'Чланска карта', en: 'Member number'},
  email: {sr: 'Е-пошта', en: 'E-mail'},
  plate: {sr: 'Таблице', en: 'Plate'},
  name: {sr: 'Име', en: 'Name'},
  insuredName: {sr: 'Осигураник', en: 'Insured'},
}

const TEXT = {
  caption: {
    sr: 'По е-пошти, имену, таблицама, или броју чланске карте, полисе или наруџбине, на оба писма. Свака претрага и увид се бележе.',
    en: 'By e-mail, name, plate, or member, policy or order number, in either script. Each search and look is recorded.',
  },
  label: {sr: 'Кога тражите?', en: 'Who are you looking for?'},
  submit: {sr: 'Пронађи', en: 'Find'},
  none: {
    sr: 'Нико није пронађен. Питајте за број наруџбине из потврде или за таблице.',
    en: 'No one was found. Ask for the order number on the receipt, or for the plate.',
  },
  noAccount: {sr: 'У регистру, без налога', en: 'In the register, with no account'},
  more: {
    sr: 'Има их још. Додајте презиме, или тражите по е-пошти или броју.',
    en: 'There are more. Add the surname, or search by e-mail or a number.',
  },
}

type Search = FoundBuyers & {text: string}

function FoundLine({id, account, field, value}: FoundBuyer): ReactElement {
  const isShownAlready = field === 'name' || field === 'email'
  return (
    <Line
      end={
        !isShownAlready && (
          <>
            <Tag tone="neutral" {...FIELDS[field]} />
            <Code>{value}</Code>
          </>
        )
      }
    >
      <Link component={RouterLink} to={id} sx={{fontWeight: 600}}>
        {account?.name ?? say(DELETED_ACCOUNT)}
      </Link>
      <Soft>{[account?.email, account?.memberNumber].filter(Boolean).join(' · ')}</Soft>
    </Line>
  )
}

function SearchPage({last, onFound}: {last?: Search; onFound(search: Search): void}): ReactElement {
  const navigate = useNavigate()
  async function search({text}: {text: string}): Promise<void> {
    const found = await call<FoundBuyers>('POST', '/buyers/search', {text})
    onFound({...found, text})
    const [only, second] = found.buyers
    if (only && !second && !found.unlinkedCard) await navigate(only.id)
  }
  return (
    <Page title={say(SECTION_TITLES.buyers)} caption={say(TEXT.caption)}>
      <SchemaForm schema={buyerSearchSchema} defaults={{text: last?.text}} send={search}>
        <Box sx={{display: 'flex', alignItems: 'baseline', gap: 1, maxWidth: '40rem'}}>
          <TextInput
            source="text"
            type="search"
            label={say(TEXT.label)}
            autoComplete="off"
            autoFocus
          />
          <SubmitButton label={say(TEXT.submit)} />
        </Box>
      </SchemaForm>
      {last?.unlinkedCard && (
        <Card>
          <Line end={<Tag tone="gold" {...TEXT.noAccount} />}>
            <CardHolder {...last.unlinkedCard} />
          </Line>
        </Card>
      )}
      {last?.buyers.length === 0 && !last.unlinkedCard && (
        <Alert severity="info">{say(TEXT.none)}</Alert>
      )}
      {last?.hasMore && <Alert severity="info">{say(TEXT.more)}</Alert>}
      {!!last?.buyers.length && (
        <Card>
          {last.buyers.map((buyer) => (
            <FoundLine key={buyer.id} {...buyer} />
          ))}
        </Card>
      )}
    </Page>
  )
}

/** The last search is kept here for Back, and so stays out of the browser's history. */
export function BuyerPages(): ReactElement {
  const [last, setLast] = useState<Search>()
  return (
    <Routes>
      <Route index element={<SearchPage last={last} onFound={setLast} />} />
      <Route path=":id" element={<BuyerPage />} />
    </Routes>
  )
}
