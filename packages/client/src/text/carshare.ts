import { defineMessages } from './messages';

/** What a company admin reads about a CarShare group, on the phone and in the console. */
export const carShareWords = defineMessages({
  en: {
    title: 'CarShare',
    noGroups: 'No groups yet',
    vehicle: 'Vehicle',
    ownCar: "%{name}'s car",
    noVehicle: 'Needs a company vehicle',
    assign: 'Assign a vehicle',
    takeBack: 'Take the vehicle back',
    takeBackBody: 'The group stops unless one of its members drives.',
    plate: 'Plate',
    model: 'Make and model',
  },
  ar: {
    title: 'مشاركة سيارة',
    noGroups: 'لا توجد مجموعات بعد',
    vehicle: 'السيارة',
    ownCar: 'سيارة %{name}',
    noVehicle: 'تحتاج سيارة من الشركة',
    assign: 'تخصيص سيارة',
    takeBack: 'سحب السيارة',
    takeBackBody: 'تتوقف المجموعة إذا لم يكن فيها من يقود.',
    plate: 'رقم اللوحة',
    model: 'الماركة والموديل',
  },
});
