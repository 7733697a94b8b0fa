import { bookingsApi, type Endpoint, inboxApi } from '@fleet/contracts';

/** The routes whose last answer is kept on the phone, so that their screens open offline. */
export const savedRoutes: Endpoint[] = [
  bookingsApi.mine,
  bookingsApi.get,
  bookingsApi.places,
  inboxApi.list,
];
