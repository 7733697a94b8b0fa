import { useClient, useLanguage } from '@fleet/client';
import type { ReactElement } from 'react';
import { Chip } from './Choices';

/** Names the other language in its own words, so that whoever needs it can read it. */
export function LanguageButton(): ReactElement {
  const client = useClient();
  const other = useLanguage() === 'ar' ? 'en' : 'ar';
  return (
    <Chip
      icon="globe-outline"
      label={other === 'ar' ? 'العربية' : 'English'}
      onPress={() => client.setLanguage(other)}
    />
  );
}
