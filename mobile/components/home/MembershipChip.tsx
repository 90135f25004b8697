import {useNavigation} from '@react-navigation/native'
import type {MembershipStanding} from '@roadside/core/membership'
import type {ReactElement} from 'react'

import {STANDING_TONES} from '@/components/buying/membership/standingTones'
import {Badge} from '@/components/ui/Badge'
import {Touchable} from '@/components/ui/Touchable'
import {useTranslate} from '@/hooks/useTranslate'
import {useUser} from '@/stores/account/session'

/** Until the standing is known it says only "Membership", so a member is never called a guest. */
export function MembershipChip({
  standing,
}: {
  standing: MembershipStanding | undefined
}): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const isSignedIn = useUser((user) => user !== null)

  function wordsFor(known: MembershipStanding): string {
    if (known.kind === 'guest') return t(isSignedIn ? 'home.guestJoin' : 'home.guest')
    if (known.kind !== 'expiring') return t(`home.${known.kind}`)
    return known.daysLeft === 0
      ? t('home.expiresToday')
      : t('home.expiresIn', {count: known.daysLeft})
  }

  const label = standing ? wordsFor(standing) : t('screens.Membership')
  return (
    <Touchable
      aria-label={standing ? t('home.chip', {standing: label}) : label}
      onPress={() => navigation.navigate('Membership')}
      style={{alignItems: 'flex-end'}}
      testID="membership-chip"
    >
      <Badge label={label} tone={STANDING_TONES[standing?.kind ?? 'guest']} />
    </Touchable>
  )
}
