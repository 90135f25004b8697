import {writeFile} from 'node:fs/promises'
import {basename} from 'node:path'

import {build} from 'esbuild'

import type {Part} from './part'
import {precompressFolder} from './precompress'

const FOLDER = 'dist/staff'

const page = (script: string, styles: string): string => `<!doctype html>
<html lang="sr-Latn">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Roadside</title>
    <link rel="stylesheet" href="/staff/assets/${basename(styles)}" />
    <script type="module" src="/staff/assets/${basename(script)}"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
`

export const staffConsole: Part = {
  name: 'staff console',
  sources: ['staff', 'core/src', 'pnpm-lock.yaml', 'scripts/build/console.ts'],
  outputs: [FOLDER],
  async build() {
    const {metafile} = await build({
      entryPoints: ['staff/src/main.tsx'],
      outdir: `${FOLDER}/assets`,
      entryNames: '[name]-[hash]',
      bundle: true,
      minify: true,
      format: 'esm',
      target: 'es2022',
      loader: {'.woff2': 'file', '.png': 'file'},
      metafile: true,
      logLevel: 'warning',
    })
    const outputs = Object.keys(metafile.outputs)
    const named = (extension: string): string =>
      outputs.find((file) => file.endsWith(extension)) ?? ''
    await writeFile(`${FOLDER}/index.html`, page(named('.js'), named('.css')))
    await precompressFolder(FOLDER)
  },
}
