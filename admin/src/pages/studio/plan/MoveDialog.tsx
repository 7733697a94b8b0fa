import { useFormat, useText, words } from '@fleet/client';
import { straightM, type LatLng, type PlanDetail, type PlanEditDto } from '@fleet/contracts';
import { Button, Group, Modal, Radio, ScrollArea, Stack } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { planMessages } from './messages';
import type { PlanEdits } from './usePlanEdits';

/** A person or a stop, waiting for the line that it goes to. */
export interface Move {
  name: string;
  shiftId: string;
  fromLine?: number;
  at: LatLng;
  edit: PlanEditDto;
}

const NEW_LINE = '0';

export function MoveDialog({
  plan,
  move,
  edits,
  onClose,
}: {
  plan: PlanDetail;
  move: Move;
  edits: PlanEdits;
  onClose: () => void;
}): ReactNode {
  const t = useText(planMessages);
  const word = useText(words);
  const format = useFormat();
  const nearestFirst = plan.lines
    .filter(
      (line) =>
        line.shiftId === move.shiftId && line.number !== move.fromLine && edits.allows(line),
    )
    .map((line) => ({
      line,
      awayM: Math.min(...line.toSite.stops.map((stop) => straightM(stop, move.at))),
    }))
    .sort((a, b) => a.awayM - b.awayM);
  const withRoom = nearestFirst.find(({ line }) => line.riderCount < line.seats);
  const [target, setTarget] = useState(String(withRoom?.line.number ?? NEW_LINE));
  return (
    <Modal
      opened
      title={t('moveWho', { name: move.name })}
      onClose={onClose}
      closeButtonProps={{ 'aria-label': word('close') }}
    >
      <Radio.Group value={target} onChange={setTarget} aria-label={t('moveTo')}>
        <ScrollArea.Autosize mah={300} type="auto">
          <Stack gap="sm">
            {nearestFirst.map(({ line: { number, seats, riderCount }, awayM }) => (
              <Radio
                key={number}
                value={String(number)}
                label={t('lineChoice', {
                  number,
                  distance: format.distance(awayM),
                  free: Math.max(0, seats - riderCount),
                })}
              />
            ))}
          </Stack>
        </ScrollArea.Autosize>
        <Radio mt="sm" value={NEW_LINE} label={t('newLine')} />
      </Radio.Group>
      <Group justify="flex-end" gap="xs" mt="lg">
        <Button variant="default" onClick={onClose}>
          {word('cancel')}
        </Button>
        <Button
          loading={edits.isPending}
          onClick={() =>
            edits.apply({ ...move.edit, toLine: Number(target) || undefined }, onClose)
          }
        >
          {t('move')}
        </Button>
      </Group>
    </Modal>
  );
}
