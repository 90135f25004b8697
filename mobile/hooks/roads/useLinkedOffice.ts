import {useRoute} from '@react-navigation/native'
import type {Office} from '@roadside/core/contract/documents'
import {useQuery} from '@tanstack/react-query'
import {useState} from 'react'

import {resourceQuery} from '@/lib/api/resource'
import {DOCUMENTS} from '@/lib/api/resources'
import {useParams} from '@/lib/navigation/navigate'

interface LinkedOffice {
  office: Office | undefined
  isOpen: boolean
  setOpen: (isOpen: boolean) => void
}

/** The office that the map's address names. Its sheet opens anew each time it is asked for. */
export function useLinkedOffice(): LinkedOffice {
  const {params: request} = useRoute()
  const {guideId, office} = useParams<'Map'>()
  const guides = useQuery({...resourceQuery(DOCUMENTS), enabled: guideId !== undefined}).data
  const [closedRequest, setClosedRequest] = useState<object>()
  return {
    office: guides?.find(({id}) => id === guideId)?.offices[Number(office)],
    isOpen: closedRequest !== request,
    setOpen: (isOpen) => setClosedRequest(isOpen ? undefined : request),
  }
}
