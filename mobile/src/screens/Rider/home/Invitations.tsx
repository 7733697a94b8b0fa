import { useAction, useEndpoint, useText } from '@fleet/client';
import { type RosterInvitation, companyRequestsApi, rosterApi } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Button, Callout, ErrorNote, ListRow, Row, showToast } from '../../../components';
import { useAppNavigation } from '../../../navigation/types';
import { messages } from './messages';

function Invitation({ invitation }: { invitation: RosterInvitation }): ReactElement {
  const t = useText(messages);
  const accept = useAction(rosterApi.acceptInvitation, {
    onSuccess: () => showToast(t('accepted')),
  });
  const decline = useAction(rosterApi.declineInvitation);
  const { id, companyName: company, siteName: site, firstName: name, pupil } = invitation;
  const input = { params: { id } };
  return (
    <Callout
      color={pupil ? 'school' : 'lines'}
      icon="mail"
      title={t('invited', { company })}
      text={t(pupil ? 'invitedPupil' : 'invitedBody', { site, name })}
    >
      <ErrorNote error={accept.error ?? decline.error} />
      <Row gap={8}>
        <Button
          small
          grow
          label={t('accept')}
          busy={accept.isPending}
          onPress={() => accept.mutate(input)}
        />
        <Button
          small
          grow
          kind="secondary"
          label={t('decline')}
          busy={decline.isPending}
          onPress={() => decline.mutate(input)}
        />
      </Row>
    </Callout>
  );
}

/** Roster rows that carry the person's phone or email, to accept. */
export function Invitations(): ReactElement[] {
  const { data = [] } = useEndpoint(rosterApi.invitations);
  return data.map((invitation) => <Invitation key={invitation.id} invitation={invitation} />);
}

export function UnconfirmedHomes(): ReactElement[] {
  const t = useText(messages);
  const navigation = useAppNavigation();
  const { data = [] } = useEndpoint(rosterApi.myPlaces);
  return data
    .filter((place) => !place.confirmed)
    .map(({ id, companyName }) => (
      <ListRow
        key={id}
        icon="home"
        title={t('confirmHome')}
        detail={t('confirmHomeAbout', { company: companyName })}
        onPress={() => navigation.navigate('HomePin', { staffId: id })}
      />
    ));
}

/** Requests made with a company's code that its admin has not answered yet. */
export function WaitingRequests(): ReactElement[] {
  const t = useText(messages);
  const { data = [] } = useEndpoint(companyRequestsApi.mine);
  return data
    .filter((request) => request.state === 'pending')
    .map(({ id, companyName }) => (
      <ListRow
        key={id}
        icon="hourglass"
        accent="warning"
        title={companyName}
        detail={t('requestWaiting')}
      />
    ));
}
