import { useAction, useClient, useDtoForm, useLanguage, useText } from '@fleet/client';
import {
  ChildDetailsDto,
  type LineView,
  childrenApi,
  describeError,
  membersApi,
} from '@fleet/contracts';
import { type ReactElement, useEffect, useState } from 'react';
import {
  Button,
  Card,
  CityMap,
  ErrorNote,
  FormError,
  Page,
  TextField,
  useDiscardGuard,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { messages } from './messages';
import { wayMap } from '../Rider/line/ways';
import { WayStops } from '../Rider/line/WayStops';

export function AddChildScreen({ navigation, route }: ScreenProps<'AddChild'>): ReactElement {
  const t = useText(messages);
  const client = useClient();
  const language = useLanguage();
  const form = useDtoForm(ChildDetailsDto, {
    defaultValues: { name: '', school: '', code: '', ...route.params },
  });
  const [found, setFound] = useState<{ details: ChildDetailsDto; line: LineView }>();
  const [stopId, setStopId] = useState<string>();
  const add = useAction(childrenApi.add);
  const addedId = add.data?.id;
  useDiscardGuard(form.formState.isDirty && !addedId);

  useEffect(() => {
    if (addedId) navigation.replace('Child', { childId: addedId });
  }, [addedId, navigation]);

  const findLine = form.submit(async (details) => {
    const match = await client.call(membersApi.lookUp, { body: { code: details.code } });
    setStopId(undefined);
    if (match.type === 'line' && match.line.kind === 'school')
      setFound({ details, line: match.line });
    else form.setError('code', { message: describeError({ code: 'notSchoolLine' }, language) });
  });

  const look = { badge: t('school'), accent: 'school' } as const;
  if (found) {
    const way = found.line.ways.toSite;
    const apply = (): void => void (stopId && add.mutate({ body: { ...found.details, stopId } }));
    return (
      <Page
        {...look}
        title={found.line.name}
        subtitle={found.line.companyName ?? undefined}
        onBack={() => setFound(undefined)}
        footer={
          <>
            <ErrorNote error={add.error} />
            <Button label={t('apply')} disabled={!stopId} busy={add.isPending} onPress={apply} />
          </>
        }
      >
        <CityMap height={190} {...wayMap(way, stopId)} />
        <Card title={t('chooseStop')}>
          <WayStops way={way} myStopId={stopId} onChoose={setStopId} />
        </Card>
      </Page>
    );
  }
  return (
    <Page
      {...look}
      title={t(route.params ? 'joinLine' : 'addChild')}
      subtitle={t('addBody')}
      footer={<Button label={t('next')} busy={form.formState.isSubmitting} onPress={findLine} />}
    >
      <TextField control={form.control} name="name" label={t('name')} />
      <TextField control={form.control} name="school" label={t('school')} />
      <TextField code control={form.control} name="code" label={t('code')} />
      <FormError control={form.control} />
    </Page>
  );
}
