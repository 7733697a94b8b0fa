import { useAction, useFormat, useMe, useText } from '@fleet/client';
import {
  requestsApi,
  type PaymentState,
  type RequestView,
  type SettleRequestDto,
} from '@fleet/contracts';
import { Button, Group } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { RowMenu, useConfirm } from '../../kit';
import { ChatDialog } from './ChatDialog';
import { AssignDialog, QuoteDialog } from './request-dialogs';
import { messages } from './request-messages';

const dialogs = { quote: QuoteDialog, assign: AssignDialog, chat: ChatDialog };

const outcomes: Record<PaymentState, SettleRequestDto['state'][]> = {
  pending: ['paid', 'failed'],
  failed: ['paid'],
  paid: ['refunded'],
  refunded: [],
};

export function RequestActions({ request }: { request: RequestView }): ReactNode {
  const t = useText(messages);
  const format = useFormat();
  const confirm = useConfirm();
  const { roles } = useMe();
  const settle = useAction(requestsApi.settle);
  const [open, setOpen] = useState<keyof typeof dialogs | null>(null);
  const { id, state, payment } = request;
  const isOperator = roles.includes('operator');
  const offered = {
    quote: isOperator && (state === 'submitted' || state === 'quoted'),
    assign: roles.includes('partner') && state === 'confirmed',
    chat: isOperator || state !== 'confirmed',
  };
  const Dialog = open && dialogs[open];
  return (
    <Group gap="xs" justify="flex-end" wrap="nowrap">
      {(['quote', 'assign', 'chat'] as const)
        .filter((name) => offered[name])
        .map((name) => (
          <Button
            key={name}
            size="xs"
            variant={name === 'chat' || state === 'quoted' ? 'default' : 'filled'}
            onClick={() => setOpen(name)}
          >
            {t(name)}
          </Button>
        ))}
      {payment && (
        <RowMenu
          name={request.dropoff.label}
          actions={outcomes[payment.state].map((outcome) => ({
            label: t(outcome),
            onClick: () =>
              confirm({
                title: t(outcome),
                body: format.money(payment.amountPiastres),
                confirmLabel: t(outcome),
                onConfirm: () => settle.mutateAsync({ params: { id }, body: { state: outcome } }),
              }),
          }))}
        />
      )}
      {Dialog && <Dialog request={request} onClose={() => setOpen(null)} />}
    </Group>
  );
}
