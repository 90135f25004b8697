import {Alert, Button} from '@mui/material'
import type {EditableRow, Fields} from '@roadside/core/content/changes'
import {useQuery} from '@tanstack/react-query'
import {useState, type ReactElement} from 'react'
import {useNotify} from 'react-admin'
import {Link as RouterLink, useNavigate, useParams} from 'react-router-dom'

import {call, isProblem, withQuery} from '../lib/api'
import {showMoment} from '../lib/format'
import {say} from '../lib/language'
import {ConfirmButton} from '../ui/ConfirmButton'
import {Loaded} from '../ui/Loaded'
import {Page} from '../ui/Page'
import {nameOf, useCatalogue} from './catalogue'
import {ItemForm} from './form/ItemForm'
import {blankFields, tidy} from './form/values'
import {FieldDifferences} from './history/Difference'

const TEXT = {
  new: {sr: 'Нова ставка', en: 'New item'},
  published: {sr: 'Објављено.', en: 'Published.'},
  history: {sr: 'Историја', en: 'History'},
  remove: {sr: 'Уклони', en: 'Remove'},
  removeMeans: {
    sr: 'Ставка одмах нестаје из апликације. Можете да је вратите из историје измена.',
    en: 'The item leaves the app at once. History can bring it back.',
  },
  removed: {sr: 'Уклоњено.', en: 'Removed.'},
  conflict: {
    sr: 'Није објављено: неко је у међувремену изменио исто. Ако објавите поново, њихова вредност се замењује вашом:',
    en: 'Not published: someone changed the same thing meanwhile. Publishing again replaces their value with yours:',
  },
}

function useReturnToList(): (message: typeof TEXT.published) => void {
  const {name} = useCatalogue()
  const [navigate, notify] = [useNavigate(), useNotify()]
  return (message) => {
    notify(say(message), {type: 'success'})
    void navigate(`/${name}`)
  }
}

export function NewItemPage(): ReactElement {
  const catalogue = useCatalogue()
  const finish = useReturnToList()
  async function save(fields: Fields): Promise<void> {
    await call('POST', `/content/${catalogue.name}/items`, {fields})
    finish(TEXT.published)
  }
  return (
    <Page title={say(catalogue.newTitle ?? TEXT.new)} caption={say(catalogue.title)}>
      <ItemForm key={catalogue.name} fields={blankFields(catalogue)} save={save} />
    </Page>
  )
}

interface Editing {
  /** The item as its editor last saw it on the server. */
  seen: EditableRow
  /** What the form starts with. */
  fields: Fields
  conflicts: string[]
}

function Editor({row}: {row: EditableRow}): ReactElement {
  const catalogue = useCatalogue()
  const finish = useReturnToList()
  const [{seen, fields, conflicts}, setEditing] = useState<Editing>({
    seen: row,
    fields: row.fields,
    conflicts: [],
  })
  const {id, version, updatedAt} = seen
  const title = nameOf(catalogue, seen.fields)

  async function save(mine: Fields): Promise<void> {
    try {
      await call('PATCH', `/content/${catalogue.name}/items`, {id, version, fields: mine})
      finish(TEXT.published)
    } catch (error) {
      if (!isProblem(error, 'edit-conflict')) throw error
      // The form starts again from the other person's version, with this person's edits over it.
      const current = error.problem.current as EditableRow
      const before = tidy(catalogue.form, seen.fields)
      const edited = Object.entries(mine).filter(
        ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name])
      )
      setEditing({
        seen: current,
        fields: {...current.fields, ...Object.fromEntries(edited)},
        conflicts: error.problem.fields as string[],
      })
    }
  }

  async function remove(): Promise<void> {
    await call('POST', `/content/${catalogue.name}/remove`, {id, version})
    finish(TEXT.removed)
  }

  const filter = JSON.stringify({catalogue: catalogue.name, itemId: id})
  const actions = (
    <>
      <Button size="small" component={RouterLink} to={withQuery('/history', {filter})}>
        {say(TEXT.history)}
      </Button>
      <ConfirmButton
        label={TEXT.remove}
        subject={title}
        consequence={TEXT.removeMeans}
        act={remove}
      />
    </>
  )
  const notice = conflicts.length > 0 && (
    <Alert severity="warning" sx={{maxHeight: '40vh'}}>
      {say(TEXT.conflict)}
      <FieldDifferences
        catalogue={catalogue}
        names={conflicts}
        before={seen.fields}
        after={fields}
      />
    </Alert>
  )
  return (
    <Page
      title={title}
      caption={[say(catalogue.title), id, showMoment(updatedAt)].join(' · ')}
      actions={actions}
    >
      <ItemForm key={version} fields={fields} save={save} notice={notice} />
    </Page>
  )
}

export function EditItemPage(): ReactElement {
  const {name} = useCatalogue()
  const {id = ''} = useParams()
  const query = useQuery({
    queryKey: ['item', name, id],
    queryFn: () => call<EditableRow>('GET', `/content/${name}/items/${encodeURIComponent(id)}`),
    gcTime: 0,
  })
  return <Loaded query={query}>{(row) => <Editor key={row.id} row={row} />}</Loaded>
}
