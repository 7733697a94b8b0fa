import { useClient, useDtoForm, useText, queryKeyOf } from '@fleet/client';
import { CodeDto, type CodeMatch, type Membership, membersApi } from '@fleet/contracts';
import { type ReactElement, useState } from 'react';
import { Button, FormError, Page, CodeField } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { LinePreview } from './line/LinePreview';
import { messages } from './line/messages';
import { CompanyRequestPage } from './line/CompanyRequestPage';

export function JoinLineScreen({ navigation }: ScreenProps<'JoinLine'>): ReactElement {
  const t = useText(messages);
  const client = useClient();
  const form = useDtoForm(CodeDto, { defaultValues: { code: '' } });
  const [found, setFound] = useState<{ code: string; match: CodeMatch }>();
  const { isSubmitting } = form.formState;
  const back = (): void => setFound(undefined);

  const find = form.submit(async (body) => {
    setFound({ code: body.code, match: await client.call(membersApi.lookUp, { body }) });
  });

  function openLine(joined: Membership): void {
    // The list is still being fetched again, and the next screen reads the line from it.
    client.queries.setQueryData<Membership[]>(queryKeyOf(membersApi.mine), (held = []) => [
      ...held.filter(({ id }) => id !== joined.id),
      joined,
    ]);
    navigation.replace('LineDetail', { lineId: joined.line.id });
  }

  if (found?.match.type === 'line') {
    return <LinePreview code={found.code} match={found.match} onJoined={openLine} onBack={back} />;
  }
  if (found?.match.type === 'company') {
    return <CompanyRequestPage code={found.code} company={found.match.companyName} onBack={back} />;
  }
  return (
    <Page
      title={t('joinTitle')}
      subtitle={t('joinBody')}
      badge={t('lines')}
      footer={<Button label={t('find')} busy={isSubmitting} onPress={find} />}
    >
      <CodeField control={form.control} name="code" label={t('code')} onComplete={find} />
      <FormError control={form.control} />
    </Page>
  );
}
