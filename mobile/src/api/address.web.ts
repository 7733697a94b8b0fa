/** The server that serves the web build also serves its API. */
export const serverUrl = location.origin;

export const apiUrl = `${serverUrl}/api`;
