import type * as z from 'zod/mini'

import {CAMERA_GROUPS, cameraSchema, type Camera} from '../../contract/cameras'
import type {Catalogue} from '../definition'
import {optional, record, required, withDefault} from '../fields/field'
import {latitude, longitude} from '../fields/numbers'
import {line, say} from '../fields/texts'
import {identifier, mediaAddress, oneOf, yesOrNo} from '../fields/words'

const stored = record({
  id: required(identifier),
  name: required(line),
  group: required(oneOf(CAMERA_GROUPS)),
  streamUrl: required(mediaAddress),
  snapshotUrl: optional(mediaAddress),
  lat: required(latitude),
  lon: required(longitude),
  online: withDefault<boolean, boolean>(yesOrNo, true),
})
export type StoredCamera = z.output<typeof stored>

export const cameras: Catalogue<StoredCamera, Camera> = {
  name: 'cameras',
  summary: 'Road cameras in Belgrade and at border crossings',
  stored,
  served: cameraSchema,
  serve: (camera, language) => ({
    ...camera,
    name: say(camera.name, language),
    snapshotUrl: camera.snapshotUrl ?? '',
  }),
}
