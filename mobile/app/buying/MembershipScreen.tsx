import {useNavigation} from '@react-navigation/native'
import type {MembershipTierId} from '@roadside/core/contract/membershipTiers'
import {membershipStanding, renewedValidity} from '@roadside/core/membership'
import {useState, type ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {TierChoice} from '@/components/buying/insurance/TierChoice'
import {MemberCard} from '@/components/buying/membership/MemberCard'
import {OpenPaymentNotice} from '@/components/buying/payment/OpenPaymentNotice'
import {PayButton} from '@/components/buying/payment/PayButton'
import {Total} from '@/components/buying/payment/Total'
import {Bullet} from '@/components/ui/Bullet'
import {Button} from '@/components/ui/Button'
import {Card} from '@/components/ui/Card'
import {Loaded} from '@/components/ui/Loaded'
import {Outcome} from '@/components/ui/Outcome'
import {SampleNotice} from '@/components/ui/SampleNotice'
import {Screen} from '@/components/ui/Screen'
import {Text} from '@/components/ui/Text'
import {useFormat} from '@/hooks/useFormat'
import {useResource} from '@/hooks/useResource'
import {useToday} from '@/hooks/useToday'
import {MEMBERSHIP_OFFERS, MY_MEMBERSHIP} from '@/lib/api/resources'
import {useUser} from '@/stores/account/session'
import {membershipOrder} from '@/stores/buying/orders'

export function MembershipScreen(): ReactElement {
  const {t} = useTranslation()
  const format = useFormat()
  const navigation = useNavigation()
  const user = useUser()
  const today = useToday()
  const offers = useResource(MEMBERSHIP_OFFERS)
  const membership = useResource(MY_MEMBERSHIP)
  const [chosen, setChosen] = useState<MembershipTierId>()
  const {kind} = membershipStanding(membership.data, today)
  const held = kind === 'guest' ? null : membership.data
  const tiers = offers.data ?? []
  const tier = tiers.find(({id}) => id === (chosen ?? membership.data?.tier)) ?? tiers[0]

  // Until it is known whether the driver is a member, neither the button nor the date can be right.
  const footer = tier && (!user || membership.data !== undefined) && (
    <>
      <Total
        priceRsd={tier.priceRsd}
        period={t('membership.willLast', {day: format.day(renewedValidity(held, today).validTo)})}
      />
      {user ? (
        <PayButton
          order={membershipOrder(tier.id, tier.priceRsd)}
          label={t(held ? 'membership.renew' : 'membership.join')}
          icon="lock-outline"
          testID="membership-buy"
        />
      ) : (
        <Button
          label={t('membership.signInToJoin')}
          icon="login"
          onPress={() => navigation.navigate('SignIn')}
          testID="membership-sign-in"
        />
      )}
    </>
  )

  const choice = tier ? (
    <>
      <TierChoice
        label={t(held ? 'membership.chooseToRenew' : 'membership.chooseToJoin')}
        tiers={tiers}
        chosen={tiers.indexOf(tier)}
        onChoose={(index) => setChosen(tiers[index]?.id)}
      />
      <Card>
        <Text variant="strong">{tier.summary}</Text>
        {tier.benefits.map((text) => (
          <Bullet key={text} text={text} />
        ))}
      </Card>
      <SampleNotice />
    </>
  ) : (
    <Outcome icon="card-account-details-outline" tone="neutral" title={t('insurance.noProducts')} />
  )

  return (
    <Screen footer={footer} onPull={() => Promise.all([membership.refresh(), offers.refresh()])}>
      <OpenPaymentNotice purpose="membership" />
      {user && (
        <Loaded resource={membership}>
          {() =>
            held &&
            kind !== 'guest' && (
              <MemberCard
                membership={held}
                standing={kind}
                tierName={tiers.find(({id}) => id === held.tier)?.name}
              />
            )
          }
        </Loaded>
      )}
      {/* One banner about the connection is enough. */}
      {membership.failure ? tier && choice : <Loaded resource={offers}>{() => choice}</Loaded>}
    </Screen>
  )
}
