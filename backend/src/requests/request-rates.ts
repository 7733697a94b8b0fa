import {
  type RequestRate,
  type RequestRateDto,
  type VehicleCategory,
  vehicleCategories,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { AuditService } from '../audit/audit.service';
import { PrismaService } from '../prisma/prisma.service';

type Figures = Omit<RequestRateDto, 'category'>;

/** The prices are made up, and are shown as examples until the operator sets real ones. */
const examples: Record<VehicleCategory, Figures> = {
  sedan: { seats: 4, basePiastres: 40_00, kmPiastres: 8_00, cancelFeePiastres: 30_00 },
  suv: { seats: 7, basePiastres: 70_00, kmPiastres: 11_00, cancelFeePiastres: 50_00 },
  van: { seats: 14, basePiastres: 150_00, kmPiastres: 14_00, cancelFeePiastres: 100_00 },
  minibus: { seats: 28, basePiastres: 350_00, kmPiastres: 20_00, cancelFeePiastres: 200_00 },
  bus: { seats: 50, basePiastres: 700_00, kmPiastres: 30_00, cancelFeePiastres: 400_00 },
  pickupTruck: { seats: 2, basePiastres: 150_00, kmPiastres: 13_00, cancelFeePiastres: 100_00 },
  truck: { seats: 2, basePiastres: 500_00, kmPiastres: 25_00, cancelFeePiastres: 300_00 },
};

@Injectable()
export class RequestRates {
  constructor(
    private readonly prisma: PrismaService,
    private readonly audit: AuditService,
  ) {}

  list(): Promise<RequestRate[]> {
    return Promise.all(vehicleCategories.map((category) => this.get(category)));
  }

  async get(category: VehicleCategory): Promise<RequestRate> {
    const own = await this.prisma.db.requestRate.findUnique({ where: { category } });
    return { category, ...(own ?? examples[category]), example: own === null };
  }

  set(actorId: string, dto: RequestRateDto): Promise<void> {
    return this.prisma.transaction(async () => {
      const where = { category: dto.category };
      await this.prisma.db.requestRate.upsert({ where, create: dto, update: dto });
      await this.audit.record({
        actorId,
        action: 'requestRate.set',
        label: { en: 'Changed a request rate', ar: 'تعديل سعر طلب مركبة' },
        details: { ...dto },
      });
    });
  }
}
