import type { Socket } from 'socket.io-client';
import { type ApiCaller, sendOver } from '../../src/testing';

/** A driver's phone on a bad network: it sends its queue in order until each item is acknowledged. */
export class PatchyPhone {
  readonly faults = { drops: 0, repeats: 0 };
  private readonly queue = [];
  private readonly sent = [];
  private socket?: Socket;

  constructor(
    private readonly caller: ApiCaller,
    private readonly random: () => number,
  ) {}

  add(endpoint, body) {
    this.queue.push({ endpoint, body });
  }

  async flush() {
    for (const item of this.queue.splice(0)) {
      this.socket ??= await this.caller.connect();
      if (this.random() < 0.06) {
        // The server gets it and the phone never hears, so the retry races the first try.
        this.socket.emit(item.endpoint.socketEvent, item.body, () => {});
        this.close();
        this.socket = await this.caller.connect();
        this.faults.drops++;
      }
      await sendOver(this.socket, item.endpoint, item.body);
      this.sent.push(item);
      if (this.random() < 0.06) {
        const old = this.sent[Math.floor(this.random() * this.sent.length)];
        await sendOver(this.socket, old.endpoint, old.body);
        this.faults.repeats++;
      }
    }
  }

  close() {
    this.socket?.close();
    this.socket = undefined;
  }
}
