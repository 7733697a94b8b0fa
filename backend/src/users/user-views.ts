import type { Me } from '@fleet/contracts';
import type { User } from '../generated/prisma/client';

export function toMe(user: User): Me {
  return {
    id: user.id,
    name: user.name,
    displayName: user.displayName,
    phone: user.phone,
    email: user.email,
    roles: user.roles,
    city: user.city,
    language: user.language,
    companyId: user.companyId,
    managedCompanyId: user.managedCompanyId,
    partnerId: user.partnerId,
    mutedSubjects: user.mutedSubjects,
    isSample: user.isSample,
  };
}
