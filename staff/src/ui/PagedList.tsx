import {Box, Card} from '@mui/material'
import type {Bilingual} from '@roadside/core/language'
import type {ReactElement, ReactNode} from 'react'
import {
  FilterLiveForm,
  ListBase,
  Pagination,
  SelectInput,
  TextInput,
  useListContext,
  type RaRecord,
} from 'react-admin'

import {say} from '../lib/language'
import {Loaded} from './Loaded'
import {Line, Soft} from './Page'

const NO_MATCH = {sr: 'Ништа не одговара претрази.', en: 'Nothing matches the search.'}

interface Props<Entry> {
  resource?: string
  filters?: ReactNode
  /** What to do next, when there is nothing and no filter hides it. */
  empty: Bilingual
  line(entry: Entry): ReactNode
}

function Entries<Entry extends RaRecord>({empty, line}: Props<Entry>): ReactElement {
  const list = useListContext<Entry>()
  const isFiltered = Object.keys(list.filterValues).length > 0
  return (
    <Loaded query={list}>
      {(entries) => (
        <Card>
          {entries.map(line)}
          {entries.length === 0 && (
            <Line>
              <Soft>{say(isFiltered ? NO_MATCH : empty)}</Soft>
            </Line>
          )}
          {(list.total ?? 0) > list.perPage && <Pagination rowsPerPageOptions={[]} />}
        </Card>
      )}
    </Loaded>
  )
}

/** Its filters and page are in the address, so Back returns to them. Lines fit a phone, as a table would not. */
export function PagedList<Entry extends RaRecord>(props: Props<Entry>): ReactElement {
  const columns = 'repeat(auto-fit, minmax(8rem, 1fr))'
  return (
    <ListBase resource={props.resource} perPage={25} storeKey={false} queryOptions={{onError() {}}}>
      <FilterLiveForm>
        <Box
          sx={{display: 'grid', gridTemplateColumns: columns, columnGap: 1.5, maxWidth: '52rem'}}
        >
          {props.filters}
        </Box>
      </FilterLiveForm>
      <Entries {...props} />
    </ListBase>
  )
}

export function SearchFilter(): ReactElement {
  return <TextInput source="q" type="search" label="ra.action.search" helperText={false} />
}

interface ChoiceProps {
  source: string
  label: Bilingual
  choices: [id: string, name: string][]
}

export function ChoiceFilter({source, label, choices}: ChoiceProps): ReactElement {
  return (
    <SelectInput
      source={source}
      label={say(label)}
      choices={choices.map(([id, name]) => ({id, name}))}
      emptyText={say({sr: 'Све', en: 'All'})}
      helperText={false}
    />
  )
}
