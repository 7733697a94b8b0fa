import { defineMessages } from '@fleet/client';

export const drawMessages = defineMessages({
  en: {
    drawLine: 'Draw a line',
    drawHint:
      'Click the map or search to add each stop in order, ending at the destination. The way home runs back through them.',
    editHint:
      'Drag a stop to move it. Riders keep their stop wherever it goes; those of a removed stop move to the nearest and are told.',
    stops: 'Stops',
    addStop: 'Add a stop',
    endAt: 'End at %{site}',
    newStop: 'New stop',
    stopName: 'Name of stop %{number}',
    earlier: 'Move earlier',
    later: 'Move later',
    needsStops: 'Add at least one stop and the destination.',
    estimated: 'estimated',
    kind: 'Kind',
    seats: 'Seats',
    days: 'Days',
    leavesIn: 'Leaves the first stop',
    leavesHome: 'Leaves for home (optional)',
    create: 'Create line',
  },
  ar: {
    drawLine: 'رسم خط',
    drawHint:
      'اضغط على الخريطة أو ابحث لإضافة المحطات بالترتيب حتى الوجهة. رحلة العودة تمر بالمحطات نفسها.',
    editHint:
      'اسحب المحطة لنقلها ويبقى ركابها عليها. ركاب المحطة المحذوفة يُنقلون إلى أقرب محطة ويتم إبلاغهم.',
    stops: 'المحطات',
    addStop: 'إضافة محطة',
    endAt: 'الوجهة: %{site}',
    newStop: 'محطة جديدة',
    stopName: 'اسم المحطة %{number}',
    earlier: 'تقديم',
    later: 'تأخير',
    needsStops: 'أضف محطة واحدة على الأقل ثم الوجهة.',
    estimated: 'تقديري',
    kind: 'النوع',
    seats: 'المقاعد',
    days: 'الأيام',
    leavesIn: 'الانطلاق من أول محطة',
    leavesHome: 'انطلاق العودة (اختياري)',
    create: 'إنشاء الخط',
  },
});
