import { IsCode, IsList, IsOneOf, IsPhone, endpoint } from '../common';

/** The kinds of push alert that a person can turn off. They stay in the inbox. */
export const mutableSubjects = ['trip', 'chat', 'booking', 'child', 'request'] as const;

export class NewPhoneDto {
  @IsPhone() phone!: string;
}

export class ConfirmPhoneDto extends NewPhoneDto {
  @IsCode() code!: string;
}

export class MutedDto {
  @IsList({ max: mutableSubjects.length })
  @IsOneOf(mutableSubjects, { each: true })
  subjects!: string[];
}

const access = 'signedIn';

export const profileApi = {
  requestPhone: endpoint({
    method: 'POST',
    path: '/me/phone/request',
    summary: 'Send a code to your new mobile number',
    access,
    body: NewPhoneDto,
    limit: { count: 5, perS: 3600 },
  }).returns(),
  confirmPhone: endpoint({
    method: 'POST',
    path: '/me/phone/verify',
    summary: 'Take the new number, with its code',
    access,
    body: ConfirmPhoneDto,
  }).returns(),
  setMuted: endpoint({
    method: 'PUT',
    path: '/me/muted',
    summary: 'Choose which push alerts you do not want',
    access,
    body: MutedDto,
  }).returns(),
  erase: endpoint({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete your account. Trips stay, without your name',
    access,
  }).returns(),
};
