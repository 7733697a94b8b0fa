import type { PaymentState } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import type { Payment } from '../generated/prisma/client';
import { PrismaService } from '../prisma/prisma.service';

export interface PaymentDraft {
  /** Names what is paid for, such as `request:<id>`. */
  providerRef: string;
  amountPiastres: number;
  state: 'pending' | 'paid';
  seatId?: string;
  requestId?: string;
  partnerId?: string;
  collectedById?: string;
  /** Now, by default. */
  paidAt?: Date;
}

type Outcome = Exclude<PaymentState, 'pending'>;

const reachedFrom: Record<Outcome, PaymentState[]> = {
  paid: ['pending', 'failed'],
  failed: ['pending'],
  refunded: ['paid'],
};

/** A ledger of what is owed and what was handed over. No money moves through it. */
@Injectable()
export class PaymentsService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
  ) {}

  /** Recording a reference again changes nothing, and gives the first record. */
  async record(draft: PaymentDraft): Promise<Payment> {
    const { payment } = this.prisma.db;
    const createdAt = this.clock.now();
    const paidAt = draft.state === 'paid' ? (draft.paidAt ?? createdAt) : null;
    await payment.createMany({ data: { ...draft, createdAt, paidAt }, skipDuplicates: true });
    return payment.findUniqueOrThrow({ where: { providerRef: draft.providerRef } });
  }

  /** False when the payment is missing, or cannot reach that state from the one it is in. */
  async settle(providerRef: string, state: Outcome): Promise<boolean> {
    const { count } = await this.prisma.db.payment.updateMany({
      where: { providerRef, state: { in: reachedFrom[state] } },
      data: { state, paidAt: state === 'paid' ? this.clock.now() : undefined },
    });
    return count > 0;
  }
}
