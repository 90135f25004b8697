import {MINUTE_MS} from '@roadside/core/calendar'
import {incidentsOf} from '@roadside/core/help/incident'
import {isStillWaiting} from '@roadside/core/help/request'
import {useMemo, type ReactElement} from 'react'

import {IfTrulyEmpty} from '@/components/account/IfTrulyEmpty'
import {SyncNotices} from '@/components/account/SyncNotices'
import {CallNotice} from '@/components/help/CallNotice'
import {IncidentCard} from '@/components/help/IncidentCard'
import {WaitingAdvice} from '@/components/help/WaitingAdvice'
import {Button} from '@/components/ui/Button'
import {List} from '@/components/ui/List'
import {Outcome} from '@/components/ui/Outcome'
import {Screen} from '@/components/ui/Screen'
import {Stack} from '@/components/ui/Stack'
import {useSync} from '@/hooks/account/useSync'
import {useCallCenter} from '@/hooks/help/useCallCenter'
import {useNow} from '@/hooks/useNow'
import {useTranslate} from '@/hooks/useTranslate'
import {openTab} from '@/lib/navigation/navigate'
import {useHelpHistory} from '@/stores/help/history'

export function HelpHistoryScreen(): ReactElement {
  const t = useTranslate()
  const history = useHelpHistory()
  const sync = useSync()
  const center = useCallCenter()
  const now = useNow(MINUTE_MS)
  const incidents = useMemo(() => incidentsOf(history), [history])
  const [newest] = incidents

  if (!newest) {
    return (
      <Screen>
        <SyncNotices sync={sync} />
        <IfTrulyEmpty sync={sync}>
          <Outcome icon="history" title={t('history.emptyTitle')} text={t('history.emptyText')}>
            <Button label={t('history.askForHelp')} onPress={() => openTab('Help')} />
          </Outcome>
        </IfTrulyEmpty>
      </Screen>
    )
  }

  const waiting = isStillWaiting(newest.latest, now)
  return (
    <Screen
      scrolls={false}
      footer={
        waiting && (
          <>
            <CallNotice center={center} />
            <Button
              label={t('help.call')}
              icon="phone"
              onPress={() => void center.callAbout(newest)}
              testID="history-call"
            />
          </>
        )
      }
    >
      <List
        items={incidents}
        card={(incident) => (
          <Stack>
            <IncidentCard incident={incident} />
            {incident === newest && waiting && <WaitingAdvice incident={incident} />}
            {incident === newest && <SyncNotices sync={sync} />}
          </Stack>
        )}
      />
    </Screen>
  )
}
