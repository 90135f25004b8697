import '@/lib/pluralRules'

import {App} from '@/app/App'
import {startAfterSkippingBankPages} from '@/lib/device/bankHistory'
import {registerRootComponent} from '@/lib/device/shell'

startAfterSkippingBankPages(() => registerRootComponent(App))
