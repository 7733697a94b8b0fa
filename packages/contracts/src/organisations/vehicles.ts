import {
  IsFlag,
  IsOneOf,
  IsText,
  IsWhole,
  Optional,
  type Page,
  type VehicleCategory,
  endpoint,
  vehicleCategories,
} from '../common';
import { NameSearchQuery } from './people';

export interface VehicleView {
  id: string;
  plate: string;
  category: VehicleCategory;
  /** Make and model, such as Toyota Coaster. */
  model: string | null;
  /** For passengers. */
  seats: number;
  capacityKg: number | null;
  active: boolean;
}

export interface VehicleListing extends VehicleView {
  /** The names of the lines that it runs. */
  lines: string[];
}

export class VehicleDto {
  @IsText({ min: 3, max: 20 }) plate!: string;
  @IsOneOf(vehicleCategories) category!: VehicleCategory;
  @Optional() @IsText({ max: 60 }) model?: string | null;
  @IsWhole({ min: 1, max: 90 }) seats!: number;
  @Optional() @IsWhole({ min: 1, max: 60_000 }) capacityKg?: number | null;
  @Optional() @IsFlag() active?: boolean;
}

export class VehiclesQuery extends NameSearchQuery {
  @Optional() @IsFlag() active?: boolean;
}

const access = ['partner'] as const;

export const vehiclesApi = {
  list: endpoint({
    method: 'GET',
    path: '/partner/vehicles',
    summary: 'Your vehicles, those in service first',
    access,
    query: VehiclesQuery,
  }).returns<Page<VehicleListing>>(),
  create: endpoint({
    method: 'POST',
    path: '/partner/vehicles',
    summary: 'Add a vehicle',
    access,
    body: VehicleDto,
  }).returns<VehicleView>(),
  update: endpoint({
    method: 'PUT',
    path: '/partner/vehicles/:id',
    summary: 'Change a vehicle, or take it out of service',
    access,
    body: VehicleDto,
  }).returns<VehicleView>(),
};
