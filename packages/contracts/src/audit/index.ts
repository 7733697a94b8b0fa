import { type Names, type Page, PageQuery, endpoint } from '../common';

export interface AuditView {
  id: string;
  at: string;
  /** Null for the system itself, or for a deleted account. */
  actorName: string | null;
  /** Such as `line.assigned`. */
  action: string;
  /** The action in words. */
  label: Names;
  subjectId: string | null;
  details: Record<string, unknown>;
}

export const auditApi = {
  list: endpoint({
    method: 'GET',
    path: '/audit',
    summary: 'Who changed lines, roles, prices and marks in your organisation, newest first',
    access: ['operator', 'companyAdmin', 'partner'],
    query: PageQuery,
  }).returns<Page<AuditView>>(),
};
