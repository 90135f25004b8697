import {useNavigation} from '@react-navigation/native'
import type {User} from '@roadside/core/contract/account'
import type {ReactElement} from 'react'

import {Button} from '@/components/ui/Button'
import {Card} from '@/components/ui/Card'
import {Grid} from '@/components/ui/Grid'
import {IconSquare} from '@/components/ui/Icon'
import {Inline, Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useTranslate} from '@/hooks/useTranslate'
import {useTextScale} from '@/styles/typography'

/** Who is signed in, or Sign in and Register for a guest. */
export function ProfileCard({user}: {user: User | null}): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  return (
    <Card testID="profile">
      <Stack>
        <Inline gap="md" wrap>
          <IconSquare name="account-outline" tone={user ? 'brand' : 'neutral'} size={56} />
          <Stack gap="none" style={{flexGrow: 1, flexShrink: 1, flexBasis: 170 * useTextScale()}}>
            <Text variant="heading">{user?.displayName ?? t('account.guest')}</Text>
            <Text variant="small" ink="soft">
              {user?.email ?? t('account.guestText')}
            </Text>
            {user?.memberNumber ? (
              <Text variant="small" ink="soft">
                {t('account.memberNumber', {number: user.memberNumber})}
              </Text>
            ) : null}
          </Stack>
        </Inline>
        {!user && (
          <Grid>
            <Button
              label={t('account.signIn')}
              onPress={() => navigation.navigate('SignIn')}
              testID="account-sign-in"
            />
            <Button
              label={t('account.register')}
              look="outlined"
              onPress={() => navigation.navigate('Register')}
              testID="account-register"
            />
          </Grid>
        )}
      </Stack>
    </Card>
  )
}
