import * as z from 'zod/mini'

/** Schemas are slow to build, and at launch there is nothing to read with most of them. */
export type OnDemand<Value> = () => z.ZodMiniType<Value>

/** For a schema that is read with often: it is built once, at first use. */
export function onDemand<Value>(build: OnDemand<Value>): OnDemand<Value> {
  let schema: z.ZodMiniType<Value> | undefined
  return () => (schema ??= build())
}

/** Undefined for text that is not JSON of that shape. */
export function parseJson<Value>(
  text: string | undefined,
  schema: OnDemand<Value>
): Value | undefined {
  if (text === undefined) return undefined
  try {
    return schema().parse(JSON.parse(text))
  } catch {
    return undefined
  }
}

/** A list in which a malformed item costs only itself. */
export function listOf<Item>(item: z.ZodMiniType<Item>): z.ZodMiniType<Item[]> {
  return z.pipe(
    z.array(z.unknown()),
    z.transform((items) =>
      items.flatMap((candidate) => {
        const parsed = item.safeParse(candidate)
        return parsed.success ? [parsed.data] : []
      })
    )
  )
}

/** The schema, with what to read in place of a field's value that only a newer server knows. */
export function withFallbacks<Value>(
  schema: z.ZodMiniType<Value> & z.ZodMiniObject,
  fallbacks: Partial<NoInfer<Value>>
): z.ZodMiniType<Value> {
  const lenient = Object.entries(schema.shape)
    .filter(([field]) => field in fallbacks)
    .map(([field, known]) => [field, z.catch(known, fallbacks[field as keyof Value])])
  return z.extend(schema, Object.fromEntries(lenient)) as z.ZodMiniType<Value>
}
