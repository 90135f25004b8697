import {useState, type ReactElement} from 'react'

import {Card} from '@/components/ui/Card'
import {Icon} from '@/components/ui/Icon'
import {Inline} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {Touchable} from '@/components/ui/Touchable'
import {useTranslate} from '@/hooks/useTranslate'
import {SPACE} from '@/styles/metrics'

interface Props {
  /** The text, or what to show while the phone lacks it. */
  terms: string | ReactElement
  withdrawalDays: number
}

/** The terms, folded until asked for. */
export function Terms({terms, withdrawalDays}: Props): ReactElement {
  const t = useTranslate()
  const [open, setOpen] = useState(false)
  return (
    <Card style={{paddingVertical: 0, gap: 0}}>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} testID="terms-toggle">
        <Inline gap="md">
          <Icon name="file-document-outline" size={20} ink="brand" />
          <Text variant="smallStrong" ink="brand" fill>
            {t('insurance.terms')}
          </Text>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={20} ink="faint" />
        </Inline>
      </Touchable>
      {open && typeof terms !== 'string' && terms}
      {open && typeof terms === 'string' && (
        <Text variant="small" selectable style={{paddingBottom: SPACE.lg}} testID="terms-text">
          {terms}
          {'\n\n'}
          {withdrawalDays > 0
            ? t('insurance.withdrawWithin', {count: withdrawalDays})
            : t('insurance.withdrawBeforeStart')}
        </Text>
      )}
    </Card>
  )
}
