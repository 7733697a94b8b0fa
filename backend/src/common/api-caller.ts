import {
  type Ack,
  type BodyOf,
  type Endpoint,
  type InputArgs,
  Refusal,
  type ResultOf,
  toHttpRequest,
} from '@fleet/contracts';
import axios from 'axios';
import { type Socket, io } from 'socket.io-client';

/** Calls a server's API as one person: for the simulated buses, tests and benchmarks. */
export class ApiCaller {
  constructor(
    readonly url: string,
    readonly accessToken?: string,
  ) {}

  /** Throws a `Refusal` when refused. A file comes back as a `FileReply`. */
  async call<E extends Endpoint>(endpoint: E, ...[input]: InputArgs<E>): Promise<ResultOf<E>> {
    const request = toHttpRequest(endpoint, input as object);
    const authorization = this.accessToken && `Bearer ${this.accessToken}`;
    const { status, headers, data } = await axios.request<Buffer>({
      ...request,
      baseURL: `${this.url}/api`,
      headers: { ...request.headers, authorization },
      responseType: 'arraybuffer',
      validateStatus: null,
      proxy: false,
    });
    const contentType = String(headers['content-type'] ?? '');
    const file = contentType ? { bytes: data, contentType } : null;
    const result = contentType.startsWith('application/json') ? JSON.parse(data.toString()) : file;
    if (status >= 400) throw new Refusal(result);
    return result;
  }

  async connect(): Promise<Socket> {
    const options = { transports: ['websocket'], forceNew: true, reconnection: false };
    const socket = io(this.url, { ...options, auth: { token: this.accessToken } });
    await new Promise<void>((resolve, reject) => {
      socket.once('connect', resolve).once('connect_error', reject);
      // A connection that closes during its handshake gives no `connect_error`.
      socket.once('disconnect', (reason) => reject(new Error(reason)));
    });
    return socket;
  }
}

/** Calls a route over the socket, and throws a `Refusal` when refused. */
export async function sendOver<E extends Endpoint & { socketEvent: string }>(
  socket: Socket,
  endpoint: E,
  body: BodyOf<E>,
): Promise<ResultOf<E>> {
  const ack: Ack<ResultOf<E>> = await socket
    .timeout(30_000)
    .emitWithAck(endpoint.socketEvent, body);
  if (!ack.ok) throw new Refusal(ack.error);
  return ack.data;
}
