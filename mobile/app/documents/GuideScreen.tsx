import type {ReactElement} from 'react'

import {GuideArticle} from '@/components/documents/GuideArticle'
import {Loaded} from '@/components/ui/Loaded'
import {NotListed} from '@/components/ui/NotFound'
import {Screen} from '@/components/ui/Screen'
import {useResource} from '@/hooks/useResource'
import {DOCUMENTS} from '@/lib/api/resources'
import {useParams} from '@/lib/navigation/navigate'

export function GuideScreen(): ReactElement {
  const {id} = useParams<'Guide'>()
  const documents = useResource(DOCUMENTS)
  return (
    <Screen>
      <Loaded resource={documents}>
        {(guides) => {
          const guide = guides.find((candidate) => candidate.id === id)
          return guide ? <GuideArticle guide={guide} /> : <NotListed from={documents} />
        }}
      </Loaded>
    </Screen>
  )
}
