import * as z from 'zod/mini'

import {storedRecord} from '@/lib/storage/records'
import {helpSms} from '@/stores/help/draft'
import {parkingSms, useParkingSessions} from '@/stores/parking/sessions'

import {personId} from './session'

// At a 401, version 1 moved these lists to records of their own, under their user's id.
const LISTS = Object.entries({
  parking: useParkingSessions,
  'parking-sms': parkingSms.useAttempts,
  'help-sms': helpSms.useAttempts,
}).map(([name, list]) => ({
  list,
  byUser: storedRecord(`shelved/${name}`, {
    owner: 'phone',
    schema: () => z.record(z.string(), z.unknown()),
    empty: {},
  }),
}))

/** Puts the person's items back. The list is written first, so a crash loses none. */
export function restoreVersion1Lists(): Promise<unknown> {
  const userId = personId() ?? ''
  return Promise.all(
    LISTS.flatMap(({list, byUser}) => {
      const {[userId]: value, ...others} = byUser.getState()
      return value ? [list.takeIn({version: 1, value}), byUser.save(others)] : []
    })
  )
}
