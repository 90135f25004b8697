import type {Server, ServerResponse} from 'node:http'
import type {Socket} from 'node:net'

/**
 * Returns a function that closes every connection on which no request is being answered. Node's
 * `closeIdleConnections` spares one that has not finished its first request's headers, such as a
 * browser's or a load balancer's spare.
 */
export function idleSocketCloser(server: Server): () => void {
  const lastAnswers = new Map<Socket, ServerResponse | undefined>()
  server.on('connection', (socket) => {
    lastAnswers.set(socket, undefined)
    socket.once('close', () => lastAnswers.delete(socket))
  })
  server.on('request', ({socket}, response) => lastAnswers.set(socket, response))
  return () => {
    for (const [socket, answer] of lastAnswers) {
      if (!answer || answer.writableFinished) socket.destroy()
    }
  }
}
