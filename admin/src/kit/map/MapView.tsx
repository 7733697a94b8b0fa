import { useEndpoint, useText } from '@fleet/client';
import { citiesApi } from '@fleet/contracts';
import { Box, Center, Loader, Text } from '@mantine/core';
import { lazy, Suspense, type ReactNode } from 'react';
import { colors, mapColors } from '../../theme';
import { Boundary } from '../Boundary';
import { kitMessages } from '../messages';
import { EmptyState } from '../states';
import type { MapViewProps } from './types';

const MapCanvas = lazy(async () => ({ default: (await import('./MapCanvas')).MapCanvas }));

/** MapLibre loads when the first map is shown. A browser without WebGL keeps the rest of the page. */
export function MapView({ height = 420, ...props }: MapViewProps): ReactNode {
  const t = useText(kitMessages);
  const cities = useEndpoint(citiesApi.list, {}, { staleTime: Infinity }).data;
  const credit = cities?.find(({ city }) => city === props.city)?.attribution;
  return (
    <Box
      h={height}
      bg={mapColors.land}
      bd={`1px solid ${colors.border}`}
      bdrs="lg"
      pos="relative"
      style={{ overflow: 'hidden', isolation: 'isolate' }}
    >
      <Boundary fallback={<EmptyState title={t('mapFailed')} hint={t('mapFailedHint')} />}>
        <Suspense
          fallback={
            <Center h="100%">
              <Loader size="sm" color="gray" />
            </Center>
          }
        >
          <MapCanvas {...props} />
        </Suspense>
      </Boundary>
      {credit && (
        <Text
          dir="ltr"
          pos="absolute"
          bottom={0}
          right={0}
          px="sm"
          fz={11}
          c="dimmed"
          bg={mapColors.land}
        >
          {credit}
        </Text>
      )}
    </Box>
  );
}
