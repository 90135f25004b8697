import {EventEmitter} from 'node:events'
import {Platform} from 'react-native'

const isAndroid = Platform.OS === 'android'

export const video = {
  /** What the camera's server does: `plays`, `refuses`, or `stalls` without ever saying so. */
  server: 'plays',
  /** The players that have not been released. */
  players: new Set(),
  reset() {
    video.server = 'plays'
  },
}

class VideoPlayer {
  events = new EventEmitter()
  // A live stream starts some way into its playlist.
  currentTime = 12

  constructor(source) {
    this.source = source
    video.players.add(this)
  }

  addListener(event, listener) {
    this.events.on(event, listener)
    return {remove: () => this.events.off(event, listener)}
  }

  play() {
    this.clock = setInterval(() => this.tick(), this.timeUpdateEventInterval * 1000)
  }

  tick() {
    if (video.server === 'refuses') return this.events.emit('statusChange', {status: 'error'})
    const moving = video.server === 'plays'
    // Android reports on a timer, and counts from the start of a playlist that slides on.
    if (moving) this.currentTime += this.timeUpdateEventInterval
    else if (isAndroid) this.currentTime -= this.timeUpdateEventInterval
    if (moving || isAndroid) this.events.emit('timeUpdate', {currentTime: this.currentTime})
  }

  release() {
    clearInterval(this.clock)
    video.players.delete(this)
  }
}

export const native = {VideoPlayer}
