import { type CityName, IsOneOf, Optional, type Role, cityNames, endpoint, roles } from '../common';
import { DeviceDto, type Tokens } from './api';

export interface SampleAccount {
  role: Role;
  city: CityName;
  name: string;
}

export class SampleSignInDto extends DeviceDto {
  @IsOneOf(roles) role!: Role;
  /** Cairo when left out. */
  @Optional() @IsOneOf(cityNames) city?: CityName;
}

/** These routes exist only in `fleet demo` on loopback. Elsewhere they answer 404. */
export const samplesApi = {
  list: endpoint({
    method: 'GET',
    path: '/samples',
    summary: 'The sample accounts',
    access: 'public',
  }).returns<SampleAccount[]>(),
  signIn: endpoint({
    method: 'POST',
    path: '/auth/sample',
    summary: 'Sign in as a sample account',
    access: 'public',
    body: SampleSignInDto,
  }).returns<Tokens>(),
};
