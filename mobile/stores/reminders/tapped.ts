import {notifier} from '@/lib/device/notifier'
import {navigator} from '@/lib/navigation/navigate'

import {MEMBERSHIP_SUBJECT, readReminderId} from './wanted'

/** Opens the task of a reminder that was tapped, over whatever the driver had in hand. */
export function openTappedReminder(): void {
  // A tap that launches the app waits with the system until there are screens.
  if (!navigator.isReady()) return
  const {topic, subjectId} = readReminderId(notifier.takeTapped() ?? '')
  if (topic === 'parking') navigator.navigate('Parking')
  else if (subjectId === MEMBERSHIP_SUBJECT) navigator.navigate('Membership')
  else if (subjectId) navigator.navigate('Policy', {id: subjectId})
}
