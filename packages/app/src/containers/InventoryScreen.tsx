import { movesApi } from '@haulyard/core/containers/moves-api';
import type { ReactNode } from 'react';
import { useMe, usePages } from '../api';
import { useParams, useSetParams } from '../navigation';
import { AddButton, useFlag } from '../records/lists';
import { Page, Tabs } from '../ui';
import { AddContainersDialog, CountDialog } from './AddContainersDialog';
import { Availability } from './Availability';
import { ContainerList } from './ContainerList';
import { ContainerMap } from './ContainerMap';
import { Mismatches } from './Mismatches';

export function InventoryScreen(): ReactNode {
  const { numbersContainers } = useMe().company;
  const params = useParams();
  const setParams = useSetParams();
  const [adding, setAdding] = useFlag('add');
  const mismatches = usePages(movesApi.mismatches, {});
  const views = [
    { value: 'list', label: 'List', numbered: true },
    { value: 'free', label: 'Availability' },
    { value: 'map', label: 'Map' },
    { value: 'mismatches', label: 'Mismatches', numbered: true, count: mismatches.data?.length },
  ].filter(({ numbered }) => numbersContainers || !numbered);
  const view = (views.find(({ value }) => value === params.view) ?? views[0]!).value;
  const Add = numbersContainers ? AddContainersDialog : CountDialog;
  return (
    <Page
      fill
      title="Inventory"
      actions={
        <AddButton
          kind={numbersContainers ? 'main' : 'plain'}
          title={numbersContainers ? 'Add containers' : 'Set counts'}
        />
      }
      toolbar={
        <Tabs label="Inventory" options={views} value={view} onChange={(next) => setParams({ view: next })} />
      }
    >
      {view === 'list' && <ContainerList />}
      {view === 'free' && <Availability />}
      {view === 'map' && <ContainerMap />}
      {view === 'mismatches' && <Mismatches mismatches={mismatches} />}
      {adding && <Add onClose={() => setAdding(false)} />}
    </Page>
  );
}
