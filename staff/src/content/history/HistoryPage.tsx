import {Box, Button} from '@mui/material'
import {AUTHOR_KINDS, type Change} from '@roadside/core/content/changes'
import {useState, type ReactElement} from 'react'
import {TextInput} from 'react-admin'

import {call} from '../../lib/api'
import {showMoment} from '../../lib/format'
import {say} from '../../lib/language'
import {SECTION_TITLES} from '../../lib/titles'
import {useNotifyingMutation} from '../../lib/useNotifyingMutation'
import {ConfirmButton} from '../../ui/ConfirmButton'
import {Line, Page, Row, Soft} from '../../ui/Page'
import {ChoiceFilter, PagedList} from '../../ui/PagedList'
import {catalogueNamed, SHOWN_CATALOGUES} from '../catalogue'
import {Counts, ItemDifference} from './Difference'

const AUTHORS = {
  staff: {sr: 'Запослени', en: 'Staff'},
  feed: {sr: 'Аутоматски извор', en: 'Feed'},
  import: {sr: 'Командна линија', en: 'Command line'},
}
const ACTIONS = {
  edit: {sr: 'измена', en: 'edit'},
  file: {sr: 'увоз датотеке', en: 'file import'},
  starter: {sr: 'почетни садржај', en: 'starter content'},
  undo: {sr: 'поништење', en: 'undo'},
}
const TEXT = {
  catalogue: {sr: 'Садржај', en: 'Catalogue'},
  author: {sr: 'Ко', en: 'Who'},
  itemId: {sr: 'Ознака ставке', en: 'Item’s id'},
  empty: {sr: 'Још ништа није мењано.', en: 'Nothing has been changed yet.'},
  undo: {sr: 'Поништи', en: 'Undo'},
  undoAll: {sr: 'Поништи све', en: 'Undo all'},
  undoAllMeans: {
    sr: 'Све ставке ове измене одмах се враћају на старо, а оне које је додала нестају из апликације.',
    en: 'Every item of this change goes back at once, and those that it added leave the app.',
  },
  undone: {sr: 'Измена је поништена.', en: 'The change is undone.'},
  more: {sr: 'Прикажи још', en: 'Show more'},
}
const SHOWN_AT_FIRST = 3

function ChangeLine({change}: {change: Change}): ReactElement {
  const {id, author, action, at, added, changed, removed, items} = change
  const catalogue = catalogueNamed(change.catalogue)
  const [isOpen, setOpen] = useState(false)
  const undo = useNotifyingMutation(() => call('POST', '/history/undo', {id}), TEXT.undone)
  const isOfMany = added + changed + removed > 1
  // One click on an import's line could empty the map.
  const undoButton = isOfMany ? (
    <ConfirmButton
      label={TEXT.undoAll}
      subject={say(catalogue.title)}
      consequence={TEXT.undoAllMeans}
      act={() => undo.mutateAsync()}
    />
  ) : (
    <Button size="small" variant="outlined" loading={undo.isPending} onClick={() => undo.mutate()}>
      {say(TEXT.undo)}
    </Button>
  )
  return (
    <Line end={undoButton}>
      <Row>
        <b>{say(catalogue.title)}</b>
        {isOfMany && <Counts {...{added, changed, removed}} />}
      </Row>
      <Soft>
        {[author.name ?? say(AUTHORS[author.kind]), say(ACTIONS[action]), showMoment(at)].join(
          ' · '
        )}
      </Soft>
      {items.slice(0, isOpen ? undefined : SHOWN_AT_FIRST).map((item) => (
        <Box key={item.id} sx={{mt: 1, pl: 1.5, borderLeft: 2, borderColor: 'divider'}}>
          <ItemDifference catalogue={catalogue} change={item} />
        </Box>
      ))}
      {!isOpen && items.length > SHOWN_AT_FIRST && (
        <Button size="small" onClick={() => setOpen(true)}>
          {say(TEXT.more)}
        </Button>
      )}
    </Line>
  )
}

export function HistoryPage(): ReactElement {
  const filters = (
    <>
      <ChoiceFilter
        source="catalogue"
        label={TEXT.catalogue}
        choices={SHOWN_CATALOGUES.map(({name, title}) => [name, say(title)])}
      />
      <ChoiceFilter
        source="author"
        label={TEXT.author}
        choices={AUTHOR_KINDS.map((kind) => [kind, say(AUTHORS[kind])])}
      />
      <TextInput source="itemId" label={say(TEXT.itemId)} helperText={false} />
    </>
  )
  return (
    <Page title={say(SECTION_TITLES.history)}>
      <PagedList<Change>
        resource="history"
        filters={filters}
        empty={TEXT.empty}
        line={(change) => <ChangeLine key={change.id} change={change} />}
      />
    </Page>
  )
}
