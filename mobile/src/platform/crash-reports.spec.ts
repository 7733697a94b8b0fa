import * as Sentry from '@sentry/react-native';
import { createStore } from 'zustand/vanilla';
import { reportCrashes, scrub } from './crash-reports';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), setUser: jest.fn() }));

it('is off without a DSN, and with one names the user by id only', () => {
  const state = createStore(() => ({ user: null }));
  reportCrashes({ session: { state } } as never, '');
  expect(Sentry.init).not.toHaveBeenCalled();

  reportCrashes({ session: { state } } as never, 'https://key@sentry.example/1');
  state.setState({ user: { id: 'user', name: 'Salma' } });
  expect(Sentry.setUser).toHaveBeenCalledWith({ id: 'user' });
  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ beforeSend: scrub, enableNative: false }),
  );
});

it('sends no text that a person wrote', () => {
  const text = 'Meet me at my door';
  const stacktrace = { frames: [{ function: 'send' }] };
  const sent = scrub({
    type: undefined,
    message: text,
    extra: { text },
    breadcrumbs: [{ message: text }],
    user: { id: 'user', email: text },
    exception: { values: [{ type: 'TypeError', value: text, stacktrace }] },
  });
  expect(JSON.stringify(sent)).not.toContain(text);
  expect(sent).toMatchObject({
    user: { id: 'user' },
    exception: { values: [{ type: 'TypeError', stacktrace }] },
  });
});
