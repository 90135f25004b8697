import {useParams} from '@/lib/navigation/navigate'

/** The token of the mailed link that opened this screen. */
export function useLinkToken(): string | undefined {
  return useParams<'ResetPassword'>().token
}
