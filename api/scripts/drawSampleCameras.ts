// Redraws assets/cameras. It needs an ffmpeg with librsvg and libx264:
//   pnpm exec tsx api/scripts/drawSampleCameras.ts
import {execFileSync} from 'node:child_process'
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs'
import {tmpdir} from 'node:os'
import {join} from 'node:path'

import {packagedPath} from '../src/paths'
import {SCENES, SEGMENT_SECONDS} from '../src/stand-in/cameraFeeds'
import {drawScene} from './roadScene'

const FRAMES_PER_SECOND = 10
const FRAMES = SEGMENT_SECONDS * FRAMES_PER_SECOND
// Baseline H.264 in MPEG-TS is the one form of HLS that every phone and Chromium can play.
const VIDEO =
  '-s 480x270 -c:v libx264 -profile:v baseline -pix_fmt yuv420p -preset veryslow -crf 35 -f mpegts'
const PICTURE = '-frames:v 1 -pix_fmt yuvj420p -q:v 7'

const folder = mkdtempSync(join(tmpdir(), 'frames-'))
for (const scene of SCENES) {
  for (let frame = 0; frame < FRAMES; frame++) {
    writeFileSync(join(folder, `${frame}.svg`), drawScene(scene, frame / FRAMES))
  }
  const output = packagedPath(`assets/cameras/${scene}`)
  execFileSync('ffmpeg', [
    ...['-y', '-v', 'error', '-framerate', `${FRAMES_PER_SECOND}`, '-i', join(folder, '%d.svg')],
    ...[...VIDEO.split(' '), `${output}.mpegts`],
    ...[...PICTURE.split(' '), `${output}.jpg`],
  ])
}
rmSync(folder, {recursive: true})
