import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {ConfirmEmailNotice} from '@/components/account/ConfirmEmailNotice'
import {LanguageChoice} from '@/components/account/LanguageChoice'
import {PrivacyLink} from '@/components/account/PrivacyLink'
import {ProfileCard} from '@/components/account/ProfileCard'
import {SignOutButton} from '@/components/account/SignOutButton'
import {SyncNotices} from '@/components/account/SyncNotices'
import {Afterwards} from '@/components/ui/Afterwards'
import type {IconName} from '@/components/ui/Icon'
import {Row, RowList} from '@/components/ui/Row'
import {Screen} from '@/components/ui/Screen'
import {Section} from '@/components/ui/Section'
import {useSync} from '@/hooks/account/useSync'
import {useTranslate} from '@/hooks/useTranslate'
import {useExpiredUserId, useUser} from '@/stores/account/session'
import type {Tone} from '@/styles/palette'

const LINKS = {
  Vehicles: {icon: 'car-outline'},
  HelpHistory: {icon: 'history'},
  Policies: {icon: 'shield-check-outline'},
  Reminders: {icon: 'bell-outline'},
  Membership: {icon: 'card-account-details-outline'},
  About: {icon: 'information-outline', tone: 'neutral'},
  ChangeName: {icon: 'account-outline', tone: 'neutral'},
  ChangeEmail: {icon: 'email-outline', tone: 'neutral'},
  ChangePassword: {icon: 'lock-outline', tone: 'neutral'},
  DeleteAccount: {icon: 'account-remove-outline', tone: 'neutral'},
} satisfies Record<string, {icon: IconName; tone?: Tone}>

function Link({to}: {to: keyof typeof LINKS}): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  return (
    <Row
      {...LINKS[to]}
      title={t(`screens.${to}`)}
      onPress={() => navigation.navigate(to)}
      testID={`account-to-${to}`}
    />
  )
}

export function AccountScreen(): ReactElement {
  const t = useTranslate()
  const user = useUser()
  // Someone whose session has ended must be able to leave too, before handing the phone on.
  const expiredId = useExpiredUserId()
  const personId = user?.id ?? expiredId
  const sync = useSync()
  return (
    <Screen>
      <ProfileCard user={user} />
      {user?.emailConfirmed === false && <ConfirmEmailNotice key={user.email} email={user.email} />}
      <SyncNotices sync={sync} />
      <RowList>
        <Link to="Vehicles" />
        <Link to="HelpHistory" />
        <Link to="Policies" />
        <Link to="Membership" />
        <Link to="About" />
        <Link to="Reminders" />
      </RowList>
      <LanguageChoice />
      <Afterwards>
        {user && (
          <Section title={t('account.settings')}>
            <RowList>
              <Link to="ChangeName" />
              {user.hasPassword && <Link to="ChangeEmail" />}
              {user.hasPassword && <Link to="ChangePassword" />}
              <Link to="DeleteAccount" />
            </RowList>
          </Section>
        )}
        {personId && <SignOutButton userId={personId} />}
        <PrivacyLink />
      </Afterwards>
    </Screen>
  )
}
