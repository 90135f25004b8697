import type {Scene} from '../src/stand-in/cameraFeeds'

const HORIZON = 112
const PAINTS = ['#d9dde1', '#2f3b4a', '#a5352f', '#8d949b', '#2d5c8f', '#f0f0ec', '#3e5a48']

const DAY = {sky: ['#86a9c9', '#dbe3e6'], road: '#595d62', buildings: '#8e9aa6', lit: '#b9c6d1'}
const LOOKS = {
  bridge: {...DAY, ground: '#52768a'},
  boulevard: {...DAY, ground: '#67785a'},
  dusk: {
    sky: ['#232d4d', '#c9805c'],
    road: '#30333b',
    buildings: '#252b3d',
    lit: '#e8c277',
    ground: '#232b29',
  },
  exit: {...DAY, ground: '#8b9163'},
  entry: {...DAY, sky: ['#9aa5ae', '#dfe0db'], ground: '#6d8058'},
}

const times = (count: number, draw: (index: number) => string): string =>
  Array.from({length: count}, (_, index) => draw(index)).join('')

const box = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0
): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" rx="${radius}"/>`

/** Where a point of the ground shows: `side` is pixels from the centre line at distance 1. */
const project = (side: number, distance: number): string =>
  `${370 + (side - 50) / distance},${HORIZON + 250 / distance}`

const standing = (side: number, distance: number, shape: string): string =>
  `<g transform="translate(${project(side, distance)}) scale(${1 / distance})">${shape}</g>`

function strip(left: number, right: number, near: number, far: number, fill: string): string {
  const corners = [
    project(left, near),
    project(right, near),
    project(right, far),
    project(left, far),
  ]
  return `<polygon points="${corners.join(' ')}" fill="${fill}"/>`
}

function vehicle(paint: string, oncoming: boolean, truck: boolean): string {
  const lamp = oncoming ? '#fff6d6' : '#e23b2e'
  const body = truck
    ? box(-52, -150, 104, 136, paint, 4) + box(-1, -146, 2, 112, '#0003')
    : `<path d="M-45-42-33-82H33L45-42Z" fill="${paint}"/><path d="M-37-46-30-68H30L37-46Z" fill="#1d2730"/>` +
      box(-48, -46, 96, 36, paint, 9)
  return (
    `<ellipse cy="-3" rx="58" ry="11" fill="#0005"/>` +
    box(-45, -16, 17, 16, '#15171a', 3) +
    box(28, -16, 17, 16, '#15171a', 3) +
    body +
    box(-44, -36, 18, 8, lamp, 3) +
    box(26, -36, 18, 8, lamp, 3) +
    box(-13, -25, 26, 7, '#eee')
  )
}

/** Each lane's cars go round once as `phase` runs from 0 to 1, so the video loops. */
function traffic(phase: number, atBorder: boolean, shift: number): string {
  const cars = [-225, -80, 80, 225].flatMap((side, lane) => {
    const queued = atBorder && lane > 0
    const count = queued ? 6 - ((lane + shift) % 3) : 3
    return Array.from({length: count}, (_, place) => {
      const progress = (place / count + lane * 0.21 + shift * 0.13 + phase) % 1
      const moving = 0.6 + 11 * (side < 0 ? 1 - progress : progress) ** 2
      const paint = PAINTS[(lane * 3 + place + shift) % PAINTS.length] ?? ''
      return {
        distance: queued ? 4.4 - place * 0.58 : moving,
        side,
        shape: vehicle(paint, side < 0 && !queued, atBorder && lane === 3),
      }
    })
  })
  return [...cars, ...(atBorder ? [{side: 0, distance: 4.6, shape: CANOPY}] : [])]
    .sort((a, b) => b.distance - a.distance)
    .map(({side, distance, shape}) => standing(side, distance, shape))
    .join('')
}

function skyline(wall: string, lit: string): string {
  return times(22, (index) => {
    const [x, height] = [index * 30 - 6, 14 + ((index * 37) % 46)]
    const windows = times(Math.floor(height / 9), (floor) =>
      box(x + 4 + ((floor + index) % 3) * 7, HORIZON - height + 5 + floor * 9, 5, 3, lit)
    )
    return box(x, HORIZON - height, 27, height + 5, wall) + windows
  })
}

const HILLS = `<path d="M0 116V92Q90 66 190 94T400 92T640 80V116Z" fill="#7d9296"/>`
const LAMP = box(-4, -330, 8, 330, '#454b52') + box(-40, -334, 80, 8, '#d8d8cc', 4)
const TREE = box(-7, -90, 14, 90, '#3a3129') + `<circle cy="-140" r="72" fill="#3f5c3c"/>`
const CANOPY =
  times(5, (index) => box(-332 + index * 160, -230, 24, 230, '#d5d8da')) +
  box(-420, -310, 840, 84, '#27497a') +
  times(4, (index) => box(-262 + index * 160, -290, 44, 44, index ? '#48c774' : '#e8e8e8', 8))

const caption = (y: number, text: string): string =>
  box(0, y, 640, 28, '#000a') +
  `<text x="320" y="${y + 20}" text-anchor="middle" font-family="DejaVu Sans Mono" font-weight="bold" font-size="17" fill="#fff">${text}</text>`

/** One 640 × 360 frame, as SVG. */
export function drawScene(scene: Scene, phase: number): string {
  const {sky, ground, road, buildings, lit} = LOOKS[scene]
  const atBorder = scene === 'exit' || scene === 'entry'
  const roadside = times(8, (index) =>
    [-1, 1]
      .map((hand) => {
        const distance = 12.2 - index * 1.5
        const tree =
          scene === 'bridge' ? '' : standing(hand * (atBorder ? 1100 : 560), distance, TREE)
        return tree + (atBorder ? '' : standing(hand * 350, distance, LAMP))
      })
      .join('')
  )
  return `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="360">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/></linearGradient>
    ${box(0, 0, 640, HORIZON, 'url(#sky)') + box(0, HORIZON, 640, 250, ground)}
    ${atBorder ? HILLS : skyline(buildings, lit)}
    ${strip(-370, 370, 0.9, 60, '#8f9291') + strip(-310, 310, 0.9, 60, road)}
    ${[-298, -6, 6, 298].map((side) => strip(side - 2, side + 2, 0.9, 60, '#dcdcd4')).join('')}
    ${times(40, (index) => {
      const [side, near] = [index % 2 ? 152 : -152, 0.9 + Math.floor(index / 2) * 0.6]
      return strip(side - 3, side + 3, near, near + 0.25, '#dcdcd4')
    })}
    ${roadside + traffic(phase, atBorder, Object.keys(LOOKS).indexOf(scene))}
    ${caption(0, 'PRIMER, NIJE UŽIVO · SAMPLE, NOT LIVE')}
  </svg>`
}
