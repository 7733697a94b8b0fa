import {
  type CityName,
  IsCode,
  IsContact,
  IsFlag,
  IsId,
  IsOneOf,
  IsText,
  type Language,
  Optional,
  type Page,
  PageQuery,
  type Role,
  cityNames,
  endpoint,
  languages,
} from '../common';

export interface Me {
  id: string;
  /** Empty until the person gives it, after their first sign-in. */
  name: string;
  displayName: string | null;
  phone: string | null;
  email: string | null;
  roles: Role[];
  /** Null until the person passes the city gate. */
  city: CityName | null;
  language: Language;
  /** The company that they ride with. */
  companyId: string | null;
  /** The company that they are an admin of. */
  managedCompanyId: string | null;
  /** The partner that they manage or drive for. */
  partnerId: string | null;
  /** Kinds of push alert that they have turned off. */
  mutedSubjects: string[];
  isSample: boolean;
}

export interface Tokens {
  accessToken: string;
  expiresInS: number;
  /** Null in a browser, where it travels as an HttpOnly cookie. */
  refreshToken: string | null;
  user: Me;
}

export class RequestCodeDto {
  @IsContact() contact!: string;
  @Optional() @IsOneOf(languages) language?: Language;
}

export class DeviceDto {
  /** Made by the client. Each device holds one refresh token. */
  @IsId() deviceId!: string;
  /** Browsers set this to keep the refresh token out of reach of scripts. */
  @Optional() @IsFlag() useCookie?: boolean;
}

export class CodeSignInDto extends DeviceDto {
  @IsContact() contact!: string;
  @IsCode() code!: string;
  @Optional() @IsOneOf(languages) language?: Language;
}

export class TokenRenewalDto extends DeviceDto {
  @Optional() @IsText({ max: 200 }) refreshToken?: string;
}

export const authApi = {
  requestCode: endpoint({
    method: 'POST',
    path: '/auth/otp/request',
    summary: 'Send a sign-in code to a phone or an email address',
    access: 'public',
    body: RequestCodeDto,
    limit: { count: 3000, perS: 3600 },
  }).returns<{ expiresInS: number; resendInS: number }>(),
  verifyCode: endpoint({
    method: 'POST',
    path: '/auth/otp/verify',
    summary: 'Exchange a sign-in code for tokens',
    access: 'public',
    body: CodeSignInDto,
    limit: { count: 6000, perS: 3600 },
  }).returns<Tokens>(),
  refresh: endpoint({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    body: TokenRenewalDto,
  }).returns<Tokens>(),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/sign-out',
    summary: "End this device's sign-in and its push alerts",
    access: 'signedIn',
  }).returns(),
};

export class UpdateMeDto {
  @Optional() @IsText({ max: 80 }) name?: string;
  @Optional() @IsText({ max: 30 }) displayName?: string | null;
  @Optional() @IsOneOf(cityNames) city?: CityName;
  @Optional() @IsOneOf(languages) language?: Language;
}

export class InterestDto {
  /** The city or town, in the person's own words. */
  @IsText({ max: 80 }) place!: string;
}

export interface InterestView {
  place: string;
  people: number;
}

export const meApi = {
  get: endpoint({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in person',
    access: 'signedIn',
  }).returns<Me>(),
  update: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change your name, city or language',
    access: 'signedIn',
    body: UpdateMeDto,
  }).returns<Me>(),
  saveInterest: endpoint({
    method: 'PUT',
    path: '/me/interest',
    summary: 'Ask for the service in a city that is not served yet',
    access: 'signedIn',
    body: InterestDto,
  }).returns(),
};

export const interestApi = {
  list: endpoint({
    method: 'GET',
    path: '/interest',
    summary: 'Where people have asked for the service, most wanted first',
    access: ['operator'],
    query: PageQuery,
  }).returns<Page<InterestView>>(),
};
