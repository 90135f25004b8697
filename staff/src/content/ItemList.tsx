import Add from '@mui/icons-material/Add'
import {Box, Button, Link} from '@mui/material'
import type {Concern, ListedItem} from '@roadside/core/contract/staff/content'
import {useState, type ReactElement} from 'react'
import {Link as RouterLink} from 'react-router-dom'

import {call, download} from '../lib/api'
import {showMoment} from '../lib/format'
import {say} from '../lib/language'
import {useNotifyingMutation} from '../lib/useNotifyingMutation'
import {ConfirmButton} from '../ui/ConfirmButton'
import {Line, Page, Row, Soft} from '../ui/Page'
import {ChoiceFilter, PagedList, SearchFilter} from '../ui/PagedList'
import {Tag} from '../ui/Tag'
import {itemPath, nameOf, showValue, useCatalogue} from './catalogue'
import {choiceLabel, CONCERN_TAGS, fieldLabel} from './labels'
import {UploadDialog} from './UploadDialog'

const TEXT = {
  add: {sr: 'Додај', en: 'Add'},
  upload: {sr: 'Увези датотеку', en: 'Upload a file'},
  export: {sr: 'Извези', en: 'Export'},
  kind: {sr: 'Врста', en: 'Kind'},
  only: {sr: 'Прикажи', en: 'Show'},
  current: {sr: 'Важи', en: 'Current'},
  ended: {sr: 'Завршено', en: 'Ended'},
  endNow: {sr: 'Заврши сада', en: 'End now'},
  endedNow: {
    sr: 'Завршено. Ако је то грешка, поништите у историји измена.',
    en: 'Ended. If that was a slip, undo it in History.',
  },
  empty: {
    sr: 'Овде још нема ничега. Додајте ставку или увезите датотеку.',
    en: 'Nothing here yet. Add an item, or upload a file.',
  },
  removeAll: {sr: 'Испразни', en: 'Empty'},
  removeAllMeans: {
    sr: 'Све ставке одмах нестају из апликације, и оне које претрага скрива. Можете да их вратите из историје измена.',
    en: 'Every item leaves the app at once, also those that the search hides. History can bring them back.',
  },
}

function ItemLine({item}: {item: ListedItem}): ReactElement {
  const catalogue = useCatalogue()
  const {name, form, summary = []} = catalogue
  const {id, version, fields, hasEnded, concerns, updatedAt} = item
  const end = useNotifyingMutation(
    () => call('POST', `/content/${name}/end`, {id, version}),
    TEXT.endedNow
  )
  const title = nameOf(catalogue, fields)
  // A crossing or a toll station is a place, and one click must not take it off the map.
  const canEnd =
    'validTo' in form && !hasEnded && fields.kind !== 'border' && fields.kind !== 'toll'
  const facts = summary.flatMap((field) => {
    const value = showValue(form[field], fields[field])
    if (!value) return []
    return form[field]?.kind === 'choice' ? value : `${fieldLabel(field)}: ${value}`
  })

  const aside = (
    <>
      {canEnd && (
        <Button
          size="small"
          variant="outlined"
          aria-label={`${say(TEXT.endNow)}: ${title}`}
          loading={end.isPending}
          onClick={() => end.mutate()}
        >
          {say(TEXT.endNow)}
        </Button>
      )}
      <Box sx={{display: {xs: 'none', sm: 'block'}, minWidth: '8.5rem', textAlign: 'right'}}>
        <Soft>{showMoment(updatedAt)}</Soft>
      </Box>
    </>
  )
  return (
    <Line end={aside}>
      <Row>
        <Link component={RouterLink} to={itemPath(name, id)} sx={{fontWeight: 600}}>
          {title}
        </Link>
        {hasEnded && <Tag tone="neutral" {...TEXT.ended} />}
        {concerns.map((concern) => (
          <Tag key={concern} {...CONCERN_TAGS[concern]} />
        ))}
      </Row>
      <Soft>{facts.join(' · ')}</Soft>
    </Line>
  )
}

export function ItemList(): ReactElement {
  const {name, title, form, isUploadedOnly, ownConcerns = []} = useCatalogue()
  const [isUploading, setUploading] = useState(false)
  const save = useNotifyingMutation(() => download(`/content/${name}/file`))
  const removeAll = useNotifyingMutation(() => call('DELETE', `/content/${name}/items`))
  const concerns: Concern[] = [...ownConcerns, 'untranslated']
  const states = 'validTo' in form ? (['current', 'ended'] as const) : []

  const actions = (
    <>
      <Button onClick={() => save.mutate()}>{say(TEXT.export)}</Button>
      <Button onClick={() => setUploading(true)}>{say(TEXT.upload)}</Button>
      {!isUploadedOnly && (
        <Button
          component={RouterLink}
          to={`/${name}/create`}
          variant="contained"
          startIcon={<Add />}
        >
          {say(TEXT.add)}
        </Button>
      )}
    </>
  )
  const filters = (
    <>
      <SearchFilter />
      {form.kind?.kind === 'choice' && (
        <ChoiceFilter
          source="kind"
          label={TEXT.kind}
          choices={form.kind.choices.map((id) => [id, choiceLabel(id)])}
        />
      )}
      <ChoiceFilter
        source="only"
        label={TEXT.only}
        choices={[
          ...states.map((id): [string, string] => [id, say(TEXT[id])]),
          ...concerns.map((id): [string, string] => [id, say(CONCERN_TAGS[id])]),
        ]}
      />
    </>
  )
  return (
    <Page key={name} title={say(title)} actions={actions}>
      <PagedList<ListedItem>
        filters={filters}
        empty={TEXT.empty}
        line={(item) => <ItemLine key={item.id} item={item} />}
      />
      <Row>
        <ConfirmButton
          label={TEXT.removeAll}
          subject={say(title)}
          consequence={TEXT.removeAllMeans}
          act={() => removeAll.mutateAsync()}
        />
      </Row>
      {isUploading && <UploadDialog onClose={() => setUploading(false)} />}
    </Page>
  )
}
