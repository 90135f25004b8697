import {adSchema, type Ad} from '@roadside/core/contract/ads'
import {cameraSchema, type Camera} from '@roadside/core/contract/cameras'
import {companySchema, type Company} from '@roadside/core/contract/companies'
import {documentGuideSchema, type DocumentGuide} from '@roadside/core/contract/documents'
import {helpRequestSchema, type HelpRequest} from '@roadside/core/contract/helpRequests'
import {
  insuranceProductSchema,
  type InsuranceProduct,
} from '@roadside/core/contract/insuranceProducts'
import {membershipSchema, type Membership} from '@roadside/core/contract/membership'
import {membershipTierSchema, type MembershipTier} from '@roadside/core/contract/membershipTiers'
import {parkingZoneSchema, type ParkingZone} from '@roadside/core/contract/parkingZones'
import {paymentSchema, type Payment} from '@roadside/core/contract/payments'
import {policySchema, type Policy} from '@roadside/core/contract/policies'
import {roadEventSchema, type RoadEvent} from '@roadside/core/contract/roadEvents'
import {roadSchema, type Road} from '@roadside/core/contract/roads'
import {vehicleSchema, type Vehicle} from '@roadside/core/contract/vehicles'
import * as z from 'zod/mini'

import {listOf, onDemand, withFallbacks, type OnDemand} from '@/lib/parse'

import type {Resource} from './resource'

function list<Item>(path: string, item: OnDemand<Item>): Resource<Item[]> {
  return {path, schema: onDemand(() => listOf(item()))}
}

export const ADS = list<Ad>('/ads', () => adSchema)
export const CAMERAS = list<Camera>('/cameras', () => cameraSchema)
export const COMPANIES = list<Company>('/companies', () => companySchema)
export const DOCUMENTS = list<DocumentGuide>('/documents', () => documentGuideSchema)
export const MEMBERSHIP_OFFERS = list<MembershipTier>(
  '/membership-tiers',
  () => membershipTierSchema
)
export const PARKING_ZONES = list<ParkingZone>('/parking-zones', () => parkingZoneSchema)
export const PRODUCTS = list<InsuranceProduct>('/insurance-products', () => insuranceProductSchema)
export const ROAD_EVENTS = list<RoadEvent>('/road-events', () =>
  withFallbacks(roadEventSchema, {kind: 'condition', direction: null, country: null})
)
export const ROADS = list<Road>('/roads', () => withFallbacks(roadSchema, {class: 'regional'}))

export const MY_PAYMENTS = {...list<Payment>('/payments', () => paymentSchema), personal: true}
export const MY_POLICIES = {
  ...list<Policy>('/policies?terms=false', () => policySchema),
  name: '/policies',
  personal: true,
}
// Only sync reads these two. Screens show its records, with the unsent changes on top.
export const MY_VEHICLES = {...list<Vehicle>('/vehicles', () => vehicleSchema), personal: true}
export const MY_HELP_REQUESTS = {
  ...list<HelpRequest>('/help-requests', () => withFallbacks(helpRequestSchema, {type: null})),
  personal: true,
}
export const MY_MEMBERSHIP: Resource<Membership | null> = {
  path: '/me/membership',
  schema: onDemand(() => z.nullable(membershipSchema)),
  personal: true,
}
