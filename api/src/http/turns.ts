import type {onRequestHookHandler, onSendHookHandler} from 'fastify'

// Under load, several sockets are ready at once. Reading them all and then answering them all takes
// far less CPU than answering each as it is read, which wakes the other end every time. Both hooks
// go on within the same turn of the event loop, so a lone request waits for nothing.

export const afterOtherRequests: onRequestHookHandler = (_request, _reply, done) =>
  void setImmediate(done)

/** For an answer that came from the database. The handler has to return its reply, if it uses one. */
export const afterOtherQueries: onSendHookHandler = (_request, _reply, _payload, done) =>
  void setImmediate(done)
