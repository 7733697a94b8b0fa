export const roles = ['rider', 'parent', 'driver', 'companyAdmin', 'partner', 'operator'] as const;
export type Role = (typeof roles)[number];

export const cityNames = ['cairo', 'alexandria'] as const;
export type CityName = (typeof cityNames)[number];

export const languages = ['ar', 'en'] as const;
export type Language = (typeof languages)[number];

export const directions = ['toSite', 'toHome'] as const;
export type Direction = (typeof directions)[number];

export const vehicleCategories = [
  'sedan',
  'suv',
  'van',
  'minibus',
  'bus',
  'pickupTruck',
  'truck',
] as const;
export type VehicleCategory = (typeof vehicleCategories)[number];

/** One text in both languages. */
export type Names = Record<Language, string>;
