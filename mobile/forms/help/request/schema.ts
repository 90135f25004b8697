import type {Control} from 'react-hook-form'

import type {HelpDraft} from '@/stores/help/draft'

/** Help has no rules to check: no value may stop a driver's SMS. The fields only limit lengths. */
export type HelpValues = HelpDraft

export const HELP_FIELDS = ['type', 'plate', 'place', 'note'] satisfies (keyof HelpValues)[]

export interface HelpFieldProps {
  control: Control<HelpValues>
}
