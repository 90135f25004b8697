import type {SpaceBarPress} from './types'

/** A phone's system presses the focused control by itself. */
export const spaceBarPress: SpaceBarPress = () => null
