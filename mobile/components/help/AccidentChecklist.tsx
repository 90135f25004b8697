import {memo, type ReactElement} from 'react'

import {Card} from '@/components/ui/Card'
import {Inline, Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useTranslate} from '@/hooks/useTranslate'

import {OwnCover} from './OwnCover'

const STEPS = ['safety', 'injuries', 'police', 'statement', 'evidence', 'insurer'] as const

export const AccidentChecklist = memo(function AccidentChecklist({
  plate,
}: {
  plate: string | null
}): ReactElement {
  const t = useTranslate()
  return (
    <Card stripe="danger" testID="accident-checklist">
      <Text role="heading" variant="strong">
        {t('accident.title')}
      </Text>
      {STEPS.map((step, index) => (
        <Inline key={step} align="flex-start">
          <Text variant="figureSmall" ink="danger">
            {index + 1}
          </Text>
          <Stack gap="none" fill>
            <Text variant="smallStrong">{t(`accident.${step}`)}</Text>
            <Text variant="small" ink="soft">
              {t(`accident.${step}Text`)}
            </Text>
          </Stack>
        </Inline>
      ))}
      <OwnCover plate={plate} />
      <Text variant="caption" ink="faint">
        {t('accident.caveat')}
      </Text>
    </Card>
  )
})
