declare module 'timezone' {
  export default function inZone(
    rules: object,
    name: string
  ): (instant: number, strftimeFormat: string) => string
}

declare module 'timezone/Europe/Belgrade.js' {
  const rules: object
  export default rules
}
