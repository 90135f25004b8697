import {staffConsole} from './build/console'
import {buildIfStale} from './build/part'
import {database, server} from './build/server'
import {web} from './build/web'
import {ROOT} from './shell'

process.chdir(ROOT)
for (const part of [server, database, staffConsole, web]) await buildIfStale(part)
