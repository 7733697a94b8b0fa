import { gunzipSync } from 'node:zlib';
import load from '../native/load';

const { MockAgent, getGlobalDispatcher, setGlobalDispatcher } = load('undici');

/** Answers the real SDK's requests in this process, and lets none out. Returns how to undo that. */
export function fakeExpo(answer) {
  const [before, agent] = [getGlobalDispatcher(), new MockAgent()];
  agent.disableNetConnect();
  agent
    .get('https://exp.host')
    .intercept({ path: () => true, method: 'POST' })
    .reply(({ path, body }) => {
      const [statusCode, data] = answer(
        path,
        JSON.parse(typeof body === 'string' ? body : gunzipSync(body).toString()),
      );
      return { statusCode, data: JSON.stringify(data) };
    })
    .persist();
  setGlobalDispatcher(agent);
  return () => setGlobalDispatcher(before);
}
