import {linkSchema} from '@roadside/core/contract/account'
import {useQuery} from '@tanstack/react-query'
import {Fragment, type ReactElement, type ReactNode} from 'react'
import type * as z from 'zod/mini'

import {Button} from '@/components/ui/Button'
import {FailureNotice} from '@/components/ui/FailureNotice'
import {Outcome} from '@/components/ui/Outcome'
import {Screen} from '@/components/ui/Screen'
import {Skeleton} from '@/components/ui/Skeleton'
import {useTranslate} from '@/hooks/useTranslate'
import {problemOf, request} from '@/lib/api/client'
import {useLinkToken} from '@/lib/device/linkToken'

interface Props<Subject> {
  kind: 'password-reset' | 'email' | 'card'
  schema: z.ZodMiniType<Subject>
  /** The button under a link that does not work. */
  wayOn: ReactNode
  children: (token: string, subject: Subject) => ReactElement
}

/** Asks the server what the link that opened this screen is about, before anything is typed or done. */
export function MailedLink<Subject>({kind, schema, wayOn, children}: Props<Subject>): ReactElement {
  const t = useTranslate()
  const token = linkSchema.shape.token.safeParse(useLinkToken()).data
  const {data, error, isFetching, refetch} = useQuery({
    queryKey: ['link', kind, token],
    queryFn: () => request(`/auth/${kind}/check`, schema, {method: 'POST', body: {token}}),
    enabled: token !== undefined,
    // Asking again after the link is used would call it spent; so must opening it anew.
    staleTime: Infinity,
    gcTime: 0,
  })
  const refusal = problemOf(error)

  if (token && data) return <Fragment key={token}>{children(token, data)}</Fragment>
  if (!token || refusal) {
    return (
      <Screen footer={wayOn}>
        <Outcome
          icon="alert-outline"
          tone="caution"
          title={t('account.brokenLink')}
          text={refusal?.detail}
          testID="link-spent"
        />
      </Screen>
    )
  }
  return (
    <Screen>
      {error && !isFetching ? (
        <>
          <FailureNotice failure={error} />
          <Button label={t('common.retry')} icon="refresh" onPress={() => void refetch()} />
        </>
      ) : (
        <Skeleton />
      )}
    </Screen>
  )
}
