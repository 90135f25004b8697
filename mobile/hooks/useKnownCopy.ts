import {useQuery} from '@tanstack/react-query'

import {resourceQuery, type Resource} from '@/lib/api/resource'

/** The phone's copy of a public resource, which this follows and does not fetch. */
export function useKnownCopy<Data>(resource: Resource<Data>): Data | undefined {
  return useQuery({...resourceQuery(resource), enabled: false}).data
}
