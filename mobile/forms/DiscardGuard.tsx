import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native'
import {useState, type ReactElement} from 'react'

import {Confirm} from '@/components/ui/Confirm'
import {useTranslate} from '@/hooks/useTranslate'

/**
 * Asks before Back throws away what was typed. Only Back is held: a
 * saved form leaves by `popTo` or `replace`, and the Help tab must open without a question.
 */
export function DiscardGuard({hasChanges}: {hasChanges: boolean}): ReactElement | null {
  const t = useTranslate()
  const navigation = useNavigation()
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null)
  usePreventRemove(hasChanges, ({data: {action}}) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') setHeldBack(action)
    else navigation.dispatch(action)
  })
  return (
    heldBack && (
      <Confirm
        title={t('common.discardTitle')}
        text={t('common.discardText')}
        confirmLabel={t('common.discard')}
        onConfirm={() => navigation.dispatch(heldBack)}
        onCancel={() => setHeldBack(null)}
      />
    )
  )
}
