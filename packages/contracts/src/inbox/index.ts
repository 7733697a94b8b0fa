import {
  IsId,
  IsList,
  IsText,
  Optional,
  type Page,
  PageQuery,
  type TextValues,
  endpoint,
  serverEvent,
} from '../common';

/** What a tap on a notice opens. */
export interface NoticeSubject {
  type: 'trip' | 'chat' | 'line' | 'booking' | 'child' | 'request' | 'rental' | 'carShare' | 'plan';
  id: string;
}

/** Show it with `describeNotice`. */
export interface NoticeView {
  id: string;
  kind: string;
  values: TextValues;
  subject: NoticeSubject | null;
  createdAt: string;
  read: boolean;
}

export class MarkReadDto {
  /** Everything, when left out. */
  @Optional() @IsList({ max: 200 }) @IsId({ each: true }) ids?: string[];
}

export class RegisterDeviceDto {
  /** The Expo push token. */
  @IsText({ max: 200 }) token!: string;
}

/** Android files a push that names no channel under "Miscellaneous", and not under the app's own. */
export const pushChannelId = 'default';

export const noticeEvent = serverEvent<NoticeView>('notice');

export const inboxApi = {
  list: endpoint({
    method: 'GET',
    path: '/inbox',
    summary: 'Your notices, newest first',
    access: 'signedIn',
    query: PageQuery,
  }).returns<Page<NoticeView> & { unread: number }>(),
  markRead: endpoint({
    method: 'POST',
    path: '/inbox/read',
    summary: 'Mark notices as read',
    access: 'signedIn',
    body: MarkReadDto,
  }).returns(),
  registerDevice: endpoint({
    method: 'POST',
    path: '/devices',
    summary: 'Receive push alerts on this device until it signs out',
    access: 'signedIn',
    body: RegisterDeviceDto,
  }).returns(),
};
