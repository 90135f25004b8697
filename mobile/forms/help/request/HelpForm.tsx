import {isStillWaiting} from '@roadside/core/help/request'
import {useCallback, useRef, useState, type ReactElement} from 'react'
import {Keyboard, type ScrollView} from 'react-native'

import {CallNotice} from '@/components/help/CallNotice'
import {EmergencyNumbers} from '@/components/help/EmergencyNumbers'
import {HelpActions} from '@/components/help/HelpActions'
import {HelpQuestion} from '@/components/help/HelpQuestion'
import {LocationCard} from '@/components/help/LocationCard'
import {ReadAloud} from '@/components/help/ReadAloud'
import {SendByHand, type ByHandReason} from '@/components/sms/SendByHand'
import {Afterwards} from '@/components/ui/Afterwards'
import {Badge} from '@/components/ui/Badge'
import {Button} from '@/components/ui/Button'
import {Screen} from '@/components/ui/Screen'
import {Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import type {PlatePickerHandle} from '@/forms/vehicles/PlatePicker'
import {useTranslate} from '@/hooks/useTranslate'
import {helpSms, isInForm} from '@/stores/help/draft'
import {useConfig} from '@/stores/settings/config'

import {HelpFields} from './HelpFields'
import {useHelpForm} from './useHelpForm'

interface Props {
  headerAccessory: ReactElement
  onSent: () => void
}

/** The position, Send and Call. They work from the stored draft, and so need not wait for its fields. */
export function HelpForm({headerAccessory, onSent}: Props): ReactElement {
  const t = useTranslate()
  const {demo, center: numbers} = useConfig()
  const help = useHelpForm()
  const {details, message, known, location, territory, center} = help
  const [unanswered] = helpSms.useUnanswered()
  const [byHand, setByHand] = useState<ByHandReason | null>(null)
  const page = useRef<ScrollView>(null)
  const checklistTop = useRef(0)
  const picker = useRef<PlatePickerHandle>(null)
  const isAccident = details.additions?.accident

  // Whatever Send, Call and Accident have to say appears at the top.
  const showTop = useCallback((): void => {
    Keyboard.dismiss()
    page.current?.scrollTo({y: 0, animated: false})
  }, [])
  const finish = (): void => {
    setByHand(null)
    onSent()
  }
  const onSend = async (): Promise<void> => {
    picker.current?.commit()
    showTop()
    const result = await help.send()
    if (result === 'sent') finish()
    else if (result !== 'repeat') setByHand(result === 'unavailable' ? 'cannotText' : null)
  }
  const onCall = (number?: string): void => {
    picker.current?.commit()
    showTop()
    void help.call(number)
  }

  const question = unanswered && (
    <HelpQuestion
      attempt={unanswered}
      onAnswered={(wasSent) => {
        if (!isInForm(unanswered.kept)) return
        if (wasSent) finish()
        else setByHand('notOpened')
      }}
    />
  )
  // A question from another day waits below the form, out of this emergency's way.
  const isQuestionRecent = unanswered && isStillWaiting(unanswered.kept, help.now)

  return (
    <Screen
      scrollRef={page}
      headerAccessory={headerAccessory}
      footer={
        <HelpActions
          send={{label: t('help.send'), onPress: () => void onSend(), testID: 'help-send'}}
          call={{onPress: () => onCall(), testID: 'help-call'}}
        />
      }
    >
      <CallNotice center={center} />
      {center.lastCall && (
        <ReadAloud
          details={details}
          age={location.age}
          car={known.car}
          memberNumber={known.memberNumber}
          onClose={center.close}
        />
      )}
      {isQuestionRecent && question}
      {byHand && (
        <SendByHand
          reason={byHand}
          number={numbers.smsNumber}
          text={message.text}
          onSent={() => {
            void help.keepAsSent()
            finish()
          }}
          onClose={() => setByHand(null)}
        />
      )}
      {demo && <Badge tone="gold" label={t('help.demo')} testID="demo-notice" />}
      {isAccident && (
        <Stack gap="none">
          <EmergencyNumbers territory={territory} />
          <Button
            label={t('accident.showSteps')}
            icon="chevron-down"
            look="plain"
            compact
            onPress={() => page.current?.scrollTo({y: checklistTop.current})}
            testID="accident-steps"
          />
        </Stack>
      )}
      <LocationCard {...location} />
      <Afterwards urgent>
        <HelpFields
          help={help}
          picker={picker}
          onAccident={showTop}
          onChecklistAt={(top) => (checklistTop.current = top)}
        >
          {!isAccident && <EmergencyNumbers territory={territory} />}
          {!isQuestionRecent && question}
          <Text variant="small" ink="soft" centered selectable>
            {t('help.centerPhone', {number: center.phoneNumber})}
          </Text>
          {center.abroadNumber && (
            <Button
              label={t('help.fromAbroad', {number: center.abroadNumber})}
              look="plain"
              compact
              onPress={() => onCall(center.abroadNumber)}
              testID="help-call-abroad"
            />
          )}
          <Text variant="caption" ink="faint" centered>
            {t('location.credit')}
          </Text>
        </HelpFields>
      </Afterwards>
    </Screen>
  )
}
