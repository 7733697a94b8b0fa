import { type FileReply, type Page, endpoint } from '../common';
import { LatLngDto } from '../geo';
import {
  CommitImportDto,
  ImportChoicesDto,
  RosterTemplateQuery,
  RosterUploadQuery,
  RotationDto,
  StaffDateDto,
  StaffDto,
  StaffQuery,
} from './dtos';
import { type ImportPreview, type ImportResult, ROSTER_MAX_BYTES } from './import.types';
import type { MyRosterPlace, RosterInvitation, RosterSummary, StaffView } from './roster.types';

const access = ['companyAdmin'] as const;

export const rosterApi = {
  template: endpoint({
    method: 'GET',
    path: '/roster/template',
    summary: 'A roster workbook to fill in',
    access,
    query: RosterTemplateQuery,
  }).returns<FileReply>(),
  upload: endpoint({
    method: 'POST',
    path: '/roster/sites/:siteId/imports',
    summary: 'Read a CSV or .xlsx roster and preview it, changing nothing',
    access,
    query: RosterUploadQuery,
    upload: { maxBytes: ROSTER_MAX_BYTES },
    limit: { count: 30, perS: 60 },
  }).returns<ImportPreview>(),
  preview: endpoint({
    method: 'POST',
    path: '/roster/imports/:id/preview',
    summary: 'Preview an uploaded roster again, with other choices',
    access,
    body: ImportChoicesDto,
    limit: { count: 120, perS: 60 },
  }).returns<ImportPreview>(),
  commit: endpoint({
    method: 'POST',
    path: '/roster/imports/:id/commit',
    summary: 'Save an uploaded roster',
    access,
    body: CommitImportDto,
    limit: { count: 30, perS: 60 },
  }).returns<ImportResult>(),
  summary: endpoint({
    method: 'GET',
    path: '/roster/sites/:siteId/summary',
    summary: "Count a site's people",
    access,
  }).returns<RosterSummary>(),
  list: endpoint({
    method: 'GET',
    path: '/roster/sites/:siteId/people',
    summary: "List a site's people",
    access,
    query: StaffQuery,
  }).returns<Page<StaffView>>(),
  add: endpoint({
    method: 'POST',
    path: '/roster/sites/:siteId/people',
    summary: 'Add a joiner',
    access,
    body: StaffDto,
  }).returns<StaffView>(),
  setRotation: endpoint({
    method: 'PUT',
    path: '/roster/sites/:siteId/rotation',
    summary: 'Say which shifts rotate by week',
    access,
    body: RotationDto,
  }).returns(),
  update: endpoint({
    method: 'PUT',
    path: '/roster/people/:id',
    summary: "Change a person's details, home or shift",
    access,
    body: StaffDto,
  }).returns<StaffView>(),
  setPin: endpoint({
    method: 'PUT',
    path: '/roster/people/:id/pin',
    summary: "Correct a person's home pin",
    access,
    body: LatLngDto,
  }).returns<StaffView>(),
  leave: endpoint({
    method: 'POST',
    path: '/roster/people/:id/leave',
    summary: 'Record a leaver, and end their seat',
    access,
    body: StaffDateDto,
  }).returns(),
  unlink: endpoint({
    method: 'DELETE',
    path: '/roster/people/:id/account',
    summary: 'Unlink a row from its account',
    access,
  }).returns(),
  invite: endpoint({
    method: 'POST',
    path: '/roster/people/:id/invitation',
    summary: 'Invite again after a refusal, an unlinking or a deleted account',
    access,
  }).returns(),
  invitations: endpoint({
    method: 'GET',
    path: '/roster/invitations',
    summary: 'Roster rows that carry my phone or email',
    access: 'signedIn',
  }).returns<RosterInvitation[]>(),
  acceptInvitation: endpoint({
    method: 'POST',
    path: '/roster/invitations/:id/accept',
    summary: 'Become the rider, or guardian, of a roster row',
    access: 'signedIn',
  }).returns(),
  declineInvitation: endpoint({
    method: 'POST',
    path: '/roster/invitations/:id/decline',
    summary: 'Say that a roster row is not mine',
    access: 'signedIn',
  }).returns(),
  myPlaces: endpoint({
    method: 'GET',
    path: '/roster/mine',
    summary: 'The roster rows linked to me',
    access: 'signedIn',
  }).returns<MyRosterPlace[]>(),
  confirmPin: endpoint({
    method: 'PUT',
    path: '/roster/mine/:id/pin',
    summary: 'Set my own home pin',
    access: 'signedIn',
    body: LatLngDto,
    limit: { count: 20, perS: 3600 },
  }).returns(),
};
