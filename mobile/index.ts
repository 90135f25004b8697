import '@/lib/pluralRules'

import {registerRootComponent} from 'expo'

import {App} from '@/app/App'
import {rewindPastBank} from '@/lib/device/bankHistory'

if (!rewindPastBank()) registerRootComponent(App)
