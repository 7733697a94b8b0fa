export * from '../../src/testing';

/** The payloads of one event, as they arrive on a socket. */
export function collect(socket, event) {
  const payloads = [];
  socket.on(event.name, (payload) => payloads.push(payload));
  return payloads;
}
export * from './fake-service';
export * from './commute';
