import {useCallback, useRef, useState, type ReactElement} from 'react'
import {useTranslation} from 'react-i18next'
import {Keyboard, type ScrollView} from 'react-native'

import {CallNotice} from '@/components/help/CallNotice'
import {EmergencyNumbers} from '@/components/help/EmergencyNumbers'
import {HelpActions} from '@/components/help/HelpActions'
import {HelpQuestion} from '@/components/help/HelpQuestion'
import {LocationCard} from '@/components/help/LocationCard'
import {MessagePreview} from '@/components/help/MessagePreview'
import {SendByHand, type ByHandReason} from '@/components/sms/SendByHand'
import {Notice} from '@/components/ui/Notice'
import {Screen} from '@/components/ui/Screen'
import {Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {PlatePicker} from '@/forms/vehicles/PlatePicker'
import {useCallCenter} from '@/hooks/help/useCallCenter'
import {helpSms} from '@/stores/help/draft'
import {useConfig} from '@/stores/settings/config'

import {NoteField} from './NoteField'
import {PlaceField} from './PlaceField'
import {TypeChoice} from './TypeChoice'
import {useHelpForm} from './useHelpForm'

interface Props {
  headerAccessory: ReactElement
  onSent: () => void
}

/** It redraws on every key and every second, so its parts are memoised and get steady props. */
export function HelpForm({headerAccessory, onSent}: Props): ReactElement {
  const {t} = useTranslation()
  const {demo, center: numbers} = useConfig()
  const {form, details, message, location, send} = useHelpForm()
  const center = useCallCenter()
  const [unanswered] = helpSms.useUnanswered()
  const [byHand, setByHand] = useState<ByHandReason | null>(null)
  const page = useRef<ScrollView>(null)
  const choosePlate = useCallback((plate: string | null) => form.setValue('plate', plate), [form])
  const isObstructed = location.state !== 'searching' && location.state !== 'good'

  // Whatever Send and Call have to say appears at the top.
  const showTop = (): void => {
    Keyboard.dismiss()
    page.current?.scrollTo({y: 0, animated: false})
  }
  const onSend = async (): Promise<void> => {
    showTop()
    const result = await send()
    if (result === 'repeat') return
    setByHand(result === 'unavailable' ? 'cannotText' : null)
    if (result === 'sent') onSent()
  }
  const onCall = (): void => {
    showTop()
    void center.call(details)
  }

  return (
    <Screen
      scrollRef={page}
      headerAccessory={headerAccessory}
      footer={
        <HelpActions
          send={{label: t('help.send'), onPress: () => void onSend(), testID: 'help-send'}}
          call={{onPress: onCall, testID: 'help-call'}}
        />
      }
    >
      <CallNotice center={center} position={details.fix} />
      {unanswered && (
        <HelpQuestion
          attempt={unanswered}
          onAnswered={(wasSent) => (wasSent ? onSent() : setByHand('notOpened'))}
        />
      )}
      {byHand && <SendByHand reason={byHand} number={numbers.smsNumber} text={message.text} />}
      {demo && <Notice tone="gold" text={t('help.demo')} testID="demo-notice" />}
      <LocationCard {...location} fix={details.fix} />
      {/* A search usually ends in a moment, and must not move the types under the thumb. */}
      <Stack style={{flexDirection: isObstructed ? 'column-reverse' : 'column'}}>
        <TypeChoice control={form.control} />
        <PlaceField control={form.control} needed={location.state !== 'good'} />
      </Stack>
      <PlatePicker plate={details.plate} onChange={choosePlate} lenient />
      <NoteField form={form} />
      <MessagePreview number={numbers.smsNumber} message={message} />
      <EmergencyNumbers />
      <Text variant="small" ink="soft" centered selectable>
        {t('help.centerPhone', {number: numbers.phoneNumber})}
      </Text>
    </Screen>
  )
}
