import paths from './paths.json'

/** The region's land and water as SVG paths, on a Mercator world that is `worldWidth` wide. */
export const OUTLINE = paths
