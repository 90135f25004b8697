import {existsSync} from 'node:fs'

// Loaded into a server, it puts that server's clock a day ahead once the file exists.
const RealDate = Date
const now = () => RealDate.now() + (existsSync(process.env.NEXT_DAY_FILE) ? 86_400_000 : 0)

globalThis.Date = new Proxy(RealDate, {
  construct: (_, parts, kind) => Reflect.construct(RealDate, parts.length ? parts : [now()], kind),
  get: (_, name) => (name === 'now' ? now : RealDate[name]),
})
