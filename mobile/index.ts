import '@/lib/pluralRules'

import {registerRootComponent} from 'expo'

import {App} from '@/app/App'
import {startAfterSkippingBankPages} from '@/lib/device/bankHistory'

startAfterSkippingBankPages(() => registerRootComponent(App))
