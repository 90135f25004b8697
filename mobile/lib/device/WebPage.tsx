import type {ReactElement} from 'react'
import {WebView} from 'react-native-webview'

interface Props {
  uri: string
  /** Asked before each link is followed, whatever its scheme. */
  mayLoad: (url: string) => boolean
  /** Android does not ask `mayLoad` before a POST, or the redirect that answers it. */
  onLoadStart: (url: string) => void
  /** Left to itself, Android opens a popup where nobody can see it. */
  onPopup: (url: string) => void
  onFailure: () => void
  renderLoading: () => ReactElement
  testID: string
}

/** Another site's page inside the app, which keeps no cookies. Phones only. */
export function WebPage({
  uri,
  mayLoad,
  onLoadStart,
  onPopup,
  onFailure,
  ...props
}: Props): ReactElement {
  return (
    <WebView
      {...props}
      source={{uri}}
      // A link outside this list would never reach the handler below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({url}) => mayLoad(url)}
      onLoadStart={({nativeEvent: {url}}) => onLoadStart(url)}
      onOpenWindow={({nativeEvent: {targetUrl}}) => onPopup(targetUrl)}
      onError={onFailure}
      onHttpError={({nativeEvent: {statusCode}}) => statusCode >= 500 && onFailure()}
      onRenderProcessGone={onFailure}
      onContentProcessDidTerminate={onFailure}
      startInLoadingState
      incognito
    />
  )
}
