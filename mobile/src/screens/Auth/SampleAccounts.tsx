import { useClient, useEndpoint, useFormat, useText, words } from '@fleet/client';
import { type CityName, type Role, cityLabels, cityNames, samplesApi } from '@fleet/contracts';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Button, Card, Choices, ErrorNote, Row } from '../../components';
import { roleTabs } from '../../navigation/role-tabs';
import { enterAsSample } from './enter-as-sample';
import { messages } from './messages';

/** Shown only by a demo server; any other has no such route. */
export function SampleAccounts(): ReactElement | null {
  const t = useText(messages);
  const word = useText(words);
  const format = useFormat();
  const client = useClient();
  const [city, setCity] = useState<CityName>('cairo');
  const { data: accounts = [] } = useEndpoint(samplesApi.list);
  const enter = useMutation({ mutationFn: (role: Role) => enterAsSample(client, { role, city }) });
  const offeredIn = (place: CityName): typeof roleTabs =>
    roleTabs.filter(({ role }) => accounts.some((one) => one.role === role && one.city === place));
  const cities = cityNames.filter((place) => offeredIn(place).length > 0);

  if (cities.length === 0) return null;
  return (
    <Card title={t('samples')}>
      <Choices
        label={t('sampleCity')}
        options={cities.map((value) => ({ value, label: format.name(cityLabels[value]) }))}
        value={city}
        onChoose={setCity}
      />
      <Row wrap gap={8}>
        {offeredIn(city).map(({ role, icon }) => (
          <Button
            key={role}
            small
            kind="secondary"
            icon={icon}
            label={word(role)}
            name={t('enterAs', { role: word(role) })}
            busy={enter.isPending && enter.variables === role}
            onPress={() => enter.mutate(role)}
          />
        ))}
      </Row>
      <ErrorNote error={enter.error} />
    </Card>
  );
}
