import {useRoute} from '@react-navigation/native'
import type {DocumentGuide, Office} from '@roadside/core/contract/documents'
import {useQuery} from '@tanstack/react-query'
import {useState} from 'react'

import {resourceQuery} from '@/lib/api/resource'
import {DOCUMENTS} from '@/lib/api/resources'
import {useParams} from '@/lib/navigation/navigate'

interface LinkedOffice {
  guide: DocumentGuide
  office: Office
  isOpen: boolean
  setOpen: (isOpen: boolean) => void
}

/** The office that the map's address names. Its sheet opens anew each time it is asked for. */
export function useLinkedOffice(): LinkedOffice | undefined {
  const {params: request} = useRoute()
  const {guideId, office: index} = useParams<'Map'>()
  const guides = useQuery({...resourceQuery(DOCUMENTS), enabled: guideId !== undefined}).data
  const [closedRequest, setClosedRequest] = useState<object>()
  const guide = guides?.find(({id}) => id === guideId)
  const office = guide?.offices[Number(index)]
  return (
    guide &&
    office && {
      guide,
      office,
      isOpen: closedRequest !== request,
      setOpen: (isOpen) => setClosedRequest(isOpen ? undefined : request),
    }
  )
}
