import {Command} from 'commander'

import type {Address} from '../settings/settings'
import {parsePort} from './run'

export const serveCommand = new Command('serve')
  .description('run the production server on PostgreSQL, with settings from the environment')
  .option('--port <number>', 'the port (default: PORT, or 4000)', parsePort)
  .option('--host <address>', 'the address to listen on (default: HOST, or 127.0.0.1)')
  // Loaded here, so that the other commands start without the server in memory.
  .action(async (options: Partial<Address>) => (await import('./startServer')).startServer(options))
