import {accounts} from './accounts/routes'
import {catalogues} from './catalogues/routes'
import type {Feature} from './http/api'
import {sales} from './sales/sales'
import {status} from './status'

export const FEATURES: Feature[] = [status, accounts, catalogues, sales]
