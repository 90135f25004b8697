import * as z from 'zod/mini'

import {latField, lonField, openEnum} from './fields'

export const CAMERA_GROUPS = ['belgrade', 'border'] as const

export const cameraSchema = z.object({
  id: z.string(),
  name: z.string(),
  group: openEnum(CAMERA_GROUPS),
  /** An HLS playlist. Like `snapshotUrl`, it is https or a path on this server (`/…`). */
  streamUrl: z.string(),
  /** Empty for a camera that publishes no still picture. */
  snapshotUrl: z.string(),
  lat: latField,
  lon: lonField,
  /** What the association last said; the stream of an online camera can still fail. */
  online: z.boolean(),
})
export type Camera = z.infer<typeof cameraSchema>
