import {randomUUID} from 'node:crypto'

import fastify from 'fastify'
import type {ZodTypeProvider} from 'fastify-type-provider-zod'

import {requireSessions} from './accounts/guard'
import {servePrivacyPage} from './catalogues/privacyPage'
import type {Db} from './db/database'
import {FEATURES} from './features'
import type {Api} from './http/api'
import {readJsonBodies} from './http/bodies'
import {sendProblem} from './http/errors'
import {addCommonHeaders} from './http/headers'
import {loggedError, logStream, RequestLog} from './http/logging'
import {describeRoutes} from './http/openapi'
import {notFound} from './http/problem'
import {afterOtherRequests} from './http/turns'
import {serializeWithZod, validateWithZod} from './http/validation'
import {Jobs} from './jobs/jobs'
import {createMail, type Deliver} from './mail/mail'
import type {Services} from './services'
import type {Settings} from './settings/settings'
import {consoleRoutes} from './staff/routes'
import {serveConsole} from './web/console'
import {serveWebApp} from './web/webApp'

const BODY_LIMIT_BYTES = 16 * 1024
/** For receiving a request, the largest import included. */
const REQUEST_TIMEOUT_MS = 120_000

export interface AppParts {
  db: Db
  backOffice?: Db
  settings: Settings
  deliverMail: Deliver
  /** Stands in for the clocks of both the server and the database. */
  now?: () => Date
  /** The folder of the web build. Without it only the API is served. */
  webRoot?: string
  /** The folder of the staff console's build. */
  consoleRoot?: string
}

export interface App {
  server: Api
  services: Services
}

/** Assembles the server. It does not listen or run jobs until someone starts it. */
export function createApp(parts: AppParts): App {
  const {
    db,
    backOffice = db,
    settings,
    deliverMail,
    now = () => new Date(),
    webRoot,
    consoleRoot,
  } = parts
  const server = fastify({
    logger: {level: settings.logLevel, stream: logStream(), serializers: {err: loggedError}},
    logController: new RequestLog(),
    genReqId: () => randomUUID(),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A request that arrives during shutdown, on a connection already open, is still answered.
    return503OnClosing: false,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: sendProblem,
  }).withTypeProvider<ZodTypeProvider>()

  const jobs = new Jobs(db, server.log, parts.now)
  const services: Services = {
    db,
    backOffice,
    now,
    jobs,
    mail: createMail(jobs, deliverMail),
    settings,
    log: server.log,
    publicUrl: () => settings.publicUrl ?? server.listeningOrigin,
    beforeUserDeletion: [],
    afterContentChange: [],
    readinessChecks: [],
  }

  server.setValidatorCompiler(validateWithZod)
  server.setSerializerCompiler(serializeWithZod)
  server.setErrorHandler(sendProblem)
  server.addHook('onRequest', afterOtherRequests)
  addCommonHeaders(server, settings)
  if (webRoot) server.register((scope) => serveWebApp(scope, webRoot, settings))
  if (consoleRoot) server.register((scope) => serveConsole(scope, consoleRoot))
  server.register((scope) => servePrivacyPage(scope, services))
  server.register((api) => mountApi(api, services), {prefix: '/api'})
  return {server, services}
}

async function mountApi(api: Api, services: Services): Promise<void> {
  api.setNotFoundHandler((request, reply) => sendProblem(notFound(), request, reply))
  readJsonBodies(api)
  await describeRoutes(api)
  const forStaff = {...services, db: services.backOffice}
  api.register(async (staff) => consoleRoutes(staff, forStaff), {prefix: '/staff'})
  api.register(async (drivers: Api) => {
    requireSessions(drivers, services)
    for (const feature of FEATURES) drivers.register(async (scope) => feature(scope, services))
  })
}
