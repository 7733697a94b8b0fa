import {
  type Page,
  type VehicleDto,
  type VehicleListing,
  type VehicleView,
  type VehiclesQuery,
  pageWindow,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { ApiError, orNotFound } from '../common/api-error';
import { PrismaService } from '../prisma/prisma.service';
import { tidyPlate } from './plate';
import { containing, isInUse, listLineNames, orTaken } from './queries';
import { SetupLog } from './setup-log.service';
import { toVehicle } from './views';

@Injectable()
export class VehiclesService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly log: SetupLog,
  ) {}

  async list(partnerId: string, query: VehiclesQuery): Promise<Page<VehicleListing>> {
    const { db } = this.prisma;
    const where = {
      partnerId,
      active: query.active ?? undefined,
      OR: [
        { plate: containing(tidyPlate(query.search ?? '')) },
        { model: containing(query.search) },
      ],
    };
    const vehicles = await db.vehicle.findMany({
      where,
      orderBy: [{ active: 'desc' }, { plate: 'asc' }],
      ...pageWindow(query),
    });
    const lines = await listLineNames(db, partnerId, 'vehicleId');
    return {
      items: vehicles.map((vehicle) => ({
        ...toVehicle(vehicle),
        lines: lines.get(vehicle.id) ?? [],
      })),
      total: await db.vehicle.count({ where }),
    };
  }

  /** Adds a vehicle or, with `id`, changes it. */
  save(
    actorId: string | null,
    partnerId: string,
    dto: VehicleDto,
    id?: string,
  ): Promise<VehicleView> {
    return this.prisma.transaction(async () => {
      const { db } = this.prisma;
      const data = {
        ...dto,
        partnerId,
        plate: tidyPlate(dto.plate),
        active: dto.active ?? undefined,
      };
      if (!data.plate) throw ApiError.atField('plate', 'invalid');
      if (id) {
        const before = orNotFound(await db.vehicle.findUnique({ where: { id, partnerId } }));
        // Seats have been promised against its size.
        const breaksPromises = data.seats !== before.seats || data.active === false;
        if (breaksPromises && (await isInUse(db, { vehicleId: id })))
          throw new ApiError('vehicleInUse');
      }
      const vehicle = await orTaken(
        id ? db.vehicle.update({ where: { id }, data }) : db.vehicle.create({ data }),
        ApiError.atField('plate', 'plateTaken'),
      );
      const { plate, seats, active } = vehicle;
      await this.log.record(actorId, 'vehicle.saved', {
        partnerId,
        subjectId: vehicle.id,
        details: { plate, seats, active },
      });
      return toVehicle(vehicle);
    });
  }
}
