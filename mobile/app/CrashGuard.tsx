import {centerNumbers} from '@roadside/core/help/center'
import {Component, type ReactElement, type ReactNode} from 'react'
import {ScrollView} from 'react-native'
import {SafeAreaView} from 'react-native-safe-area-context'

import {EmergencyNumbers} from '@/components/help/EmergencyNumbers'
import {Button} from '@/components/ui/Button'
import {Outcome} from '@/components/ui/Outcome'
import {Text} from '@/components/ui/Text'
import {useTranslate} from '@/hooks/useTranslate'
import {queryClient} from '@/lib/api/queryClient'
import {dial} from '@/lib/device/dialer'
import {forgetCopies} from '@/lib/storage/copies'
import {useConfig} from '@/stores/settings/config'
import {SPACE} from '@/styles/metrics'

function Crashed({onRetry}: {onRetry: () => void}): ReactElement {
  const t = useTranslate()
  const [phoneNumber, abroadNumber] = centerNumbers(useConfig().center, 'unsure')
  return (
    <SafeAreaView role="main" style={{flex: 1}}>
      <ScrollView contentContainerStyle={{padding: SPACE.lg, gap: SPACE.md}}>
        <Text role="heading" aria-level={1} variant="heading">
          {t('screens.Home')}
        </Text>
        <Outcome
          icon="alert-outline"
          tone="danger"
          title={t('common.crashed')}
          text={t('common.crashedAdvice')}
        >
          <Text variant="figureLarge" selectable>
            {phoneNumber}
          </Text>
        </Outcome>
        <Button
          label={t('help.call')}
          icon="phone"
          tone="danger"
          onPress={() => void dial(phoneNumber)}
          testID="crash-call"
        />
        {abroadNumber && (
          <Button
            label={t('help.fromAbroad', {number: abroadNumber})}
            look="plain"
            onPress={() => void dial(abroadNumber)}
          />
        )}
        <Button label={t('common.retry')} look="outlined" onPress={onRetry} />
        <EmergencyNumbers territory="unsure" />
      </ScrollView>
    </SafeAreaView>
  )
}

/** Whatever breaks in a screen, the driver can still call. */
export class CrashGuard extends Component<{children: ReactNode}, {crashed: boolean}> {
  override state = {crashed: false}

  static getDerivedStateFromError(): {crashed: boolean} {
    return {crashed: true}
  }

  // Server data is the likeliest cause, and the one thing that can be dropped without loss.
  private readonly retry = (): void => {
    queryClient.removeQueries({type: 'inactive'})
    forgetCopies().catch(() => {})
    this.setState({crashed: false})
  }

  override render(): ReactNode {
    return this.state.crashed ? <Crashed onRetry={this.retry} /> : this.props.children
  }
}
