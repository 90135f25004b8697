import {cp} from 'node:fs/promises'

import {sh} from '../shell'
import type {Part} from './part'
import {precompressFolder} from './precompress'

export const web: Part = {
  name: 'web app',
  sources: ['mobile', 'core/src', 'pnpm-lock.yaml', 'scripts/build/web.ts'],
  outputs: ['dist/web'],
  async build() {
    sh('pnpm -C mobile build:web')
    await cp('mobile/dist', 'dist/web', {recursive: true})
    await precompressFolder('dist/web')
  },
}
