import { useEndpoint, useText } from '@fleet/client';
import { companyApi, sitesApi, type SiteView } from '@fleet/contracts';
import { useState, type ReactElement } from 'react';
import { Choices, EmptyState, ListRow, Loaded, Page, ListHeading, Text } from '../../components';
import { MenuButton } from '../../navigation/MenuButton';
import { useAppNavigation } from '../../navigation/types';
import { messages } from './messages';
import { SitePlans } from './SitePlans';
import { StaffImport } from './StaffImport';

export function CompanyTabScreen(): ReactElement {
  const t = useText(messages);
  const navigation = useAppNavigation();
  const company = useEndpoint(companyApi.get);
  const sites = useEndpoint(sitesApi.list);
  const [siteId, setSiteId] = useState<string>();

  function siteSection(list: SiteView[]): ReactElement {
    const site = list.find(({ id }) => id === siteId) ?? list.at(0);
    if (!site)
      return <EmptyState icon="business-outline" title={t('noSite')} body={t('noSiteHint')} />;
    const options = list.map(({ id, name }) => ({ value: id, label: name }));
    return (
      <>
        {list.length > 1 && (
          <Choices label={t('site')} options={options} value={site.id} onChoose={setSiteId} />
        )}
        <StaffImport key={site.id} siteId={site.id} />
        <SitePlans siteId={site.id} />
      </>
    );
  }
  return (
    <Page menu={<MenuButton />} title={t('title')} subtitle={company.data?.name}>
      <Loaded query={sites}>{siteSection}</Loaded>
      <ListHeading>{t('more')}</ListHeading>
      {company.data && (
        <ListRow
          icon="keypad-outline"
          title={t('code')}
          detail={t('codeHint')}
          end={
            <Text selectable variant="cardTitle">
              {company.data.joinCode}
            </Text>
          }
        />
      )}
      <ListRow
        icon="bus-outline"
        accent="rentals"
        title={t('rentals')}
        onPress={() => navigation.navigate('Rentals')}
      />
      <ListRow
        icon="people-outline"
        accent="carShare"
        title={t('carShare')}
        onPress={() => navigation.navigate('CarShareGroups')}
      />
    </Page>
  );
}
