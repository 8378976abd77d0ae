import { z } from 'zod';
import { DRIVER, OFFICE } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { Id, optionalText, pageInput, pageOf, ref } from '../contract/fields';
import { Inspection, NewInspection, Repair } from './inspection';

export const inspectionsApi = {
  record: endpoint({
    method: 'POST',
    path: '/api/inspections',
    summary: 'Record a vehicle inspection. A defect alerts the office',
    access: DRIVER,
    input: NewInspection,
    output: z.object({ id: Id }),
  }),
  list: endpoint({
    method: 'GET',
    path: '/api/inspections',
    summary: 'List vehicle inspections, newest first',
    access: OFFICE,
    topics: ['inspections'],
    input: z.object({ truckId: ref('trucks').optional(), needsRepair: z.boolean().optional(), ...pageInput }),
    output: pageOf(Inspection).extend({ openDefects: z.int() }),
  }),
  get: endpoint({
    method: 'GET',
    path: '/api/inspections/:id',
    summary: 'Get an inspection with its defects',
    access: OFFICE,
    topics: ['inspections'],
    input: z.object({ id: ref('inspections') }),
    output: Inspection,
  }),
  repair: endpoint({
    method: 'POST',
    path: '/api/defects/:id/repair',
    summary: 'Record that a defect was repaired, or needs no repair',
    access: OFFICE,
    input: z.object({ id: ref('defects'), repair: Repair, note: optionalText(500).default('') }),
    output: Inspection,
  }),
};
