import {
  type LabelledPointDto,
  type SavedPlaces,
  findCityAt,
  savedPlaceKinds,
} from '@fleet/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { ApiError, orNotFound } from '../common/api-error';
import { Events } from '../common/events';
import { PrismaService } from '../prisma/prisma.service';
import { accountDeleted } from '../users/user-events';

@Injectable()
export class SavedPlacesService implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly events: Events,
  ) {}

  onModuleInit(): void {
    this.events.on(accountDeleted, ({ userId }) =>
      this.prisma.db.savedPlace.deleteMany({ where: { userId } }),
    );
  }

  async list(userId: string): Promise<SavedPlaces> {
    const places = await this.prisma.db.savedPlace.findMany({ where: { userId } });
    return Object.fromEntries(
      places.map(({ kind, label, lat, lng }) => [kind, { label, lat, lng }]),
    );
  }

  async save(
    userId: string,
    askedKind: string,
    { label, lat, lng }: LabelledPointDto,
  ): Promise<void> {
    const kind = orNotFound(savedPlaceKinds.find((known) => known === askedKind));
    if (!findCityAt({ lat, lng })) throw new ApiError('outsideServiceArea');
    await this.prisma.db.savedPlace.upsert({
      where: { userId_kind: { userId, kind } },
      create: { userId, kind, label, lat, lng },
      update: { label, lat, lng },
    });
  }
}
