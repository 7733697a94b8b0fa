import { useEndpoint } from '@fleet/client';
import { tripControlApi } from '@fleet/contracts';
import type { ReactNode } from 'react';
import { Navigate, useParams } from 'react-router';
import { Loaded } from '../../kit';

/** Opens the board on the day of a trip that a notice names. */
export function TripLink(): ReactNode {
  const { id = '' } = useParams();
  return (
    <Loaded query={useEndpoint(tripControlApi.inspect, { params: { id } })}>
      {({ serviceDate, city }) => (
        <Navigate replace to={`/dispatch?date=${serviceDate}&city=${city}&trip=${id}`} />
      )}
    </Loaded>
  );
}
