import {
  IsClockTime,
  IsContact,
  IsId,
  IsList,
  IsNested,
  IsOneOf,
  IsPhone,
  IsServiceDate,
  IsText,
  IsWhole,
  type Language,
  Optional,
  PageQuery,
  languages,
} from '../common';
import {
  ROSTER_FIELDS,
  ROSTER_MAX_COLUMNS,
  ROSTER_MAX_ROWS,
  ROSTER_MAX_SHIFTS,
  type RosterField,
} from './import.types';

export class RosterUploadQuery {
  @Optional() @IsText({ max: 255 }) fileName?: string;
}

export class RosterTemplateQuery {
  @IsOneOf(languages) language!: Language;
}

export class ImportShiftHoursDto {
  @IsText({ max: 200 }) key!: string;
  @IsClockTime() startTime!: string;
  @IsClockTime() endTime!: string;
}

export class ImportAnswerDto {
  @IsWhole({ min: 1, max: 100_000_000 }) row!: number;
  /** Left out, the row is someone new. */
  @Optional() @IsId() staffId?: string | null;
}

export class ImportChoicesDto {
  /** What each column holds, in place of the guess from its heading. */
  @Optional()
  @IsList({ max: ROSTER_MAX_COLUMNS })
  @IsOneOf(ROSTER_FIELDS, { each: true })
  fields?: RosterField[];

  @Optional()
  @IsList({ max: ROSTER_MAX_SHIFTS })
  @IsNested(() => ImportShiftHoursDto, { each: true })
  shiftHours?: ImportShiftHoursDto[];

  @Optional()
  @IsList({ max: ROSTER_MAX_ROWS })
  @IsNested(() => ImportAnswerDto, { each: true })
  answers?: ImportAnswerDto[];
}

export class CommitImportDto extends ImportChoicesDto {
  /** Those of the people missing from the file who have left. Nobody else is removed. */
  @Optional() @IsList({ max: ROSTER_MAX_ROWS }) @IsId({ each: true }) removeIds?: string[];
  /** When the file's joiners, moves and leavers take effect. At once if left out. */
  @Optional() @IsServiceDate() fromDate?: string | null;
}

export const staffFilters = ['current', 'doubtful', 'left'] as const;

export class StaffQuery extends PageQuery {
  @Optional() @IsText({ max: 120 }) search?: string;
  @Optional() @IsOneOf(staffFilters) filter?: (typeof staffFilters)[number];
  @Optional() @IsId() shiftId?: string;
}

export class StaffDateDto {
  /** At once if left out. */
  @Optional() @IsServiceDate() fromDate?: string | null;
}

export class StaffDto extends StaffDateDto {
  @IsText({ max: 120 }) name!: string;
  @IsText({ max: 300 }) address!: string;
  @IsId() shiftId!: string;
  @Optional() @IsText({ max: 40 }) staffNo?: string | null;
  @Optional() @IsPhone() phone?: string | null;
  @Optional() @IsContact() email?: string | null;
}

export class RotationDto {
  /** Empty ends the rotation. */
  @IsList({ max: 6 }) @IsId({ each: true }) shiftIds!: string[];
  @IsServiceDate() fromDate!: string;
}
