import {act} from '@testing-library/react-native'
import {useEffect, useState} from 'react'
import {Platform, Pressable, View} from 'react-native'

import {network} from './network'

let latestProps
let allowed

const emit = (name, nativeEvent) =>
  latestProps[name]?.({nativeEvent, persist() {}, isDefaultPrevented: () => false})

function mayLoad(url) {
  emit('onShouldStartLoadWithRequest', {url, lockIdentifier: 1})
  return allowed
}

/** Answers the page's controls, following redirects as the platform does. */
async function load(url, method = 'GET', afterPost = method === 'POST') {
  const isSilent = afterPost && Platform.OS === 'android'
  if (!isSilent && !mayLoad(url)) return null
  emit('onLoadingStart', {url})
  const response =
    network.online && (await network.fetch(url, {method, redirect: 'manual'}).catch(() => null))
  if (!response) return void emit('onLoadingError', {url, code: -2, description: 'No connection'})
  const html = await response.text()
  const location = response.headers.get('Location')
  if (location) return load(new URL(location, url).href, 'GET', afterPost)
  emit('onLoadingFinish', {url})
  return [...html.matchAll(/data-testid="([^"]+)" (formaction|href)="([^"]+)"/g)].map(
    ([, testID, kind, target]) => ({
      testID,
      url: new URL(target, url).href,
      method: kind === 'href' ? 'GET' : 'POST',
    })
  )
}

/** Loads real pages from the stand-in, and draws their buttons and links under the same test ids. */
function NativeWebView(props) {
  const [controls, setControls] = useState([])
  const {uri} = props.newSource
  useEffect(() => {
    latestProps = props
  })
  const visit = async (url, method) => setControls((await load(url, method)) ?? [])
  useEffect(() => void load(uri).then((found) => setControls(found ?? [])), [uri])
  return (
    <View testID={props.testID}>
      {controls.map(({testID, url, method}) => (
        <Pressable key={testID} testID={testID} onPress={() => visit(url, method)} />
      ))}
    </View>
  )
}

/** What a bank's page can do that the stand-in's does not. */
export const webView = {
  address: () => latestProps.newSource.uri,
  followLink: (url) => act(async () => void mayLoad(url)),
  openPopup: (targetUrl) => act(async () => emit('onOpenWindow', {targetUrl})),
}

export const native = {__esModule: true, default: NativeWebView, Commands: {}}
export const nativeModule = {
  __esModule: true,
  default: {shouldStartLoadWithLockIdentifier: (answer) => void (allowed = answer)},
}
