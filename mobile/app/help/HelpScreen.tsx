import {useNavigation} from '@react-navigation/native'
import {useRef, useState, type ReactElement} from 'react'
import {useTranslation} from 'react-i18next'
import {Keyboard, type ScrollView} from 'react-native'

import {CallNotice} from '@/components/help/CallNotice'
import {EmergencyNumbers} from '@/components/help/EmergencyNumbers'
import {HelpActions} from '@/components/help/HelpActions'
import {HelpQuestion} from '@/components/help/HelpQuestion'
import {LocationCard} from '@/components/help/LocationCard'
import {MessagePreview} from '@/components/help/MessagePreview'
import {SendByHand, type ByHandReason} from '@/components/sms/SendByHand'
import {Button} from '@/components/ui/Button'
import {Notice} from '@/components/ui/Notice'
import {Screen} from '@/components/ui/Screen'
import {Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {PlatePicker} from '@/components/vehicles/PlatePicker'
import {NoteField} from '@/forms/help/NoteField'
import {PlaceField} from '@/forms/help/PlaceField'
import {TypeChoice} from '@/forms/help/TypeChoice'
import {useHelpForm} from '@/forms/help/useHelpForm'
import {useCallCenter} from '@/hooks/help/useCallCenter'
import {useConfig} from '@/stores/settings/config'
import {helpSms, useHelpDraft} from '@/stores/help/draft'

function HistoryLink(): ReactElement {
  const {t} = useTranslation()
  const navigation = useNavigation()
  return (
    <Button
      label={t('help.history')}
      look="plain"
      compact
      onPress={() => navigation.navigate('HelpHistory')}
      testID="help-history"
    />
  )
}

// The screen redraws on every key and every second. These let its header and plates sit that out.
const HISTORY_LINK = <HistoryLink />
const choosePlate = (plate: string | null): void => useHelpDraft.setState({plate})

export function HelpScreen(): ReactElement {
  const {t} = useTranslation()
  const navigation = useNavigation()
  const {demo, center: numbers} = useConfig()
  const {details, message, location, send} = useHelpForm()
  const center = useCallCenter()
  const [unanswered] = helpSms.useUnanswered()
  const [byHand, setByHand] = useState<ByHandReason | null>(null)
  const page = useRef<ScrollView>(null)
  const isObstructed = location.state !== 'searching' && location.state !== 'good'

  const openHistory = (): void => navigation.navigate('HelpHistory')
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
    if (result === 'sent') openHistory()
  }
  const onCall = (): void => {
    showTop()
    void center.call(details)
  }

  return (
    <Screen
      scrollRef={page}
      headerAccessory={HISTORY_LINK}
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
          onAnswered={(wasSent) => (wasSent ? openHistory() : setByHand('notOpened'))}
        />
      )}
      {byHand && <SendByHand reason={byHand} number={numbers.smsNumber} text={message.text} />}
      {demo && <Notice tone="gold" text={t('help.demo')} testID="demo-notice" />}
      <LocationCard {...location} fix={details.fix} />
      {/* A search usually ends in a moment, and must not move the types under the thumb. */}
      <Stack style={{flexDirection: isObstructed ? 'column-reverse' : 'column'}}>
        <TypeChoice />
        <PlaceField needed={location.state !== 'good'} />
      </Stack>
      <PlatePicker plate={details.plate} onChange={choosePlate} lenient />
      <NoteField />
      <MessagePreview number={numbers.smsNumber} message={message} />
      <EmergencyNumbers />
      <Text variant="small" ink="soft" centered selectable>
        {t('help.centerPhone', {number: numbers.phoneNumber})}
      </Text>
    </Screen>
  )
}
