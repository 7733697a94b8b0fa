import type { Names } from '../common';
import type { PaymentState } from '../payments';
import type { RequestState } from './rules';

export const requestStateLabels: Record<RequestState, Names> = {
  submitted: { en: 'Submitted', ar: 'تم الإرسال' },
  quoted: { en: 'Quoted', ar: 'تم التسعير' },
  confirmed: { en: 'Confirmed', ar: 'تم التأكيد' },
  assigned: { en: 'Assigned', ar: 'تم تخصيص مركبة' },
  in_progress: { en: 'In progress', ar: 'في الطريق' },
  completed: { en: 'Completed', ar: 'اكتمل' },
  cancelled: { en: 'Cancelled', ar: 'أُلغي' },
  expired: { en: 'Expired', ar: 'انتهت صلاحيته' },
};

export const paymentStateLabels: Record<PaymentState, Names> = {
  pending: { en: 'Due', ar: 'مستحق' },
  paid: { en: 'Paid', ar: 'مدفوع' },
  failed: { en: 'Not collected', ar: 'تعذّر التحصيل' },
  refunded: { en: 'Refunded', ar: 'مسترد' },
};
