import type {HelpDraft} from '@roadside/core/help/draftRecord'
import type {Control} from 'react-hook-form'

export const HELP_FIELDS = [
  'type',
  'place',
  'note',
  'accident',
  'towards',
  'people',
  'withMember',
  'withCar',
] as const satisfies (keyof HelpDraft)[]

/** Help has no rules to check: no value may stop a driver's SMS. The fields only limit lengths. */
export type HelpValues = Pick<HelpDraft, (typeof HELP_FIELDS)[number]>

export interface HelpFieldProps {
  control: Control<HelpValues>
}
