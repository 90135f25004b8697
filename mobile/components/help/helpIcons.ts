import type {HelpType} from '@roadside/core/contract/helpRequests'

import type {IconName} from '@/components/ui/Icon'

export const HELP_ICONS: Record<HelpType, IconName> = {
  breakdown: 'car-brake-alert',
  repair: 'car-wrench',
  towing: 'tow-truck',
  advice: 'chat-question-outline',
}
