import Add from '@mui/icons-material/Add'
import {Box, Button, Card, CardActionArea, Link} from '@mui/material'
import type {CatalogueState} from '@roadside/core/contract/staff/content'
import {useQuery} from '@tanstack/react-query'
import type {ReactElement} from 'react'
import {Link as RouterLink} from 'react-router-dom'

import {call, withQuery} from '../lib/api'
import {showCount} from '../lib/format'
import {say} from '../lib/language'
import {MONO, usePalette} from '../lib/theme'
import {SECTION_TITLES} from '../lib/titles'
import {useNotifyingMutation} from '../lib/useNotifyingMutation'
import {Loaded} from '../ui/Loaded'
import {Line, Page, Section, Soft} from '../ui/Page'
import {Tag, type TagLook} from '../ui/Tag'
import {choiceLabel, CONCERN_TAGS} from './labels'
import {lookOf} from './looks'

const TEXT = {
  newEvent: {sr: 'Нови догађај', en: 'New event'},
  attention: {sr: 'Недостаје или је застарело', en: 'Missing or stale'},
  allWell: {sr: 'Ништа не недостаје и ништа није застарело.', en: 'Nothing is missing or stale.'},
  empty: {sr: 'Празно', en: 'Empty'},
  starter: {sr: 'Почетни садржај', en: 'Starter content'},
  starterMeans: {
    sr: 'Паркинг зоне, гранични прелази, наплатне станице и нацрт обавештења о приватности. Оно што већ имате се не мења.',
    en: 'Parking zones, border crossings, toll stations and a draft of the privacy notice. What you already have stays as it is.',
  },
  load: {sr: 'Учитај', en: 'Load'},
  loaded: {sr: 'Почетни садржај је учитан.', en: 'The starter content is loaded.'},
  missing: {sr: 'Недостаје', en: 'Missing'},
}

interface Finding {
  catalogue: string
  tag: TagLook
  count?: number
  /** Where it is put right. */
  path: string
}

function findingsIn({name: catalogue, count, missingIds, concerns}: CatalogueState): Finding[] {
  if (count === 0) return [{catalogue, tag: {...TEXT.empty, tone: 'danger'}, path: `/${catalogue}`}]
  const missing = missingIds.map((id): Finding => {
    const text = `${say(TEXT.missing)}: ${choiceLabel(id)}`
    return {catalogue, tag: {sr: text, en: text, tone: 'danger'}, path: `/${catalogue}/create`}
  })
  return missing.concat(
    concerns.map(({concern: only, count}) => ({
      catalogue,
      count,
      tag: CONCERN_TAGS[only],
      path:
        only === 'oldWait'
          ? '/waits'
          : withQuery(`/${catalogue}`, {filter: JSON.stringify({only})}),
    }))
  )
}

const GRAVEST_FIRST = ['danger', 'caution', 'neutral']

function Findings({states}: {states: CatalogueState[]}): ReactElement {
  const findings = states
    .flatMap(findingsIn)
    .sort((a, b) => GRAVEST_FIRST.indexOf(a.tag.tone) - GRAVEST_FIRST.indexOf(b.tag.tone))
  return (
    <Section title={say(TEXT.attention)} caption={findings.length === 0 && say(TEXT.allWell)}>
      {findings.map(({catalogue, tag, count, path}) => (
        <Line key={catalogue + tag.en} end={<Tag {...tag} />}>
          <Link component={RouterLink} to={path} sx={{fontWeight: 600}}>
            {say(path === '/waits' ? SECTION_TITLES.waits : lookOf(catalogue).title)}
            {count && ` (${showCount(count)})`}
          </Link>
        </Line>
      ))}
    </Section>
  )
}

const HAVE_A_STARTER = ['road-events', 'parking-zones', 'privacy-notice']

function StarterOffer(): ReactElement {
  const load = useNotifyingMutation(() => call('POST', '/content/starter'), TEXT.loaded)
  const action = (
    <Button variant="outlined" loading={load.isPending} onClick={() => load.mutate()}>
      {say(TEXT.load)}
    </Button>
  )
  return <Section title={say(TEXT.starter)} caption={say(TEXT.starterMeans)} actions={action} />
}

function Tile({name, count}: CatalogueState): ReactElement {
  const {title, Icon} = lookOf(name)
  const {tint, text} = usePalette().brand
  return (
    <Card>
      <CardActionArea
        component={RouterLink}
        to={`/${name}`}
        sx={{p: 2, height: '100%', outlineOffset: '-3px !important'}}
      >
        <Box sx={{display: 'flex', alignItems: 'center', justifyContent: 'space-between', mb: 1}}>
          <Box sx={{display: 'flex', p: 1, borderRadius: 1, bgcolor: tint, color: text}}>
            <Icon />
          </Box>
          <Box sx={{...MONO, fontSize: '1.5rem', fontWeight: 700}}>{showCount(count)}</Box>
        </Box>
        <Soft>{say(title)}</Soft>
      </CardActionArea>
    </Card>
  )
}

export function OverviewPage(): ReactElement {
  const query = useQuery({
    queryKey: ['overview'],
    queryFn: () => call<CatalogueState[]>('GET', '/content'),
    refetchOnWindowFocus: true,
  })
  const actions = (
    <>
      <Button component={RouterLink} to="/waits" variant="outlined">
        {say(SECTION_TITLES.waits)}
      </Button>
      <Button
        component={RouterLink}
        to="/road-events/create"
        variant="contained"
        startIcon={<Add />}
      >
        {say(TEXT.newEvent)}
      </Button>
    </>
  )
  return (
    <Page title={say(SECTION_TITLES.overview)} actions={actions}>
      <Loaded query={query}>
        {(states) => (
          <>
            {states.some(({name, count}) => count === 0 && HAVE_A_STARTER.includes(name)) && (
              <StarterOffer />
            )}
            <Findings states={states} />
            <Box
              sx={{
                display: 'grid',
                gap: 1.5,
                gridTemplateColumns: 'repeat(auto-fill, minmax(max(8.5rem, 18%), 1fr))',
              }}
            >
              {states.map((state) => (
                <Tile key={state.name} {...state} />
              ))}
            </Box>
          </>
        )}
      </Loaded>
    </Page>
  )
}
