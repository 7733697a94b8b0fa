import type { Language } from '../common';
import type { PlanSettings } from './plan.types';

export const LONGEST_WALK_M = 800;
export const FORBIDDEN_RADIUS_M = 100;
export const WANTED_FILL_SHARE = 0.7;

/** The seats are those usual in Egypt. The rates are examples, and not market prices. */
export const examplePlanSettings: PlanSettings = {
  vehicleTypes: [
    { name: 'Sedan', seats: 4, dayPiastres: 400_00, kmPiastres: 3_00, onHand: null },
    { name: 'SUV', seats: 7, dayPiastres: 520_00, kmPiastres: 4_00, onHand: null },
    { name: 'Van', seats: 14, dayPiastres: 700_00, kmPiastres: 5_00, onHand: null },
    { name: 'Minibus', seats: 28, dayPiastres: 1100_00, kmPiastres: 7_50, onHand: null },
    { name: 'Coaster', seats: 33, dayPiastres: 1250_00, kmPiastres: 8_50, onHand: null },
    { name: 'Bus', seats: 50, dayPiastres: 1800_00, kmPiastres: 12_00, onHand: null },
  ],
  maxWalkM: LONGEST_WALK_M,
  maxRideMin: 90,
  arrivalMarginMin: 10,
  leaveMarginMin: 15,
  dwellS: 60,
  searchS: 20,
  preferredStops: [],
  forbiddenStops: [],
};

const arabicVehicleNames = ['سيدان', 'سيارة عائلية', 'ميكروباص', 'ميني باص', 'كوستر', 'أتوبيس'];

export function examplePlanSettingsIn(language: Language): PlanSettings {
  const vehicleTypes = examplePlanSettings.vehicleTypes.map((type, index) => ({
    ...type,
    name: language === 'ar' ? arabicVehicleNames[index] : type.name,
  }));
  return { ...examplePlanSettings, vehicleTypes };
}
