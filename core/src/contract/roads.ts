import * as z from 'zod/mini'

/** From the most important. A map shows the later ones only at closer zoom. */
export const ROAD_CLASSES = ['motorway', 'main', 'regional'] as const
export type RoadClass = (typeof ROAD_CLASSES)[number]

export const roadSchema = z.object({
  id: z.string(),
  class: z.enum(ROAD_CLASSES),
  /** The road's number, such as `A1` or `22`. */
  ref: z.nullable(z.string()),
  /** Its European number, such as `E75`. */
  eRoad: z.nullable(z.string()),
  /** Encoded polylines of four decimals, with a space between two. */
  lines: z.string(),
})
export type Road = z.infer<typeof roadSchema>

/** Begins the ids of the demo's model-made roads, so that the map can say what they are. */
export const SKETCH_PREFIX = 'sample-'
