import {
  type Endpoint,
  bookingsApi,
  chatApi,
  childrenApi,
  drivingApi,
  inboxApi,
  membersApi,
  requestsApi,
  trackingApi,
  tripsApi,
} from '@fleet/contracts';

/** The routes whose last answer is kept on the phone, so that their screens open offline. */
export const savedRoutes: Endpoint[] = [
  inboxApi.list,
  membersApi.mine,
  tripsApi.mine,
  tripsApi.get,
  // Not a question to the server: each trip's last heard position is kept under this route.
  trackingApi.send,
  drivingApi.trips,
  chatApi.list,
  childrenApi.list,
  childrenApi.events,
  bookingsApi.mine,
  bookingsApi.get,
  bookingsApi.places,
  requestsApi.mine,
  requestsApi.get,
];
