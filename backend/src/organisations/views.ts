import type {
  ColleagueView,
  CompanyView,
  PartnerView,
  ShiftView,
  SiteView,
  VehicleView,
} from '@fleet/contracts';
import type { Company, Partner, Shift, Site, User, Vehicle } from '../generated/prisma/client';

/** One way to reach them is enough, so the email stays private beside a phone. */
export const toColleague = ({ id, name, phone, email }: User): ColleagueView => ({
  id,
  name,
  phone,
  email: phone ? null : email,
});

/** A partner can add anyone's contact, so it is shown what it typed and nothing of the account's own. */
export function toListedDriver(user: User): ColleagueView {
  const { id, listedName, listedByEmail, phone, email } = user;
  if (listedName === null) return toColleague(user);
  return {
    id,
    name: listedName,
    phone: listedByEmail ? null : phone,
    email: listedByEmail ? email : null,
  };
}

export const toCompany = ({ id, name, kind, city, joinCode }: Company): CompanyView => ({
  id,
  name,
  kind,
  city,
  joinCode,
});

export const toPartner = ({ id, name, city, dispatchPhone }: Partner): PartnerView => ({
  id,
  name,
  city,
  dispatchPhone,
});

export function toShift({ id, siteId, name, startTime, endTime, days }: Shift): ShiftView {
  return { id, siteId, name, startTime, endTime, days };
}

export function toSite({
  id,
  name,
  address,
  lat,
  lng,
  shifts,
}: Site & { shifts: Shift[] }): SiteView {
  return { id, name, address, lat, lng, shifts: shifts.map(toShift) };
}

export function toVehicle({
  id,
  plate,
  category,
  model,
  seats,
  capacityKg,
  active,
}: Vehicle): VehicleView {
  return { id, plate, category, model, seats, capacityKg, active };
}
