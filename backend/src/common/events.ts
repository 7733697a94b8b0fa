import { Injectable } from '@nestjs/common';

export interface DomainEvent<Payload> {
  name: string;
  /** Carries the type only. */
  readonly payload?: Payload;
}

export function defineEvent<Payload>(name: string): DomainEvent<Payload> {
  return { name };
}

type Listener<Payload> = (payload: Payload) => Promise<unknown> | void;

/**
 * Lets a feature tell the features above it, which it cannot import. Listeners run in turn inside
 * the emitter's transaction, so one that throws undoes the whole change.
 */
@Injectable()
export class Events {
  private readonly listeners = new Map<DomainEvent<unknown>, Listener<never>[]>();

  on<Payload>(event: DomainEvent<Payload>, listener: Listener<Payload>): void {
    this.listeners.set(event, [...(this.listeners.get(event) ?? []), listener]);
  }

  async emit<Payload>(event: DomainEvent<Payload>, payload: NoInfer<Payload>): Promise<void> {
    for (const listener of this.listeners.get(event) ?? []) await listener(payload as never);
  }
}
