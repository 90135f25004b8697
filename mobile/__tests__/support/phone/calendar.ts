import {act, fireEvent, screen} from '@testing-library/react-native'
import {Platform} from 'react-native'

let shownDialog

/** Android's date dialog. On iOS the calendar is a view, and needs no double. */
export const dialog = {
  __esModule: true,
  default: {open: (options) => new Promise((answer) => (shownDialog = {...options, answer}))},
}

/** Picks the day in the open calendar, just after the phone's midnight. False if it is greyed out. */
export async function pickDay(day) {
  const timestamp = new Date(`${day}T00:05`).getTime()
  const view = Platform.OS === 'ios' && screen.UNSAFE_getByType('RNDateTimePicker')
  const {minimumDate, maximumDate} = view ? view.props : shownDialog
  const isOffered = timestamp >= minimumDate && timestamp <= maximumDate
  await act(async () => {
    if (!view)
      shownDialog.answer({action: isOffered ? 'dateSetAction' : 'dismissedAction', timestamp})
    else if (isOffered) fireEvent(view, 'change', {nativeEvent: {timestamp}})
  })
  if (view) await act(async () => fireEvent.press(screen.getByTestId('date-done')))
  return isOffered
}

/** Confirms the day that the calendar opened on, for which iOS reports no change. */
export async function acceptShownDay() {
  if (Platform.OS === 'ios') return fireEvent.press(screen.getByTestId('date-done'))
  await act(async () => shownDialog.answer({action: 'dateSetAction', timestamp: shownDialog.value}))
}
