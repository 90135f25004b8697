import {problem, type ProblemError} from '../http/problem'

export const emailTaken = problem(409, 'email-taken', {
  sr: 'Налог са овом адресом већ постоји. Пријавите се или затражите нову лозинку.',
  en: 'An account with this address already exists. Sign in, or reset the password.',
})

// Not 401, which would sign the app out over a typing mistake.
export const wrongPassword = (): ProblemError =>
  problem(403, 'wrong-password', {
    sr: 'Тренутна лозинка није тачна.',
    en: 'The current password is wrong.',
  })({field: 'currentPassword'})
