import { useEndpoint, useMe, useText } from '@fleet/client';
import { membersApi } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Button, EmptyState, Loaded, Page } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { messages } from './line/messages';
import { MyLine } from './line/MyLine';

export function LineDetailScreen({ route, navigation }: ScreenProps<'LineDetail'>): ReactElement {
  const t = useText(messages);
  const { lineId, childId = null, skipDate } = route.params;
  const query = useEndpoint(membersApi.mine);
  const places = query.data?.filter((each) => each.line.id === lineId) ?? [];
  // A notice about a child's line names only the line.
  const place = places.find((each) => each.childId === childId) ?? places.at(0);
  const { roles } = useMe();
  // The notices of a line's owners lead here too.
  const manages = roles.includes('companyAdmin') || roles.includes('partner');
  if (place) return <MyLine place={place} skipDate={skipDate} />;
  return (
    <Page title={t('line')}>
      <Loaded query={query}>
        {() => (
          <EmptyState
            icon="git-commit"
            title={t(manages ? 'notRider' : 'notMember')}
            body={t(manages ? 'manageElsewhere' : 'notMemberBody')}
          >
            {!manages && (
              <Button small label={t('joinTitle')} onPress={() => navigation.replace('JoinLine')} />
            )}
          </EmptyState>
        )}
      </Loaded>
    </Page>
  );
}
