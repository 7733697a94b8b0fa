import { defineMessages } from '@fleet/client';

export const messages = defineMessages({
  en: {
    hint: 'Colleagues who live within 3 km and arrive within 20 minutes of each other share one car.',
    groups: 'Groups',
    unmatched: 'Still without a match',
    rate: 'Cost of a car km',
    exampleRate: 'An example: set your own',
    setRate: 'Set the cost',
    noneHint: 'Staff opt in from CarShare in the phone app.',
    members: 'Members',
    saving: 'Estimated saving a month',
  },
  ar: {
    hint: 'زملاء لا يزيد البعد بين بيوتهم على 3 كم والفرق بين مواعيدهم على 20 دقيقة يتشاركون سيارة واحدة.',
    groups: 'المجموعات',
    unmatched: 'مشتركون بلا مجموعة',
    rate: 'تكلفة كيلومتر السيارة',
    exampleRate: 'رقم توضيحي، أدخل تكلفتك',
    setRate: 'تحديد التكلفة',
    noneHint: 'يشترك الموظفون من «مشاركة سيارة» في تطبيق الموبايل.',
    members: 'الأعضاء',
    saving: 'التوفير الشهري التقديري',
  },
});
