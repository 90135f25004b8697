import {awaitsPatrol, isAccident, type Incident} from '@roadside/core/help/incident'
import type {ReactElement} from 'react'

import {Bullet} from '@/components/ui/Bullet'
import {Card} from '@/components/ui/Card'
import {Text} from '@/components/ui/Text'
import {useTranslate} from '@/hooks/useTranslate'

import {AccidentChecklist} from './AccidentChecklist'

const STEPS = [
  ['hazards', 'hazard-lights'],
  ['vest', 'tshirt-v-outline'],
  ['triangle', 'triangle-outline'],
  ['barrier', 'walk'],
  ['noCallBack', 'phone'],
  ['impostors', 'tow-truck'],
] as const

export function WaitingAdvice({incident}: {incident: Incident}): ReactElement | null {
  const t = useTranslate()
  const wasTexted = incident.requests.some(({channel}) => channel === 'sms')
  const steps = STEPS.filter(([step]) =>
    step === 'noCallBack' ? wasTexted : awaitsPatrol(incident)
  )
  if (steps.length === 0) return null
  return (
    <>
      <Card stripe="caution" testID="waiting-advice">
        <Text role="heading" variant="strong">
          {t('history.waiting')}
        </Text>
        {steps.map(([step, icon]) => (
          <Bullet key={step} text={t(`history.${step}`)} icon={icon} ink="caution" />
        ))}
      </Card>
      {isAccident(incident) && <AccidentChecklist plate={incident.plate} />}
    </>
  )
}
