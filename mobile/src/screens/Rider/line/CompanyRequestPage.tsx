import { useAction, useDtoForm, useText } from '@fleet/client';
import { RequestCompanyDto, companyRequestsApi } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Button, FormError, Page, TextField, showToast } from '../../../components';
import { useAppNavigation } from '../../../navigation/types';
import { messages } from './messages';

interface CompanyRequestPageProps {
  code: string;
  company: string;
  onBack: () => void;
}

/** What a company's code leads to: a request to its admin. */
export function CompanyRequestPage({
  code,
  company,
  onBack,
}: CompanyRequestPageProps): ReactElement {
  const t = useText(messages);
  const navigation = useAppNavigation();
  const request = useAction(companyRequestsApi.create);
  const { control, submit } = useDtoForm(RequestCompanyDto, { defaultValues: { code, note: '' } });
  const send = submit(async (body) => {
    await request.mutateAsync({ body });
    showToast(t('requestSent', { company }));
    navigation.goBack();
  });
  return (
    <Page
      title={company}
      subtitle={t('companyBody')}
      badge={t('lines')}
      onBack={onBack}
      footer={<Button label={t('sendRequest')} busy={request.isPending} onPress={send} />}
    >
      <TextField control={control} name="note" label={t('note')} />
      <FormError control={control} />
    </Page>
  );
}
