import {companyIn} from '@roadside/core/companies'
import {isKnown} from '@roadside/core/contract/fields'
import {
  MEMBERSHIP_STATUSES,
  type Membership,
  type TierPeriod,
} from '@roadside/core/contract/membership'
import type {MembershipStanding} from '@roadside/core/membership'
import type {ReactElement} from 'react'
import {View} from 'react-native'
import QRCode from 'react-native-qrcode-svg'

import {Badge} from '@/components/ui/Badge'
import {Inline, Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useTierName} from '@/hooks/buying/useTierName'
import {useFormat} from '@/hooks/useFormat'
import {useResource} from '@/hooks/useResource'
import {useTranslate} from '@/hooks/useTranslate'
import {COMPANIES} from '@/lib/api/resources'
import {CORNER, SPACE} from '@/styles/metrics'
import {PALETTES} from '@/styles/palette'
import {themedStyles} from '@/styles/theme'
import {useTextScale, type TextVariant} from '@/styles/typography'

import {STANDING_TONES} from './standingTones'

interface Props {
  membership: Membership
  standing: Exclude<MembershipStanding['kind'], 'guest'>
  /** The tier that holds today, with its own last day. */
  running: TierPeriod
}

export function MemberCard({membership, standing, running}: Props): ReactElement {
  const t = useTranslate()
  const styles = useStyles()
  const format = useFormat()
  const {holderName, memberNumber, status} = membership
  const tierName = useTierName()
  const association = companyIn(useResource(COMPANIES).data, 'association')
  const line = (
    label: string,
    value: string,
    variant: TextVariant,
    testID: string
  ): ReactElement => (
    <Stack gap="none">
      <Text variant="caption" style={styles.ink}>
        {label}
      </Text>
      <Text variant={variant} selectable style={styles.ink} testID={testID}>
        {value}
      </Text>
    </Stack>
  )
  return (
    <Stack style={styles.card} testID="member-card">
      <Inline spread wrap>
        <Text variant="label" style={styles.gold}>
          {t('membership.card')}
        </Text>
        {isKnown(MEMBERSHIP_STATUSES, status) && (
          <Badge
            label={t(`membership.${standing}`)}
            tone={STANDING_TONES[standing]}
            testID="member-standing"
          />
        )}
      </Inline>
      <Text variant="heading" style={styles.ink}>
        {holderName}
      </Text>
      <Inline spread wrap align="flex-end" gap="md">
        <Stack gap="sm" style={{flexBasis: 100 * useTextScale(), flexGrow: 1}}>
          {line(t('insurance.tier'), tierName(running.tier), 'strong', 'member-tier')}
          {line(t('membership.number'), memberNumber ?? '', 'figure', 'member-number')}
          {line(t('membership.validTo'), format.day(running.validTo), 'strong', 'member-valid-to')}
        </Stack>
        {memberNumber && (
          <View
            accessible
            role="img"
            aria-label={t('membership.qr', {number: memberNumber})}
            style={styles.qr}
            testID="member-qr"
          >
            <QRCode value={memberNumber} size={100} />
          </View>
        )}
      </Inline>
      {association && (
        <Text variant="caption" style={styles.ink} testID="member-issuer">
          {[association.name, association.supportPhone].filter(Boolean).join(' · ')}
        </Text>
      )}
    </Stack>
  )
}

// The card keeps its colours at night, as a printed one would: a scanner needs dark on white.
const {navy, gold, card} = PALETTES.light

const useStyles = themedStyles((palette) => ({
  card: {
    padding: SPACE.lg,
    borderRadius: CORNER.sheet,
    borderWidth: 1,
    borderColor: palette.navy.fill,
    backgroundColor: navy.fill,
  },
  ink: {color: navy.onFill},
  gold: {color: gold.fill},
  qr: {padding: SPACE.lg, borderRadius: CORNER.control, backgroundColor: card},
}))
