import {standardSchemaResolver} from '@hookform/resolvers/standard-schema'
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form'
import type * as z from 'zod/mini'

import {useSingleMutation} from '@/hooks/useSingleMutation'
import {problemOf} from '@/lib/api/client'

export interface ServerForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit: () => void
  busy: boolean
  /** What the server accepted, once it has. */
  accepted: Values | undefined
  /** Why the last try failed, unless that already stands beside a field. */
  failure: Error | null
}

/** A form that only the server can complete. Whatever goes wrong, its values stay. */
export function useServerForm<Values extends FieldValues>(
  schema: z.ZodMiniType<Values, Values>,
  defaultValues: Values,
  send: (values: Values) => Promise<unknown>
): ServerForm<Values> {
  const form = useForm<Values>({
    resolver: standardSchemaResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  })
  const fieldErrors = (error: unknown): {field: string; detail: string}[] =>
    problemOf(error)?.errors?.filter(({field}) => field in defaultValues) ?? []
  const {mutate, isPending, isSuccess, variables, error} = useSingleMutation({
    mutationFn: send,
    onError(failure) {
      for (const {field, detail} of fieldErrors(failure)) {
        form.setError(field as Path<Values>, {message: detail}, {shouldFocus: true})
      }
    },
  })
  const busy = isPending || form.formState.isSubmitting
  return {
    ...form,
    submit: () => void (busy || form.handleSubmit((values) => mutate(values))()),
    busy,
    accepted: isSuccess ? variables : undefined,
    failure: fieldErrors(error).length > 0 ? null : error,
  }
}
