// The API's tests on PGlite and then, if TEST_DATABASE_URL names a server, on PostgreSQL.
import {sh} from './shell'

sh('pnpm -C api test', {env: {...process.env, TEST_DATABASE_URL: ''}})
if (process.env.TEST_DATABASE_URL) sh('pnpm -C api test')
else console.log('TEST_DATABASE_URL is not set, so the tests that need PostgreSQL were skipped.')
