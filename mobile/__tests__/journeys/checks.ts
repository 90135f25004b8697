import {isStillWaiting} from '@roadside/core/help/request'
import {screen, waitFor} from '@testing-library/react-native'

import {signedInId} from '@/stores/account/session'
import {useHelpHistory} from '@/stores/help/history'
import {useParkingSessions} from '@/stores/parking/sessions'
import {copyOf} from '@/stores/sync/accountCopy'
import {useVehicles} from '@/stores/vehicles/vehicles'

import {stored} from '../support/sales'

import {HARDWARE, inFront} from './world'

/** Every word and field's value, in hidden tabs and covered screens too. */
function textOf(node) {
  if (typeof node === 'string') return node
  return [node.props.value, ...node.children.map(textOf)].filter(Boolean).join(' ')
}

export function expectNothingOfAnother({phone: {user, guest, typed}, marks}) {
  const others = marks.filter(
    (mark) => ![user?.marks, guest.marks, typed].some((own) => own?.has(mark))
  )
  const foundIn = (text) => others.filter((mark) => text.includes(mark))
  const onScreen = foundIn(textOf(screen.UNSAFE_root))
  const inStorage = foundIn(JSON.stringify(HARDWARE.map((part) => [...part])))
  expect({onScreen, inStorage}).toEqual({onScreen: [], inStorage: []})
}

/** Answers the text, if Help is in front. */
export function expectHelpTextToMatch() {
  if (inFront() !== 'Help') return undefined
  const text = textOf(screen.getByTestId('help-sms-text'))
  const chosen = screen
    .queryAllByTestId(/^plate-BG/)
    .filter((chip) => chip.props.accessibilityState.checked)
    .map((chip) => chip.props.testID.slice('plate-'.length))
  expect(text.match(/BG\d+ZA/g) ?? []).toEqual(chosen)
  const shownLat = textOf(screen.queryByTestId('help-coordinates') ?? '').match(/44[.,]\d{5}/)?.[0]
  expect(text.match(/LAT (\S+)/)?.[1]).toBe(shownLat?.replace(',', '.'))
  return text
}

export function expectNothingMissing({phone}) {
  const plates = useParkingSessions.getState().map(({plate}) => plate)
  expect(plates).toEqual(expect.arrayContaining(phone.parked))

  const isWhole = signedInId() ? copyOf(signedInId()).pulledAt !== null : !phone.user
  const notes = (phone.user ?? phone.guest).requests
    .filter(({madeOn}) => madeOn === phone)
    .filter(
      ({sentAt}) => isWhole || isStillWaiting({sentAt: new Date(sentAt).toISOString()}, Date.now())
    )
    .map(({note}) => note)
  expect(useHelpHistory.getState().map(({note}) => note)).toEqual(expect.arrayContaining(notes))

  if (signedInId() && !isWhole) return
  for (const [id, vehicle] of (signedInId() ? phone.user : phone.guest).vehicles) {
    if (vehicle.isDeleted) continue
    const shown = useVehicles.getState().find((one) => one.id === id)
    if (shown || vehicle.addedOn === phone) expect(shown?.[phone.edits]).toBe(vehicle[phone.edits])
  }
}

export async function expectServerToHaveAll({session, vehicles, requests, paid}) {
  const named = (all) => all.map(({plate, nickname}) => `${plate} ${nickname}`).sort()
  const notes = (all) => all.map(({note}) => note).sort()
  const kept = [...vehicles.values()].filter(({isDeleted}) => !isDeleted)
  expect(named(await stored(session, '/vehicles'))).toEqual(named(kept))
  expect(notes(await stored(session, '/help-requests'))).toEqual(notes(requests))
  await waitFor(async () => {
    const payments = await stored(session, '/payments')
    expect(payments.filter(({status}) => status === 'captured')).toHaveLength(paid.size)
  })
}
