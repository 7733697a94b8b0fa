import { pickFile } from './files';

const mockCopy = { size: 3, bytes: jest.fn(async () => Uint8Array.of(1, 2, 3)), delete: jest.fn() };
jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockCopy) }));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: [{ name: 'staff.csv', uri: 'file:///staff.csv' }] }),
}));

it('reads a file only within the limit, and never leaves its copy behind', async () => {
  await expect(pickFile(2)).rejects.toMatchObject({ code: 'tooLarge' });
  expect(mockCopy.bytes).not.toHaveBeenCalled();
  expect(await pickFile(3)).toEqual({ name: 'staff.csv', bytes: Uint8Array.of(1, 2, 3) });
  expect(mockCopy.delete).toHaveBeenCalledTimes(2);
});
