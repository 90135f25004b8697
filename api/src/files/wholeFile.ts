/// <reference lib="es2024.arraybuffer" />
import {MAX_FILE_BYTES} from './limits'

/**
 * Lends a stream's bytes to `use`, reading no further than it takes to know that they are too many.
 * They are held once, where joining chunks would hold them twice, and given back at once, where the
 * collector would leave one file in memory during the next.
 */
export async function withWholeFile<Result>(
  chunks: AsyncIterable<Uint8Array>,
  tooLarge: () => Error,
  use: (bytes: Uint8Array) => Promise<Result>
): Promise<Result> {
  const memory = new ArrayBuffer(0, {maxByteLength: MAX_FILE_BYTES})
  try {
    for await (const chunk of chunks) {
      const start = memory.byteLength
      if (start + chunk.length > MAX_FILE_BYTES) throw tooLarge()
      memory.resize(start + chunk.length)
      new Uint8Array(memory, start).set(chunk)
    }
    return await use(new Uint8Array(memory, 0, memory.byteLength))
  } finally {
    memory.resize(0)
  }
}
