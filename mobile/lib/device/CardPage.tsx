import {usePreventRemove} from '@react-navigation/native'
import {paymentReturnPath} from '@roadside/core/payment'
import {useState, type ReactElement} from 'react'
import {useTranslation} from 'react-i18next'
import {ActivityIndicator, StyleSheet} from 'react-native'
import {WebView} from 'react-native-webview'

import {Button} from '@/components/ui/Button'
import {Notice} from '@/components/ui/Notice'
import {Outcome} from '@/components/ui/Outcome'
import {Screen} from '@/components/ui/Screen'

import {openLink} from './link'
import type {CardPageProps} from './salesTypes'

const IS_PAGE = /^(https?|about|data|blob):/i

/** Android's `intent://path#Intent;scheme=bank;…;end` is a browser's notation, unknown to Linking. */
function appLink(url: string): string {
  const [, rest, scheme] = /^intent:(.*)#Intent;(?:.*;)?scheme=([^;]+)/.exec(url) ?? []
  return scheme ? `${scheme}:${rest}` : url
}

/** The bank's page in a web view. */
export function CardPage({checkout, onLeave}: CardPageProps): ReactElement {
  const {t} = useTranslation()
  const [uri, setUri] = useState(checkout.redirectUrl)
  const [trouble, setTrouble] = useState<'page' | 'bankApp' | null>(null)
  const fail = (): void => setTrouble('page')
  usePreventRemove(true, onLeave)

  // The bank's own address may carry ours in its query.
  const isReturn = (url: string): boolean =>
    url.replace(/[?#].*/, '').endsWith(paymentReturnPath(checkout.paymentId))

  function staysInside(url: string): boolean {
    if (isReturn(url)) onLeave()
    else if (IS_PAGE.test(url)) return true
    else void openLink(appLink(url)).then((opened) => setTrouble(opened ? null : 'bankApp'))
    return false
  }

  function reload(): void {
    setUri(checkout.redirectUrl)
    setTrouble(null)
  }

  return (
    <Screen title={t('payment.cardPage')} onClose={onLeave} scrolls={trouble === 'page'}>
      {trouble === 'bankApp' && <Notice tone="caution" text={t('payment.noBankApp')} />}
      {trouble === 'page' ? (
        <Outcome
          icon="cloud-off-outline"
          tone="caution"
          title={t('payment.pageFailedTitle')}
          text={t('payment.pageFailedText')}
        >
          <Button label={t('common.retry')} icon="refresh" onPress={reload} testID="card-reload" />
        </Outcome>
      ) : (
        <WebView
          source={{uri}}
          // A link outside this list would never reach the handler below.
          originWhitelist={['*']}
          onShouldStartLoadWithRequest={({url}) => staysInside(url)}
          // Android asks nothing before a POST or the redirect that answers it.
          onLoadStart={({nativeEvent: {url}}) => isReturn(url) && onLeave()}
          // Without this, Android opens a popup where nobody can see it.
          onOpenWindow={({nativeEvent: {targetUrl}}) =>
            staysInside(targetUrl) && targetUrl.startsWith('http') && setUri(targetUrl)
          }
          onError={fail}
          onHttpError={({nativeEvent: {statusCode}}) => statusCode >= 500 && fail()}
          onRenderProcessGone={fail}
          onContentProcessDidTerminate={fail}
          startInLoadingState
          renderLoading={() => (
            <ActivityIndicator aria-label={t('common.loading')} style={StyleSheet.absoluteFill} />
          )}
          incognito
          testID="card-page"
        />
      )}
    </Screen>
  )
}
