import {
  type Container,
  CONTAINER_STATUS_NAMES,
  type ContainerStatus,
  type ListedContainer,
} from '@haulyard/core/containers/api';
import type { ContainerMove } from '@haulyard/core/containers/moves-api';
import { siteName } from '@haulyard/core/customers/site';
import type { ReactNode } from 'react';
import { Badge, type Tone } from '../ui';

const TONES: Record<ContainerStatus, Tone> = {
  inYard: 'neutral',
  deployed: 'violet',
  inTransit: 'blue',
  maintenance: 'amber',
};

export function containerBadge({ status, loaded }: Container): ReactNode {
  return (
    <Badge tone={TONES[status]} label={loaded ? 'Full, not yet tipped' : CONTAINER_STATUS_NAMES[status]} />
  );
}

export function placeText({ site, truckName }: ListedContainer): string {
  return site ? siteName(site) : (truckName ?? '');
}

export function moveText({ kind, status, site, truckName }: ContainerMove): string {
  const place = site ? siteName(site) : 'a site';
  if (kind === 'dropped') return `Dropped at ${place}`;
  if (kind === 'collected') return `Collected from ${place}`;
  if (kind === 'tipped') return 'Tipped, and free again';
  return `Recorded ${{ inYard: 'in the yard', deployed: `at ${place}`, inTransit: `on ${truckName ?? 'a truck'}`, maintenance: 'in maintenance' }[status]}`;
}
