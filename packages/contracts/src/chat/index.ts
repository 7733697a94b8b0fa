import { IsId, IsText, IsWhole, Optional, type Room, endpoint, serverEvent } from '../common';

export const maxMessageLength = 500;

/** A thread is a trip or a vehicle request. */
export const threadRoom = (threadId: string): Room => `thread:${threadId}`;

export interface MessageView {
  threadId: string;
  /** Counts from 1 in each thread. */
  number: number;
  clientId: string;
  /** Null, with an empty text, when the sender has deleted their account. */
  senderId: string | null;
  senderName: string | null;
  role: 'driver' | 'rider' | 'dispatch';
  text: string;
  sentAt: string;
}

export const messageEvent = serverEvent<MessageView>('message');

export class NewMessageDto {
  @IsId() threadId!: string;
  /** Sending it again stores it once. */
  @IsId() clientId!: string;
  @IsText({ max: maxMessageLength }) text!: string;
}

export class MessagesQuery {
  /** For older messages: those before this number. */
  @Optional() @IsWhole({ min: 1, max: 1_000_000 }) before?: number;
}

export class ReadThreadDto {
  @IsWhole({ min: 0, max: 1_000_000 }) number!: number;
}

export const chatApi = {
  send: endpoint({
    method: 'POST',
    path: '/messages',
    socketEvent: 'message',
    summary: 'Send a message to a thread',
    access: 'signedIn',
    body: NewMessageDto,
    limit: { count: 60, perS: 60 },
  }).returns<MessageView>(),
  list: endpoint({
    method: 'GET',
    path: '/threads/:id/messages',
    summary: "A thread's latest 100 messages, oldest first",
    access: 'signedIn',
    query: MessagesQuery,
  }).returns<MessageView[]>(),
  unread: endpoint({
    method: 'GET',
    path: '/threads/:id/unread',
    summary: 'How many messages you have not read',
    access: 'signedIn',
  }).returns<{ unread: number }>(),
  markRead: endpoint({
    method: 'PUT',
    path: '/threads/:id/read',
    summary: 'Say how far you have read',
    access: 'signedIn',
    body: ReadThreadDto,
  }).returns(),
};
