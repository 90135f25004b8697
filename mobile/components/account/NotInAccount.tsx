import type {ReactElement} from 'react'

import {NotListed} from '@/components/ui/NotFound'
import {Screen} from '@/components/ui/Screen'
import {StaleBanner} from '@/components/ui/StaleBanner'
import {useSync} from '@/hooks/account/useSync'

/** The screen of a record that this phone lacks, and that another may have added to the account. */
export function NotInAccount(): ReactElement {
  const sync = useSync()
  return (
    <Screen>
      <StaleBanner resource={sync} />
      <NotListed from={sync} />
    </Screen>
  )
}
