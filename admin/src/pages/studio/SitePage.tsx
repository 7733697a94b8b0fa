import { useEndpoint, useText } from '@fleet/client';
import { companyApi, sitesApi, type CityName, type SiteView } from '@fleet/contracts';
import { Button, Select } from '@mantine/core';
import { useLocalStorage } from '@mantine/hooks';
import { Fragment, type ReactNode } from 'react';
import { Link } from 'react-router';
import { EmptyState, Loaded, Page, Section } from '../../kit';
import { rosterMessages } from './roster/messages';

export type StudioSite = SiteView & { city: CityName };

interface Props {
  title: string;
  /** `picker` chooses between the company's sites, and is nothing when there is one. */
  children: (site: StudioSite, picker: ReactNode) => ReactNode;
}

/** The site that the studio's pages work on. The choice is kept from page to page. */
export function SitePage({ title, children }: Props): ReactNode {
  const t = useText(rosterMessages);
  const company = useEndpoint(companyApi.get);
  const sites = useEndpoint(sitesApi.list);
  const [siteId, setSiteId] = useLocalStorage<string | null>({
    key: 'fleet-studio-site',
    defaultValue: null,
    getInitialValueInEffect: false,
  });

  function page(list: SiteView[], city: CityName): ReactNode {
    const site = list.find(({ id }) => id === siteId) ?? list.at(0);
    if (!site) {
      const action = (
        <Button component={Link} to="/sites?add=1">
          {t('addSite')}
        </Button>
      );
      return (
        <Page title={title}>
          <Section>
            <EmptyState title={t('noSite')} hint={t('noSiteHint')} action={action} />
          </Section>
        </Page>
      );
    }
    const picker = list.length > 1 && (
      <Select
        aria-label={t('site')}
        allowDeselect={false}
        data={list.map(({ id, name }) => ({ value: id, label: name }))}
        value={site.id}
        onChange={setSiteId}
      />
    );
    return <Fragment key={site.id}>{children({ ...site, city }, picker)}</Fragment>;
  }
  return (
    <Loaded query={company}>
      {({ city }) => <Loaded query={sites}>{(list) => page(list, city)}</Loaded>}
    </Loaded>
  );
}
