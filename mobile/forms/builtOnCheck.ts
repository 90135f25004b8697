import {standardSchemaResolver} from '@hookform/resolvers/standard-schema'
import type {FieldValues, Resolver} from 'react-hook-form'
import type * as z from 'zod/mini'

/** For a schema that depends on what is shown. A form is checked far less often than it is drawn. */
export function builtOnCheck<Values extends FieldValues>(
  build: () => z.ZodMiniType<Values, Values>
): Resolver<Values> {
  return (...check) => standardSchemaResolver(build())(...check)
}
