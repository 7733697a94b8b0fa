import { useClient, useSession } from '@fleet/client';
import { type ReactElement, useEffect, useState } from 'react';
import { Loading } from '../components';
import { sampleLink } from '../platform/sample-link';
import { CityGateScreen } from '../screens/Auth/CityGateScreen';
import { enterAsSample } from '../screens/Auth/enter-as-sample';
import { NameScreen } from '../screens/Auth/NameScreen';
import { SignInScreen } from '../screens/Auth/SignInScreen';
import { useLastTabs } from '../storage/preferences';
import { AppNavigator } from './AppNavigator';
import { listTabs } from './role-tabs';
import { RolePickerScreen } from './RolePickerScreen';

/** True while a link's sample account is being entered. A server without samples refuses it. */
function useSampleLink(): boolean {
  const client = useClient();
  const [entering, setEntering] = useState(!!sampleLink);
  useEffect(() => {
    const done = (): void => setEntering(false);
    if (sampleLink) enterAsSample(client, sampleLink).then(done, done);
  }, [client]);
  return entering;
}

/** Shows the first step that the person has not passed yet, and then the app. */
export function EntryGate(): ReactElement {
  const { status, user } = useSession();
  const lastTabs = useLastTabs();
  if (useSampleLink() || status === 'restoring') return <Loading />;
  if (!user) return <SignInScreen />;
  if (!user.name) return <NameScreen />;
  if (!user.city) return <CityGateScreen />;
  const tabs = listTabs(user.roles);
  if (tabs.length > 1 && !lastTabs[user.id]) return <RolePickerScreen tabs={tabs} />;
  return <AppNavigator key={user.id} />;
}
