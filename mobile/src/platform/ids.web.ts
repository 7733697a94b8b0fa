/** expo-crypto needs HTTPS in a browser, which a demo opened over the LAN lacks. */
export { randomId as randomUUID } from '@fleet/client';
