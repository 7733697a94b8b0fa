import { useFormat, useText } from '@fleet/client';
import type { TripLoadView } from '@fleet/contracts';
import { Box, Flex, Tooltip } from '@mantine/core';
import type { ReactNode } from 'react';
import { colors } from '../../theme';
import { messages } from './messages';

/** One bar for each stretch, in riding order, as high as it is full. */
export function LoadBars({ trip: { taken, seats, stops } }: { trip: TripLoadView }): ReactNode {
  const t = useText(messages);
  const format = useFormat();
  return (
    <Flex gap={3} h={34} miw={160}>
      {taken.map((count, order) => {
        const stretch = t('stretch', {
          from: format.name(stops[order]),
          to: format.name(stops[order + 1]),
        });
        const label = `${stretch}: ${t('ofSeats', { taken: count, seats })}`;
        return (
          <Tooltip key={order} label={label}>
            <Flex role="img" aria-label={label} flex={1} align="flex-end" bg={colors.page} bdrs={3}>
              <Box
                w="100%"
                h={`${(count / seats) * 100}%`}
                bg={count < seats ? colors.accent : colors.warning}
                bdrs={3}
              />
            </Flex>
          </Tooltip>
        );
      })}
    </Flex>
  );
}
