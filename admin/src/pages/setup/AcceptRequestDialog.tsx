import { useAction, useDtoForm, useEndpoint, useText } from '@fleet/client';
import {
  AnswerCompanyRequestDto,
  companyRequestsApi,
  firstName,
  rosterApi,
  sitesApi,
  type CompanyRequestView,
} from '@fleet/contracts';
import { Group, Radio, Select, Stack, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { FormDialog, joinDetails, Loaded, SearchBox } from '../../kit';
import { messages } from './company-messages';

const MATCHES_SHOWN = 6;

/** No row is chosen for the admin: a name is easy to claim, and a row holds a home address. */
export function AcceptRequestDialog({
  request: { id, person, note },
  onClose,
}: {
  request: CompanyRequestView;
  onClose: () => void;
}): ReactNode {
  const t = useText(messages);
  const sites = useEndpoint(sitesApi.list).data ?? [];
  const [chosenSiteId, setSiteId] = useState<string | null>(null);
  const [search, setSearch] = useState(firstName(person.name));
  const siteId = chosenSiteId ?? sites[0]?.id;
  const staff = useEndpoint(
    rosterApi.list,
    siteId
      ? { params: { siteId }, query: { search: search || undefined, limit: MATCHES_SHOWN } }
      : null,
  );
  const answer = useAction(companyRequestsApi.answer);
  const form = useDtoForm(AnswerCompanyRequestDto, {
    defaultValues: { accept: true, staffId: '' },
  });
  const choose = (staffId: string): void => form.setValue('staffId', staffId);

  return (
    <FormDialog
      size="lg"
      title={t('acceptTitle', { name: person.name })}
      hint={note}
      saveLabel={t('accept')}
      form={form}
      onSave={(body) => answer.mutateAsync({ params: { id }, body })}
      onClose={onClose}
    >
      {siteId && (
        <Radio.Group
          label={t('rosterRow')}
          description={t('rosterRowHint')}
          error={form.formState.errors.staffId?.message}
          value={form.watch('staffId')}
          onChange={choose}
        >
          <Stack gap="sm" my="xs">
            <Group gap="xs">
              <SearchBox
                value={search}
                onChange={(text) => {
                  setSearch(text);
                  choose('');
                }}
              />
              {sites.length > 1 && (
                <Select
                  aria-label={t('sites')}
                  allowDeselect={false}
                  value={siteId}
                  data={sites.map((site) => ({ value: site.id, label: site.name }))}
                  onChange={(value) => {
                    setSiteId(value);
                    choose('');
                  }}
                />
              )}
            </Group>
            <Radio value="" label={t('noRow')} />
            <Loaded query={staff}>
              {({ items }) =>
                items.length === 0 ? (
                  <Text size="sm" c="dimmed">
                    {t('noRowFound')}
                  </Text>
                ) : (
                  items.map((row) => (
                    <Radio
                      key={row.id}
                      value={row.id}
                      label={row.name}
                      disabled={row.account === 'linked'}
                      description={joinDetails([
                        row.staffNo,
                        row.lineName,
                        row.account === 'linked' && t('rowTaken'),
                      ])}
                    />
                  ))
                )
              }
            </Loaded>
          </Stack>
        </Radio.Group>
      )}
    </FormDialog>
  );
}
