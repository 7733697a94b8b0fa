import type { Names } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { AuditService, type AuditRecord } from '../audit/audit.service';

const labels = {
  'company.created': { en: 'Created a company', ar: 'إنشاء جهة' },
  'company.renamed': { en: 'Renamed a company', ar: 'تغيير اسم جهة' },
  'company.codeRenewed': { en: 'Renewed the company code', ar: 'تجديد كود الجهة' },
  'companyRequest.accepted': { en: 'Accepted a request to join', ar: 'قبول طلب انضمام' },
  'companyRequest.declined': { en: 'Declined a request to join', ar: 'رفض طلب انضمام' },
  'companyRequest.removed': { en: 'Removed a rider from the company', ar: 'حذف راكب من الجهة' },
  'partner.created': { en: 'Created a partner', ar: 'إنشاء شريك' },
  'partner.changed': { en: "Changed a partner's details", ar: 'تعديل بيانات شريك' },
  'companyAdmin.granted': { en: 'Invited a company admin', ar: 'دعوة مسؤول جهة' },
  'companyAdmin.revoked': { en: 'Removed a company admin', ar: 'حذف مسؤول جهة' },
  'partner.granted': { en: 'Invited a partner admin', ar: 'دعوة مسؤول شريك' },
  'partner.revoked': { en: 'Removed a partner admin', ar: 'حذف مسؤول شريك' },
  'driver.granted': { en: 'Added a driver', ar: 'إضافة سائق' },
  'driver.revoked': { en: 'Removed a driver', ar: 'حذف سائق' },
  'site.saved': { en: 'Saved a site', ar: 'حفظ موقع' },
  'site.removed': { en: 'Removed a site', ar: 'حذف موقع' },
  'shift.saved': { en: 'Saved a shift', ar: 'حفظ وردية' },
  'shift.removed': { en: 'Removed a shift', ar: 'حذف وردية' },
  'vehicle.saved': { en: 'Saved a vehicle', ar: 'حفظ مركبة' },
} satisfies Record<string, Names>;

/** Writes set-up changes to the audit log. */
@Injectable()
export class SetupLog {
  constructor(private readonly audit: AuditService) {}

  record(
    actorId: string | null,
    action: keyof typeof labels,
    entry: Omit<AuditRecord, 'actorId' | 'action' | 'label'>,
  ): Promise<void> {
    return this.audit.record({ ...entry, actorId, action, label: labels[action] });
  }
}
