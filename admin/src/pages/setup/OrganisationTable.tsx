import { useEndpoint, useFormat, useText } from '@fleet/client';
import {
  cityLabels,
  type companiesApi,
  type CompanyListing,
  type PartnerListing,
  type partnersApi,
} from '@fleet/contracts';
import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import {
  joinDetails,
  kitMessages,
  QueryTable,
  Section,
  StatusPill,
  TwoLines,
  useSearchedList,
  type EmptyStateProps,
} from '../../kit';
import { messages } from './operator-messages';
import { OrganisationMenu } from './OrganisationMenu';
import { PersonCell } from './PersonCell';

type Organisation = CompanyListing | PartnerListing;

function AdminsCell({ admins }: Pick<Organisation, 'admins'>): ReactNode {
  const t = useText(messages);
  if (admins.length === 0) return <StatusPill tone="warning">{t('noAdmins')}</StatusPill>;
  return (
    <Stack gap={4}>
      {admins.map((admin) => (
        <PersonCell key={admin.id} person={admin} />
      ))}
    </Stack>
  );
}

interface Props {
  api: typeof companiesApi | typeof partnersApi;
  /** What is counted for each: a company's sites, or a partner's vehicles. */
  countTitle: string;
  none: EmptyStateProps;
}

export function OrganisationTable({ api, countTitle, none }: Props): ReactNode {
  const t = useText(messages);
  const kit = useText(kitMessages);
  const format = useFormat();
  const { query, paging, searchBox, empty } = useSearchedList();
  return (
    <Section flush actions={searchBox}>
      <QueryTable<Organisation>
        query={useEndpoint(api.list, { query })}
        paging={paging}
        rowKey={({ id }) => id}
        empty={empty(none)}
        columns={[
          {
            title: kit('name'),
            cell: (row) => (
              <TwoLines
                main={row.name}
                detail={joinDetails([
                  'kind' in row && t(row.kind),
                  format.name(cityLabels[row.city]),
                ])}
              />
            ),
          },
          { title: t('admins'), cell: ({ admins }) => <AdminsCell admins={admins} /> },
          {
            title: countTitle,
            align: 'end',
            cell: (row) => ('sites' in row ? row.sites : row.vehicles),
          },
          { title: t('activeLines'), align: 'end', cell: ({ activeLines }) => activeLines },
          {
            title: '',
            width: 60,
            cell: (row) => <OrganisationMenu api={api} organisation={row} />,
          },
        ]}
      />
    </Section>
  );
}
