import {useNavigation} from '@react-navigation/native'
import {cardPeriods, membershipStanding} from '@roadside/core/membership'
import {useState, type ReactElement} from 'react'

import {ReceiptAddress} from '@/components/account/ReceiptAddress'
import {Companies} from '@/components/buying/Companies'
import {TierChoice} from '@/components/buying/insurance/TierChoice'
import {MemberCard} from '@/components/buying/membership/MemberCard'
import {TierPeriods} from '@/components/buying/membership/TierPeriods'
import {OpenPaymentNotice} from '@/components/buying/payment/OpenPaymentNotice'
import {PayButton} from '@/components/buying/payment/PayButton'
import {Total} from '@/components/buying/payment/Total'
import {Afterwards} from '@/components/ui/Afterwards'
import {Bullet} from '@/components/ui/Bullet'
import {Button} from '@/components/ui/Button'
import {Card} from '@/components/ui/Card'
import {Loaded} from '@/components/ui/Loaded'
import {Outcome} from '@/components/ui/Outcome'
import {Row, RowList} from '@/components/ui/Row'
import {SampleNotice} from '@/components/ui/SampleNotice'
import {Screen} from '@/components/ui/Screen'
import {Text} from '@/components/ui/Text'
import {useNextYear} from '@/hooks/buying/useNextYear'
import {useOpenPayment} from '@/hooks/buying/useOpenPayment'
import {useServerToday} from '@/hooks/buying/useServerToday'
import {useFormat} from '@/hooks/useFormat'
import {useResource} from '@/hooks/useResource'
import {useTranslate} from '@/hooks/useTranslate'
import {MEMBERSHIP_OFFERS, MY_MEMBERSHIP} from '@/lib/api/resources'
import {useUser} from '@/stores/account/session'
import {membershipOrder} from '@/stores/buying/orders'

export function MembershipScreen(): ReactElement {
  const t = useTranslate()
  const format = useFormat()
  const navigation = useNavigation()
  const user = useUser()
  const today = useServerToday()
  const offers = useResource(MEMBERSHIP_OFFERS)
  const membership = useResource(MY_MEMBERSHIP)
  const [chosen, setChosen] = useState<string>()
  const {kind} = membershipStanding(membership.data, today)
  const held = kind === 'guest' ? null : membership.data
  const [running, ...later] = held ? cardPeriods(held, today) : []
  const validTo = useNextYear(user ? membership.data : null)
  const paymentId = useOpenPayment('membership')?.id
  const tiers = offers.data ?? []
  const tier =
    tiers.find(({id}) => id === (chosen ?? later.at(-1)?.tier ?? membership.data?.tier)) ?? tiers[0]

  // Until it is known whether the driver is a member, neither the button nor the date can be right.
  const footer = tier && validTo && (
    <>
      {!paymentId && (
        <Total
          priceRsd={tier.priceRsd}
          period={t('membership.willLast', {day: format.day(validTo)})}
        />
      )}
      {user ? (
        <PayButton
          order={membershipOrder(tier.id, tier.priceRsd, validTo)}
          label={t(held ? 'membership.renew' : 'membership.join')}
          icon="lock-outline"
          open={paymentId ? {paymentId, testID: 'membership-payment'} : null}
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
      <ReceiptAddress />
      <Companies purpose="membership" />
      <SampleNotice />
    </>
  ) : (
    <Outcome icon="card-account-details-outline" tone="neutral" title={t('insurance.noProducts')} />
  )
  // One banner about the connection is enough.
  const offer = membership.failure ? (
    tier && choice
  ) : (
    <Loaded resource={offers}>{() => choice}</Loaded>
  )

  return (
    <Screen footer={footer} onPull={() => Promise.all([membership.refresh(), offers.refresh()])}>
      <OpenPaymentNotice purpose="membership" />
      {user && (
        <Loaded resource={membership}>
          {() =>
            held &&
            running &&
            kind !== 'guest' && (
              <>
                <MemberCard membership={held} standing={kind} running={running} />
                {later.length > 0 && (
                  <Card testID="member-later">
                    <Text variant="smallStrong">{t('membership.paidAhead')}</Text>
                    <TierPeriods periods={later} />
                  </Card>
                )}
              </>
            )
          }
        </Loaded>
      )}
      {!membership.data?.cardLinked && (
        <RowList>
          <Row
            icon="card-account-details-outline"
            tone="gold"
            title={t('screens.LinkCard')}
            onPress={() => navigation.navigate('LinkCard')}
            testID="membership-link-card"
          />
        </RowList>
      )}
      {held ? <Afterwards>{offer}</Afterwards> : offer}
    </Screen>
  )
}
