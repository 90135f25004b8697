import {usePreventRemove} from '@react-navigation/native'
import {paymentReturnPath} from '@roadside/core/payment'
import {useState, type ReactElement} from 'react'
import {ActivityIndicator, StyleSheet} from 'react-native'

import {Button} from '@/components/ui/Button'
import {Notice} from '@/components/ui/Notice'
import {Outcome} from '@/components/ui/Outcome'
import {Screen} from '@/components/ui/Screen'
import {useTranslate} from '@/hooks/useTranslate'
import {openLink} from '@/lib/device/link'
import type {CardPageProps} from '@/lib/device/types'
import {WebPage} from '@/lib/device/WebPage'

const IS_PAGE = /^(https?|about|data|blob):/i

/** Android's `intent://path#Intent;scheme=bank;…;end` is a browser's notation, unknown to Linking. */
function appLink(url: string): string {
  const [, rest, scheme] = /^intent:(.*)#Intent;(?:.*;)?scheme=([^;]+)/.exec(url) ?? []
  return scheme ? `${scheme}:${rest}` : url
}

/** The bank's page in a web view. */
export function CardPage({checkout, onLeave}: CardPageProps): ReactElement {
  const t = useTranslate()
  const [uri, setUri] = useState(checkout.redirectUrl)
  const [trouble, setTrouble] = useState<'page' | 'bankApp' | null>(null)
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
        <WebPage
          uri={uri}
          mayLoad={staysInside}
          onLoadStart={(url) => isReturn(url) && onLeave()}
          onPopup={(url) => staysInside(url) && url.startsWith('http') && setUri(url)}
          onFailure={() => setTrouble('page')}
          renderLoading={() => (
            <ActivityIndicator aria-label={t('common.loading')} style={StyleSheet.absoluteFill} />
          )}
          testID="card-page"
        />
      )}
    </Screen>
  )
}
