import { IsContact, IsText, Optional, PageQuery } from '../common';

/** An admin or a driver, as their own organisation and the operator see them. */
export interface ColleagueView {
  /** Their user id. */
  id: string;
  name: string;
  phone: string | null;
  email: string | null;
}

/** The role is waiting when this person first signs in with that mobile or email. */
export class InviteDto {
  @IsText({ max: 80 }) name!: string;
  @IsContact() contact!: string;
}

export class NameSearchQuery extends PageQuery {
  @Optional() @IsText({ max: 80 }) search?: string;
}
