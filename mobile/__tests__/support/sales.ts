import {screen} from '@testing-library/react-native'

import {salesOf} from '../../../e2e/support/sales'

import {callAs} from './accounts'
import {tap} from './launch'
import {network} from './phone/network'

export {DEMO_MEMBER, inDays} from '../../../e2e/support/sales'

export const {buy, visitBank} = salesOf(callAs, network.fetch)

export const stored = (session, path) => callAs(session, 'GET', path)

export const see = async (testId) => expect(await screen.findByTestId(testId)).toBeVisible()

export async function submitPurchase() {
  await tap('purchase-terms')
  await tap('purchase-submit')
}

/** Answers one call in the server's place, with a problem that a shared server cannot be made to have. */
export function refuseOnce(path, status, name, detail, more = {}) {
  network.intercept = (pathname, {method}) => {
    if (pathname !== path || method !== 'POST') return undefined
    network.intercept = null
    return Response.json(
      {type: `/problems/${name}`, title: name, status, detail, ...more},
      {status}
    )
  }
}

/** Makes the app see another answer to a GET, as an outdated copy would show it. */
export function alterAnswer(path, alter) {
  network.intercept = async (pathname, {method, headers}) => {
    if (pathname !== path || method !== 'GET') return undefined

    const answer = await network.fetch(path, {headers: {...headers, 'If-None-Match': ''}})
    return Response.json(alter(await answer.json()))
  }
}
