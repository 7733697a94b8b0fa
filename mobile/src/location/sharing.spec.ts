import * as Location from 'expo-location';
import { askForLocation, useSharing } from './sharing';

jest.mock('expo-location', () => ({
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: async () => true,
}));

it.each([
  [{ android: { accuracy: 'coarse' } }, 'approximate'],
  [{ ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ android: { accuracy: 'fine' } }, undefined],
  [{ granted: false }, 'denied'],
])('with the permission %j, Start is blocked as %s', async (permission, block) => {
  jest
    .mocked(Location.requestForegroundPermissionsAsync)
    .mockResolvedValue({ granted: true, ...permission } as never);
  expect(await askForLocation()).toBe(!block);
  expect(useSharing.getState().block).toBe(block);
});
