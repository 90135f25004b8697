import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Bullet} from '@/components/ui/Bullet'
import {Card} from '@/components/ui/Card'
import {Text} from '@/components/ui/Text'

const STEPS = [
  ['hazards', 'hazard-lights'],
  ['vest', 'tshirt-v-outline'],
  ['triangle', 'triangle-outline'],
  ['barrier', 'walk'],
  ['noCallBack', 'phone'],
  ['impostors', 'tow-truck'],
] as const

export function WaitingAdvice(): ReactElement {
  const {t} = useTranslation()
  return (
    <Card stripe="caution" testID="waiting-advice">
      <Text role="heading" variant="strong">
        {t('history.waiting')}
      </Text>
      {STEPS.map(([step, icon]) => (
        <Bullet key={step} text={t(`history.${step}`)} icon={icon} ink="caution" />
      ))}
    </Card>
  )
}
