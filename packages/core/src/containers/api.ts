import { z } from 'zod';
import { OFFICE, STAFF } from '../accounts/roles';
import { Size } from '../company/company';
import { endpoint } from '../contract/endpoint';
import {
  CalendarDate,
  Download,
  Id,
  Instant,
  Nothing,
  optionalText,
  pageInput,
  pageOf,
  ref,
  text,
  Version,
} from '../contract/fields';
import { Site } from '../customers/api';
import { MOST_AT_ONCE } from './codes';

export const ContainerStatus = z.enum(['inYard', 'deployed', 'inTransit', 'maintenance']);
export type ContainerStatus = z.infer<typeof ContainerStatus>;

export const CONTAINER_STATUS_NAMES: Record<ContainerStatus, string> = {
  inYard: 'In the yard',
  deployed: 'On site',
  inTransit: 'On a truck',
  maintenance: 'Maintenance',
};

/** The number painted on it. It is text, so 0017 keeps its zeros. */
export const ContainerCode = text(30).toUpperCase();

export const Container = z.object({
  id: Id,
  companyId: Id,
  code: z.string(),
  size: z.int(),
  status: ContainerStatus,
  siteId: Id.nullable(),
  truckId: Id.nullable(),
  sensorId: Id.nullable(),
  /** Full, and not yet tipped. */
  loaded: z.boolean(),
  movedAt: Instant.nullable(),
  notes: z.string(),
  archived: z.boolean(),
  version: Version,
});
export type Container = z.infer<typeof Container>;

export const ListedContainer = Container.extend({
  site: Site.pick({ label: true, address: true, lat: true, lon: true, customerId: true })
    .extend({ customerName: z.string() })
    .nullable(),
  truckName: z.string().nullable(),
});
export type ListedContainer = z.infer<typeof ListedContainer>;

export const Availability = z.object({
  size: z.int(),
  /** Fit for use. It and `free` are null where the hauler has recorded none of this size. */
  owned: z.int().nullable(),
  /** On a site that day, or promised to one. */
  out: z.int(),
  /** Below zero when overbooked. */
  free: z.int().nullable(),
});
export type Availability = z.infer<typeof Availability>;

export const SiteStock = Site.pick({ id: true, label: true, address: true, lat: true, lon: true }).extend({
  /** Each is a numbered container, or else a rental whose container has no known number. */
  held: z.array(
    z.object({
      size: z.int(),
      code: z.string().nullable(),
      containerId: Id.nullable(),
      rentalId: Id.nullable(),
    }),
  ),
});
export type SiteStock = z.infer<typeof SiteStock>;

export const containersApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/containers',
    summary: 'List containers by number, with where each is',
    access: OFFICE,
    topics: ['containers', 'customers'],
    input: z.object({
      q: optionalText(30).optional(),
      status: ContainerStatus.optional(),
      size: Size.optional(),
      archived: z.boolean().default(false),
      ...pageInput,
    }),
    output: pageOf(ListedContainer),
  }),
  choices: endpoint({
    method: 'GET',
    path: '/api/containers/choices',
    summary: 'List every container in use, briefly, to pick one at a stop',
    access: STAFF,
    topics: ['containers'],
    input: Nothing,
    output: z.array(
      Container.pick({
        id: true,
        code: true,
        size: true,
        status: true,
        siteId: true,
        truckId: true,
        loaded: true,
      }),
    ),
  }),
  availability: endpoint({
    method: 'GET',
    path: '/api/containers/availability',
    summary: 'Count the containers of each size that are free on a date',
    access: OFFICE,
    topics: ['containers', 'rentals', 'orders', 'company'],
    input: z.object({ date: CalendarDate }),
    output: z.array(Availability),
  }),
  onSites: endpoint({
    method: 'GET',
    path: '/api/containers/on-sites',
    summary: 'List the sites that hold containers, for the map',
    access: OFFICE,
    topics: ['containers', 'rentals', 'customers'],
    input: z.object({ size: Size.optional() }),
    output: z.array(SiteStock),
  }),
  setOwned: endpoint({
    method: 'PUT',
    path: '/api/containers/owned',
    summary: 'Say how many containers of each size there are, where they carry no numbers',
    access: OFFICE,
    input: z.object({
      counts: z
        .array(z.object({ size: Size, owned: z.int('Enter how many').min(0).max(100_000) }))
        .min(1)
        .max(30),
    }),
    output: Nothing,
  }),
  get: endpoint({
    method: 'GET',
    path: '/api/containers/:id',
    summary: 'Get a container',
    access: OFFICE,
    topics: ['containers', 'customers'],
    input: z.object({ id: ref('containers') }),
    output: ListedContainer,
  }),
  add: endpoint({
    method: 'POST',
    path: '/api/containers',
    summary: 'Add containers of one size to the yard',
    access: OFFICE,
    input: z.object({ size: Size, codes: z.array(ContainerCode).min(1).max(MOST_AT_ONCE) }),
    output: z.array(Container),
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/api/containers/:id',
    summary: 'Change, archive or restore a container',
    access: OFFICE,
    input: z
      .object({
        code: ContainerCode,
        size: Size,
        notes: optionalText(1000),
        archived: z.boolean(),
        version: Version,
      })
      .partial()
      .extend({ id: ref('containers') }),
    output: Container,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/api/containers/:id',
    summary: 'Delete a container that no order has moved',
    access: OFFICE,
    input: z.object({ id: ref('containers') }),
    output: Nothing,
  }),
  labels: endpoint({
    method: 'GET',
    path: '/api/containers/labels',
    summary: "Get a PDF of QR labels, each holding a container's number: for some containers, a size, or all",
    access: OFFICE,
    input: z.object({
      ids: z.array(ref('containers')).max(200, 'Choose up to 200, or print a whole size').optional(),
      size: Size.optional(),
    }),
    output: Download,
  }),
};
