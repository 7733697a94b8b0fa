import type {
  ColleagueView,
  CompanyView,
  PartnerView,
  ShiftView,
  SiteView,
  VehicleView,
} from '@fleet/contracts';
import type { Company, Partner, Shift, Site, User, Vehicle } from '../generated/prisma/client';

/** One way to reach them is enough, and anyone can be invited, so the email stays private beside a phone. */
export const toColleague = ({ id, name, phone, email }: User): ColleagueView => ({
  id,
  name,
  phone,
  email: phone ? null : email,
});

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
