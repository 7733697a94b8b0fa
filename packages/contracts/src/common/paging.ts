import { IsWhole, Optional } from './fields';

export const defaultPageSize = 50;

export class PageQuery {
  @Optional() @IsWhole({ min: 0, max: 1_000_000 }) offset?: number;
  @Optional() @IsWhole({ min: 1, max: 200 }) limit?: number;
}

export interface Page<Item> {
  items: Item[];
  total: number;
}

/** The query as the `skip` and `take` of a database read. */
export function pageWindow(query: PageQuery): { skip: number; take: number } {
  return { skip: query.offset ?? 0, take: query.limit ?? defaultPageSize };
}
