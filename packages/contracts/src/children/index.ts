import { IsCode, IsId, IsText, type Names, endpoint } from '../common';
import type { PickupStatus } from '../trips';

export const maxChildren = 12;

/** Their line and trips are in `membersApi.mine` and `tripsApi.mine`, under their id. */
export interface ChildView {
  id: string;
  name: string;
  school: string;
}

export interface ChildEvent {
  id: string;
  status: PickupStatus;
  stop: Names;
  at: string;
}

export class ChildDetailsDto {
  @IsText({ max: 80 }) name!: string;
  @IsText({ max: 80 }) school!: string;
  @IsCode() code!: string;
}

export class AddChildDto extends ChildDetailsDto {
  @IsId() stopId!: string;
}

export const childrenApi = {
  list: endpoint({
    method: 'GET',
    path: '/children',
    summary: 'Your children',
    access: 'signedIn',
  }).returns<ChildView[]>(),
  add: endpoint({
    method: 'POST',
    path: '/children',
    summary: 'Add a child and ask for their place on a school line; this makes you a parent',
    access: 'signedIn',
    body: AddChildDto,
  }).returns<ChildView>(),
  events: endpoint({
    method: 'GET',
    path: '/children/:id/events',
    summary: "A child's latest boardings and drop-offs, newest first",
    access: ['parent'],
  }).returns<ChildEvent[]>(),
  remove: endpoint({
    method: 'DELETE',
    path: '/children/:id',
    summary: "Remove a child and end their place; a seat from the school's roster stays",
    access: ['parent'],
  }).returns(),
};
