import { configure } from '@testing-library/react-native';

// Only what needs a phone is replaced: SQLite is real, and so are the client and every screen.
jest.mock('expo-sqlite', () => require('./sqlite'));
jest.mock('expo-location', () => require('./phone').location);
jest.mock('expo-task-manager', () => require('./phone').taskManager);
jest.mock('expo-notifications', () => require('./phone').notifications);
jest.mock('expo-secure-store', () => require('./phone').secureStore);
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));
jest.mock('react-native-maps', () => require('./maps'));
jest.mock('socket.io-client', () => ({ io: () => require('./fake-server').server.socket }));
jest.mock('axios', () => ({ create: () => require('./fake-server').server }));

require('react-native-gesture-handler/jestSetup');

configure({ asyncUtilTimeout: 15_000 });
