// A gRPC proxy in front of the Firestore emulator, for observing calls and injecting failures.
import { once } from 'node:events';
import { connect, createServer } from 'node:http2';
import { LOOPBACK_HOST } from '../../dev/stack/stackConfig.js';

const SESSION_OPTIONS = { maxSessionMemory: 1000 };

function respondWithFault(stream, { code, message }) {
  if (stream.closed) return;
  const headers = { 'content-type': 'application/grpc', 'grpc-status': code, 'grpc-message': message };
  stream.respond(headers, { endStream: true });
}

function forwardRequest(stream, headers, upstreamSession) {
  const upstream = upstreamSession.request(headers);
  stream.on('close', () => upstream.destroy());
  upstream.on('error', () => stream.destroy());
  return stream.pipe(upstream);
}

function forwardResponse(upstream, stream, onResponse) {
  let trailers = {};
  upstream.on('trailers', (values) => {
    trailers = values;
  });
  upstream.on('response', (responseHeaders) => {
    if (stream.closed) return;
    const isTrailersOnly = 'grpc-status' in responseHeaders;
    stream.respond(responseHeaders, { endStream: isTrailersOnly, waitForTrailers: !isTrailersOnly });
    onResponse();
    if (!isTrailersOnly) upstream.pipe(stream);
  });
  stream.on('wantTrailers', () => stream.sendTrailers(trailers));
}

/**
 * Returns the proxy's port. `onResponse(responseStream, method)` observes each forwarded response.
 * `selectFault(method)` may return `{ code, message, isApplied }` to fail the call: after the emulator has
 * executed it if `isApplied`, and otherwise without forwarding it.
 */
export async function startFirestoreProxy(emulatorPort, { onResponse, selectFault }) {
  const upstreamSession = connect(`http://${LOOPBACK_HOST}:${emulatorPort}`, SESSION_OPTIONS);
  const proxy = createServer(SESSION_OPTIONS);
  proxy.on('stream', (stream, headers) => {
    stream.on('error', () => stream.destroy());
    const method = headers[':path'].split('/').at(-1);
    const fault = selectFault?.(method);
    if (fault) {
      const discardedStream = fault.isApplied ? forwardRequest(stream, headers, upstreamSession) : stream;
      discardedStream.resume().on('end', () => respondWithFault(stream, fault));
    } else {
      const upstream = forwardRequest(stream, headers, upstreamSession);
      forwardResponse(upstream, stream, () => onResponse?.(upstream, method));
    }
  });
  await once(proxy.listen(0, LOOPBACK_HOST), 'listening');
  return proxy.address().port;
}
