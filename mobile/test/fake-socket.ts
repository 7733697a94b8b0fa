import { EventEmitter } from 'node:events';

/** A socket that can be cut and restored. `answer` plays the server for what is sent. */
export class FakeSocket extends EventEmitter {
  connected = false;
  auth = { token: '' };
  /** The server gets the next event, and the line drops before its ack comes back. */
  losesNextAck = false;
  private isCut = false;

  constructor(private readonly answer: (event: string, body: unknown) => Promise<unknown>) {
    super();
    this.setMaxListeners(0);
  }

  connect() {
    this.connected = !this.isCut;
    this.emit(this.isCut ? 'connect_error' : 'connect', new Error('websocket error'));
    return this;
  }

  disconnect() {
    if (!this.connected) return this;
    this.connected = false;
    this.emit('disconnect', 'transport close');
    return this;
  }

  timeout() {
    return this;
  }

  async emitWithAck(event: string, body: unknown) {
    const ack = await this.answer(event, JSON.parse(JSON.stringify(body)));
    if (this.losesNextAck) {
      this.losesNextAck = false;
      this.cut();
    }
    if (!this.connected) throw new Error('socket has been disconnected');
    return ack;
  }

  cut() {
    this.isCut = true;
    this.disconnect();
  }

  /** The client finds out at its next try. */
  restore() {
    this.isCut = false;
  }

  get reachable() {
    return !this.isCut;
  }
}
