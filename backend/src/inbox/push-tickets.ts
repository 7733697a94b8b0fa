import type { Expo, ExpoPushMessage, ExpoPushTicket } from 'expo-server-sdk';
import { groupBy } from '../common/collections';

export type PushMessage = ExpoPushMessage & { to: string };

export interface PushOutcome {
  token: string;
  outcome: ExpoPushTicket;
}

interface ExpoError {
  statusCode?: number;
  code?: string;
  message: string;
  /** For mixed projects: the tokens of each. */
  details?: Record<string, string[]>;
}

/** Sends one request's worth of messages. It throws only when trying again later may help. */
export async function getTickets(expo: Expo, messages: PushMessage[]): Promise<PushOutcome[]> {
  try {
    const tickets = await expo.sendPushNotificationsAsync(messages);
    return tickets.map((outcome, index) => ({ outcome, token: messages[index].to }));
  } catch (error) {
    const { statusCode = 500, code, message, details = {} } = error as ExpoError;
    if (statusCode === 429 || statusCode >= 500) throw error;

    // One token from another build's project makes Expo refuse everybody's messages.
    const projects = code === 'PUSH_TOO_MANY_EXPERIENCE_IDS' ? Object.values(details) : [];
    const parts = groupBy(messages, ({ to }) =>
      projects.findIndex((tokens) => tokens.includes(to)),
    );
    if (parts.size === 1) {
      return messages.map(({ to }) => ({
        token: to,
        outcome: { status: 'error', message: code ?? message },
      }));
    }
    return (await Promise.all([...parts.values()].map((part) => getTickets(expo, part)))).flat();
  }
}
