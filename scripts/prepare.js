// npm runs this for `npm pack` and for a git URL, and both need dist/. Under pnpm it runs on every
// install, where a build would be wasted and only the Git hook is wanted.
import {execSync} from 'node:child_process'

if (process.env.npm_config_user_agent?.startsWith('npm/')) {
  // Output goes to stderr, because callers of `npm pack` read the tarball's name from stdout.
  const run = (command) => execSync(`npx --yes pnpm@10 ${command}`, {stdio: ['ignore', 2, 2]})
  run('install --frozen-lockfile --prod=false --config.confirmModulesPurge=false')
  run('build')
} else {
  const {default: husky} = await import('husky')
  husky()
}
