/** What a test can set and read of the phone itself. */
export const phone = {
  locationAllowed: true,
  locationOn: true,
  position: { latitude: 30.0444, longitude: 31.2357 },
  locationTask: undefined,
  tasks: new Map(),
  keychain: new Map(),
  pushListeners: new Set(),

  /** Hands fixes to the running location task, as the system does. */
  async report(...fixes) {
    const locations = fixes.map(({ timestamp = Date.now(), ...coords }) => ({ timestamp, coords }));
    if (phone.locationTask) await phone.tasks.get(phone.locationTask)({ data: { locations } });
  },

  tapPush(data) {
    for (const listener of phone.pushListeners) {
      listener({ notification: { request: { content: { data } } } });
    }
  },
};

const permission = async () => ({ granted: phone.locationAllowed });

export const location = {
  Accuracy: {},
  ActivityType: {},
  requestForegroundPermissionsAsync: permission,
  getForegroundPermissionsAsync: permission,
  hasServicesEnabledAsync: async () => phone.locationOn,
  getCurrentPositionAsync: async () => ({ coords: phone.position }),
  hasStartedLocationUpdatesAsync: async (name) => phone.locationTask === name,
  startLocationUpdatesAsync: async (name) => void (phone.locationTask = name),
  stopLocationUpdatesAsync: async () => void (phone.locationTask = undefined),
};

export const taskManager = { defineTask: (name, task) => phone.tasks.set(name, task) };

export const secureStore = {
  getItemAsync: async (key) => phone.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void phone.keychain.set(key, value),
  deleteItemAsync: async (key) => void phone.keychain.delete(key),
};

export const notifications = {
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: async () => ({ granted: true }),
  getExpoPushTokenAsync: async () => ({ data: 'ExponentPushToken[test]' }),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener(listener) {
    phone.pushListeners.add(listener);
    return { remove: () => phone.pushListeners.delete(listener) };
  },
};
