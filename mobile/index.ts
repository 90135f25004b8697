import '@/lib/pluralRules'

import {registerRootComponent} from 'expo'

import {App} from '@/app/App'
import {startPastBank} from '@/lib/device/bankHistory'

startPastBank(() => registerRootComponent(App))
