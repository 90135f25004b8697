import {useEffect, useState} from 'react'

import {useParams} from '@/lib/navigation/navigate'

const inFragment = (): string | null => new URLSearchParams(location.hash.slice(1)).get('token')

/** In a browser React Navigation does not read the fragment. */
export function useLinkToken(): string | undefined {
  const inQuery = useParams<'ResetPassword'>().token
  const [token, setToken] = useState(inFragment)
  useEffect(() => {
    // A second link, opened in the same tab, loads no page.
    const follow = (): void => setToken((before) => inFragment() ?? before)
    window.addEventListener('hashchange', follow)
    return () => window.removeEventListener('hashchange', follow)
  }, [])
  return token ?? inQuery
}
