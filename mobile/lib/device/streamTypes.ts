export interface StreamProps {
  /** An HLS playlist. It plays, muted, for as long as the component is mounted. */
  url: string
  /** The playhead in seconds, about twice a second. Some players report it while standing still. */
  onTime: (seconds: number) => void
  onFailure: () => void
}
