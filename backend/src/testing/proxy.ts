import { once } from 'node:events';
import { type AddressInfo, connect, createServer } from 'node:net';

export interface LocalProxy {
  url: string;
  /** What has passed, both ways together. */
  traffic: { bytes: number; writes: number };
  close(): void;
}

/** A proxy on loopback that gives each connection to the first of these servers that takes it. */
export async function startProxy(urls: string[]): Promise<LocalProxy> {
  const traffic = { bytes: 0, writes: 0 };
  const count = (chunk: Buffer): void => {
    traffic.bytes += chunk.length;
    traffic.writes++;
  };
  const proxy = createServer(async (incoming) => {
    incoming.on('error', () => null);
    for (const url of urls) {
      const outgoing = connect(Number(new URL(url).port), '127.0.0.1');
      if (!(await once(outgoing, 'connect').catch(() => null))) continue;
      outgoing.on('error', () => null).on('close', () => incoming.destroy());
      incoming.on('close', () => outgoing.destroy());
      return void incoming.on('data', count).pipe(outgoing.on('data', count)).pipe(incoming);
    }
    incoming.destroy();
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = proxy.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, traffic, close: () => void proxy.close() };
}
