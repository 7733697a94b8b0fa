import { type FileReply, type Page, PageQuery, endpoint } from '../common';
import {
  ApprovePlanDto,
  CreatePlanDto,
  EditPlanDto,
  PlanExportQuery,
  PlanRevisionDto,
  PlanSettingsDto,
  SeatJoinerDto,
} from './dtos';
import type { PlanSettings } from './plan.types';
import type { Joiner, PlanDetail, PlanSummary } from './views';

const access = ['companyAdmin'] as const;
const limit = { count: 30, perS: 60 };

export const plansApi = {
  settings: endpoint({
    method: 'GET',
    path: '/plans/sites/:siteId/settings',
    summary: "A site's vehicles, rates and limits",
    access,
  }).returns<{ settings: PlanSettings; isExample: boolean }>(),
  saveSettings: endpoint({
    method: 'PUT',
    path: '/plans/sites/:siteId/settings',
    summary: "Set a site's vehicles, rates and limits",
    access,
    body: PlanSettingsDto,
  }).returns(),
  list: endpoint({
    method: 'GET',
    path: '/plans/sites/:siteId/plans',
    summary: "A site's plans, newest first",
    access,
    query: PageQuery,
  }).returns<Page<PlanSummary>>(),
  create: endpoint({
    method: 'POST',
    path: '/plans/sites/:siteId/plans',
    summary: "Start planning a site's lines",
    access,
    body: CreatePlanDto,
    limit,
  }).returns<PlanSummary>(),
  joiners: endpoint({
    method: 'GET',
    path: '/plans/sites/:siteId/joiners',
    summary: 'People who need a seat, each with the best existing stops',
    access,
    query: PageQuery,
  }).returns<Page<Joiner> & { runningLines: number }>(),
  seatJoiner: endpoint({
    method: 'POST',
    path: '/plans/sites/:siteId/joiners',
    summary: 'Seat someone at an existing stop',
    access,
    body: SeatJoinerDto,
  }).returns(),
  get: endpoint({
    method: 'GET',
    path: '/plans/:id',
    summary: 'A plan with its people, lines and roads',
    access,
  }).returns<PlanDetail>(),
  progress: endpoint({
    method: 'GET',
    path: '/plans/:id/progress',
    summary: "A plan's state and cost curve",
    access,
  }).returns<PlanSummary>(),
  export: endpoint({
    method: 'GET',
    path: '/plans/:id/export',
    summary: 'A plan as a spreadsheet or GeoJSON',
    access,
    query: PlanExportQuery,
    limit,
  }).returns<FileReply>(),
  stop: endpoint({
    method: 'POST',
    path: '/plans/:id/stop',
    summary: 'Stop the search, keeping the best plan so far',
    access,
  }).returns(),
  edit: endpoint({
    method: 'POST',
    path: '/plans/:id/edits',
    summary: 'Move a person or stop, change a vehicle or lock a line',
    access,
    body: EditPlanDto,
  }).returns<PlanDetail>(),
  undo: endpoint({
    method: 'POST',
    path: '/plans/:id/undo',
    summary: 'Take back the last edit or re-plan',
    access,
    body: PlanRevisionDto,
  }).returns<PlanDetail>(),
  replan: endpoint({
    method: 'POST',
    path: '/plans/:id/replan',
    summary: 'Plan again, except for the locked and approved lines',
    access,
    body: PlanRevisionDto,
    limit,
  }).returns<PlanSummary>(),
  approve: endpoint({
    method: 'POST',
    path: '/plans/:id/approve',
    summary: 'Turn proposed lines into real ones, and offer them to a partner',
    access,
    body: ApprovePlanDto,
  }).returns<PlanDetail>(),
  remove: endpoint({
    method: 'DELETE',
    path: '/plans/:id',
    summary: 'Delete a plan that has no approved line',
    access,
  }).returns(),
};
