/** Set `EXPO_PUBLIC_SERVER_URL` when building for phones. */
export const serverUrl: string = process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000';

export const apiUrl = `${serverUrl}/api`;
