import {
  IsFlag,
  IsId,
  IsList,
  IsNested,
  IsOneOf,
  IsServiceDate,
  IsText,
  IsWhole,
  type Language,
  Optional,
  languages,
} from '../common';
import { LatLngDto } from '../geo';
import type { NamedPoint, PlanSettings, PlanVehicleType } from './plan.types';
import { LONGEST_WALK_M } from './settings';

export const walkRange = { min: 100, max: LONGEST_WALK_M };
export const rideRange = { min: 10, max: 240 };
const searchRange = { min: 1, max: 300 };
const lineRange = { min: 1, max: 1_000_000 };

export class PlanVehicleTypeDto implements PlanVehicleType {
  @IsText({ max: 40 }) name!: string;
  @IsWhole({ min: 1, max: 80 }) seats!: number;
  @IsWhole({ min: 0, max: 50_000_00 }) dayPiastres!: number;
  @IsWhole({ min: 0, max: 500_00 }) kmPiastres!: number;
  @Optional() @IsWhole({ min: 0, max: 5000 }) onHand: number | null = null;
}

export class NamedPointDto extends LatLngDto implements NamedPoint {
  @IsText({ max: 200 }) name!: string;
}

export class PlanSettingsDto implements PlanSettings {
  @IsList({ min: 1, max: 12 })
  @IsNested(() => PlanVehicleTypeDto, { each: true })
  vehicleTypes!: PlanVehicleTypeDto[];

  @IsWhole(walkRange) maxWalkM!: number;
  @IsWhole(rideRange) maxRideMin!: number;
  @IsWhole({ min: 0, max: 60 }) arrivalMarginMin!: number;
  @IsWhole({ min: 0, max: 60 }) leaveMarginMin!: number;
  @IsWhole({ min: 0, max: 300 }) dwellS!: number;
  @IsWhole(searchRange) searchS!: number;

  @IsList({ max: 300 })
  @IsNested(() => NamedPointDto, { each: true })
  preferredStops!: NamedPointDto[];

  @IsList({ max: 300 })
  @IsNested(() => NamedPointDto, { each: true })
  forbiddenStops!: NamedPointDto[];
}

export class CreatePlanDto {
  /** Keeps people on their running lines and stops wherever that costs little. */
  @Optional() @IsFlag() fewestChanges?: boolean;
  /** Takes this plan's settings, and with `fewestChanges` its lines, in place of the site's. */
  @Optional() @IsId() fromPlanId?: string;
  /** Leaves out those who will have left by this date. Today, by default. */
  @Optional() @IsServiceDate() forDate?: string;
  /** These three apply to this plan alone, to see what another limit would cost. */
  @Optional() @IsWhole(walkRange) maxWalkM?: number;
  @Optional() @IsWhole(rideRange) maxRideMin?: number;
  @Optional() @IsWhole(searchRange) searchS?: number;
}

export class PlanRevisionDto {
  @IsWhole({ min: 0, max: 1_000_000 }) revision!: number;
}

export const planEditKinds = [
  'movePerson',
  'takeOff',
  'moveStop',
  'giveStop',
  'setVehicle',
  'lock',
  'unlock',
] as const;

/**
 * - `movePerson`: `personId` to `toLine`, or to a new line.
 * - `takeOff`: `personId` off their line.
 * - `moveStop`: `stop` of `line` to the kerb nearest `to`.
 * - `giveStop`: `stop` of `line`, with its riders, to `toLine`, or to a new line.
 * - `setVehicle`: `vehicleType` for `line`.
 * - `lock`, `unlock`: `line`.
 */
export class PlanEditDto {
  @IsOneOf(planEditKinds) kind!: (typeof planEditKinds)[number];
  @Optional() @IsId() personId?: string;
  @Optional() @IsWhole(lineRange) line?: number;
  @Optional() @IsWhole(lineRange) toLine?: number;
  /** An index into the line's stops to the site. */
  @Optional() @IsWhole({ min: 0, max: 1000 }) stop?: number;
  @Optional() @IsNested(() => LatLngDto) to?: LatLngDto;
  @Optional() @IsText({ max: 40 }) vehicleType?: string;
}

export class EditPlanDto extends PlanRevisionDto {
  @IsNested(() => PlanEditDto) edit!: PlanEditDto;
}

export class ApprovePlanDto extends PlanRevisionDto {
  /** Line numbers. All of them if left out. */
  @Optional()
  @IsList({ min: 1, max: 20_000 })
  @IsWhole({ ...lineRange, each: true })
  lines?: number[];

  @IsServiceDate() startsOn!: string;
  /** New lines are offered to this partner. A re-planned line stays with its own. */
  @Optional() @IsId() partnerId?: string | null;
}

export const planExportFormats = ['xlsx', 'csv', 'geojson'] as const;

export class PlanExportQuery {
  @IsOneOf(planExportFormats) format!: (typeof planExportFormats)[number];
  @IsOneOf(languages) language!: Language;
}

export class SeatJoinerDto {
  @IsId() staffId!: string;
  @IsId() stopId!: string;
}
