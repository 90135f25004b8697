import {screen, waitFor} from '@testing-library/react-native'

import {launchSignedIn, openSession, register} from './support/accounts'
import {expectText, HERE, openHelpAt, saveVehicles, sendHelp} from './support/help'
import {controlTime, launch, tap, type} from './support/launch'
import {network} from './support/phone/network'
import {storage} from './support/phone/storage'
import {buy, DEMO_MEMBER, stored} from './support/sales'

const emergencyNumbers = () =>
  screen.getAllByTestId(/^emergency-/).map(({props}) => props.testID.slice(-3))

test('offline, Help names the place and adds the direction, people and car, each with one tap', async () => {
  network.online = false
  saveVehicles({plate: 'BG123AB', description: 'сиви Golf 7'})
  await openHelpAt({lat: 44.003, lon: 21.297})
  expect(screen.getByTestId('help-whereabouts')).toHaveTextContent(
    '4 km severoistočno od mesta Jagodina'
  )
  await type('help-note', 'Dim')
  await tap('help-towards-nis')
  await tap('help-people-3')
  expectText(/BG123AB Dim TOWARDS Nis PEOPLE 3 CAR sivi Golf 7$/)
  await tap('help-call')
  expect(screen.getByTestId('help-read-aloud')).toHaveTextContent(
    /Jagodina.*44\.00300.*BG123AB.*сиви Golf 7/s
  )
  for (const id of ['help-towards-nis', 'help-people-3', 'help-with-car']) await tap(id)
  expectText(/BG123AB Dim$/)
})

test('what cannot be sent is named beside its field', async () => {
  await launch('help')
  await type('help-manual-location', 'Αθήνα 北京')
  expectText('HELP BREAKDOWN LOC Athina')
  expect(screen.getByTestId('help-unsendable')).toHaveTextContent(/北 京/)
})

test.each([
  ['Belgrade', {}, ['192', '193', '194']],
  ['Horgoš', {lat: 46.17, lon: 19.98}, ['112', '192', '193', '194']],
  ['Thessaloniki', {lat: 40.64, lon: 22.94}, ['112']],
])('the emergency numbers in %s', async (_name, position, numbers) => {
  await openHelpAt(position)
  expect(emergencyNumbers()).toEqual(numbers)
})

test('Accident keeps the type, and its checklist stays after sending', async () => {
  await openHelpAt()
  await tap('help-type-towing')
  await tap('help-accident')
  expectText(`HELP TOWING ${HERE} ACCIDENT`)
  expect(screen.getAllByTestId(/^(emergency-192|location-good)$/)[0].props.testID).toBe(
    'emergency-192'
  )
  await sendHelp()
  await screen.findByTestId('help-entry')
  expect(screen.getByTestId('accident-checklist')).toHaveTextContent(/Evropski izveštaj/)
})

test('a member’s number and tier go along offline, until they are taken off or expire', async () => {
  const session = await openSession(...DEMO_MEMBER)
  const {memberNumber, tier} = await stored(session, '/me/membership')
  const withMember = new RegExp(` MEMBER ${memberNumber} ${tier.toUpperCase()}`)
  await launchSignedIn('help', session)
  await waitFor(() => expectText(withMember))
  network.online = false
  await launch('help')
  expectText(withMember)
  await tap('help-with-member')
  expect(screen.getByTestId('help-sms-text')).not.toHaveTextContent(/MEMBER/)
  controlTime(Date.now() + 800 * 86_400_000)
  await launch('help')
  expect(screen.getByTestId('help-sms-text')).not.toHaveTextContent(/MEMBER/)
})

test('after only a visit to Home, the checklist has the policy and its claims number offline', async () => {
  const session = await register()
  const {policyId} = await buy(session, 'approved')
  const policy = () => stored(session, `/policies/${policyId}`)
  await waitFor(async () => expect((await policy()).status).toBe('paid'))
  await launchSignedIn('', session)
  await waitFor(() =>
    expect([...storage.values.keys()].join()).toMatch(/(?=.*companies)(?=.*policies)/)
  )
  network.online = false
  await launch('help')
  await tap('help-accident')
  const cover = screen.getByTestId('accident-cover')
  expect(cover).toHaveTextContent((await policy()).policyNumber, {exact: false})
  expect(cover).toHaveTextContent(/Prijava štete: \+?\d/)
})
