import { ROSTER_MAX_ROWS, officeWeek } from '@fleet/contracts';
import type {
  CommitImportDto,
  FieldChange,
  ImportChoicesDto,
  ImportPreview,
  ImportResult,
  ImportShift,
} from '@fleet/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { AuditService } from '../audit/audit.service';
import { CitiesService } from '../cities/cities.service';
import type { Actor } from '../common/actor';
import { ApiError, orNotFound } from '../common/api-error';
import { Clock } from '../common/clock';
import type { RosterUpload, StaffMember } from '../generated/prisma/client';
import { Jobs } from '../jobs/jobs.service';
import { SitesService } from '../organisations/sites.service';
import { toDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import { fieldChanges, pinText } from './import/field-changes';
import { matchPeople, type Identity, type Matching } from './import/match-people';
import { readGrid, type Grid } from './import/read-grid';
import { readRoster, type ReadRoster } from './import/read-roster';
import type { ShiftedRow } from './import/resolve-shifts';
import { fromJson, toJson } from './json-column';
import { locateHome, locateHomes } from './locate-homes';
import { OwnSites, type FullSite } from './own-sites';
import { RosterAccounts } from './roster-accounts.service';
import { dateAhead, searchKeyOf } from './staff-rows';
import { StaffService } from './staff.service';

interface Comparison extends Matching<ShiftedRow, StaffMember> {
  roster: ReadRoster;
  changed: { row: ShiftedRow; person: StaffMember; changes: FieldChange[] }[];
}

const KEEP_UPLOADS_S = 24 * 3600;

const isMove = ({ field }: FieldChange): boolean => field === 'address' || field === 'pin';

@Injectable()
export class RosterImports implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly audit: AuditService,
    private readonly cities: CitiesService,
    private readonly sites: SitesService,
    private readonly ownSites: OwnSites,
    private readonly staff: StaffService,
    private readonly accounts: RosterAccounts,
  ) {}

  onModuleInit(): void {
    this.jobs.define({
      name: 'forget-roster-uploads',
      everyS: 3600,
      run: () =>
        this.prisma.db.rosterUpload.deleteMany({
          where: { createdAt: { lt: this.clock.inSeconds(-KEEP_UPLOADS_S) } },
        }),
    });
  }

  async upload(actor: Actor, siteId: string, bytes: Buffer, fileName = ''): Promise<ImportPreview> {
    const site = await this.ownSites.get(actor, siteId);
    const grid = toJson(await readGrid(bytes));
    const data = { siteId, fileName, grid, createdAt: this.clock.now() };
    return this.describe(await this.prisma.db.rosterUpload.create({ data }), site, {});
  }

  async preview(actor: Actor, id: string, choices: ImportChoicesDto): Promise<ImportPreview> {
    const upload = await this.getUpload(id);
    return this.describe(upload, await this.ownSites.get(actor, upload.siteId), choices);
  }

  async commit(actor: Actor, id: string, choices: CommitImportDto): Promise<ImportResult> {
    const upload = await this.getUpload(id);
    const fromDate = dateAhead(choices.fromDate, this.clock.today());
    const seen = await this.ownSites.get(actor, upload.siteId);
    const city = this.cities.get(seen.company.city);
    // Geocoding is slow, so it is done before the lock, on a first comparison.
    const early = await this.compare(upload, seen, choices);
    const moved = early.changed.filter(({ changes }) => changes.some(isMove)).map(({ row }) => row);
    const pins = await locateHomes(city, [...early.added, ...moved]);
    const pinByRow = new Map([...pins].map(([{ row }, pin]) => [row, pin]));

    return this.ownSites.exclusively(upload.siteId, async () => {
      const site = await this.ownSites.get(actor, upload.siteId);
      const { roster, matched, changed, added, unsure, missing, duplicates } = await this.compare(
        upload,
        site,
        choices,
      );
      if (roster.unmapped.length > 0) throw new ApiError('rosterColumnsMissing');
      if (unsure.length > 0) throw new ApiError('rosterUnsure', { row: unsure[0].row.row });
      const removeIds = new Set(choices.removeIds);
      const leavers = missing.filter((person) => removeIds.has(person.id));
      if (matched.length + added.length + missing.length - leavers.length > ROSTER_MAX_ROWS) {
        throw new ApiError('rosterTooManyRows');
      }
      const shiftIds = await this.createShifts(actor, site, roster.shifts);
      const shiftIdOf = ({ shift }: ShiftedRow): string =>
        orNotFound(shift.shiftId ?? shiftIds.get(shift));
      const pinOf = (
        row: ShiftedRow,
      ): ReturnType<typeof locateHome> & { filePin: string | null } => ({
        ...(pinByRow.get(row.row) ?? locateHome(city, row)),
        filePin: pinText(row.pin),
      });
      const dated = { fromDate: fromDate ? toDbDate(fromDate) : null };

      await this.prisma.db.staffMember.createMany({
        data: added.map((row) => {
          const { staffNo, name, phone, email, address } = row;
          const place = { companyId: site.companyId, siteId: site.id, shiftId: shiftIdOf(row) };
          return {
            ...place,
            ...pinOf(row),
            ...dated,
            staffNo,
            name,
            phone,
            email,
            address,
            searchKey: searchKeyOf(row),
          };
        }),
      });
      for (const { row, person, changes } of changed) {
        const fields = new Set(changes.map(({ field }) => field));
        const given = (['staffNo', 'name', 'phone', 'email', 'address'] as const).filter((field) =>
          fields.has(field),
        );
        await this.staff.write(person, {
          ...Object.fromEntries(given.map((field) => [field, row[field]])),
          ...(changes.some(isMove) && { ...pinOf(row), ...dated }),
          ...(fields.has('shift') && { shiftId: shiftIdOf(row), ...dated }),
          ...(fields.has('returned') && { leavesOn: null, invited: true, ...dated }),
        });
      }
      await this.staff.recordLeavers(leavers, fromDate);
      await this.accounts.announceInvitations(site);
      const result = {
        added: added.length,
        changed: changed.length,
        unchanged: matched.length - changed.length,
        removed: leavers.length,
        skipped: duplicates.length + roster.problems.filter(({ skipped }) => skipped).length,
        shiftsCreated: shiftIds.size,
      };
      await this.audit.record({
        actorId: actor.id,
        action: 'roster.imported',
        label: { en: `Imported the roster of ${site.name}`, ar: `استيراد كشف ${site.name}` },
        subjectId: site.id,
        companyId: site.companyId,
        details: result,
      });
      return result;
    });
  }

  private async getUpload(id: string): Promise<RosterUpload> {
    return orNotFound(await this.prisma.db.rosterUpload.findUnique({ where: { id } }));
  }

  private async compare(
    upload: RosterUpload,
    site: FullSite,
    choices: ImportChoicesDto,
  ): Promise<Comparison> {
    const roster = readRoster(
      fromJson<Grid>(upload.grid),
      { city: site.company.city, shifts: site.shifts },
      choices,
    );
    const people = await this.prisma.db.staffMember.findMany({
      where: { siteId: site.id },
      orderBy: { name: 'asc' },
    });
    const matching = matchPeople(roster.rows, people, choices.answers ?? []);
    const context = {
      shiftNames: new Map(site.shifts.map(({ id, name }) => [id, name])),
      now: toDbDate(this.clock.today()),
    };
    const changed = matching.matched
      .map(({ row, person }) => ({ row, person, changes: fieldChanges(row, person, context) }))
      .filter(({ changes }) => changes.length > 0);
    const missing =
      roster.unmapped.length > 0 ? [] : matching.missing.filter(({ leavesOn }) => !leavesOn);
    return { ...matching, roster, changed, missing };
  }

  private async describe(
    upload: RosterUpload,
    site: FullSite,
    choices: ImportChoicesDto,
  ): Promise<ImportPreview> {
    const { roster, matched, changed, added, missing, duplicates, unsure } = await this.compare(
      upload,
      site,
      choices,
    );
    const shown = ({ name, staffNo, address }: Identity): Omit<Identity, 'phone'> => ({
      name,
      staffNo,
      address,
    });
    const rowOf = (row: ShiftedRow): ImportPreview['added'][0] => ({ ...shown(row), row: row.row });
    const personOf = (person: StaffMember): ImportPreview['missing'][0] => ({
      ...shown(person),
      id: person.id,
    });
    const { columns, unmapped, shifts, problems } = roster;
    return {
      id: upload.id,
      fileName: upload.fileName,
      columns,
      unmapped,
      shifts,
      problems,
      added: added.map(rowOf),
      changed: changed.map(({ row, changes }) => ({ ...rowOf(row), changes })),
      unchangedCount: matched.length - changed.length,
      missing: missing.map(personOf),
      duplicates: duplicates.map(({ row, sameAs }) => ({ ...rowOf(row), sameAsRow: sameAs.row })),
      unsure: unsure.map(({ row, candidates }) => ({
        ...rowOf(row),
        candidates: candidates.map(personOf),
      })),
    };
  }

  /** New shifts work the days of the site's first, or the office week. */
  private async createShifts(
    actor: Actor,
    site: FullSite,
    shifts: ImportShift[],
  ): Promise<Map<ImportShift, string>> {
    const days = site.shifts[0]?.days ?? officeWeek;
    const names = new Set(site.shifts.map(({ name }) => name));
    const ids = new Map<ImportShift, string>();
    for (const shift of shifts.filter(({ shiftId }) => !shiftId)) {
      const { startTime, endTime } = shift;
      const name = names.has(shift.name) ? `${shift.name} ${startTime}-${endTime}` : shift.name;
      names.add(name);
      ids.set(
        shift,
        (
          await this.sites.saveShift(
            actor.id,
            site.companyId,
            { name, startTime, endTime, days },
            { siteId: site.id },
          )
        ).id,
      );
    }
    return ids;
  }
}
