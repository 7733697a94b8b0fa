import { useFormat, useText, words } from '@fleet/client';
import {
  type RequestView,
  carriesCargo,
  endedRequestStates,
  requestStateLabels,
} from '@fleet/contracts';
import type { ReactElement } from 'react';
import { isolated, ListRow } from '../../components';
import { useAppNavigation } from '../../navigation/types';

export function RequestRow({ request }: { request: RequestView }): ReactElement {
  const word = useText(words);
  const format = useFormat();
  const navigation = useAppNavigation();
  const { id, category, state } = request;
  return (
    <ListRow
      icon={carriesCargo(category) ? 'cube' : 'car'}
      accent={endedRequestStates.includes(state) ? 'secondary' : 'requests'}
      title={`${word(category)} · ${format.name(requestStateLabels[state])}`}
      detail={`${format.dateTime(request.when)}\n${isolated(request.dropoff.label)}`}
      onPress={() => navigation.navigate('RequestStatus', { requestId: id })}
    />
  );
}
