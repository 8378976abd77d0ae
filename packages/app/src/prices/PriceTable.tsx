import { SERVICE_NAMES } from '@haulyard/core/orders/service';
import { pricesApi, type SavedPrice } from '@haulyard/core/prices/api';
import { inListOrder, priceName } from '@haulyard/core/prices/prices';
import { allowanceText } from '@haulyard/core/prices/terms';
import { type ReactNode, useState } from 'react';
import { useAction, useFormat } from '../api';
import { Menu, Table } from '../ui';
import { PriceDialog } from './PriceDialog';

interface PriceTableProps {
  label: string;
  rows: SavedPrice[];
  /** Whose list an edit is saved to, where it is not the company's. */
  customerId?: string;
  /** The rows are the company's, and editing one gives the customer a price of their own. */
  inherited?: boolean;
  fill?: boolean;
  empty?: ReactNode;
}

export function PriceTable({ rows, customerId, inherited, ...table }: PriceTableProps): ReactNode {
  const format = useFormat();
  const remove = useAction(pricesApi.remove, { done: 'Price removed' });
  const [open, setOpen] = useState<{ id: string; copy?: boolean }>();
  const opened = rows.find(({ id }) => id === open?.id);
  const menu = (row: SavedPrice): ReactNode => {
    const { id } = row;
    const confirm = {
      title: `Remove the price of ${priceName(row)}?`,
      message: 'Orders already booked keep it.',
      action: 'Remove',
      danger: true,
    };
    const items = [
      {
        label: inherited ? 'Give them their own price' : 'Copy for another size or material',
        onPress: () => setOpen({ id, copy: true }),
      },
      !inherited && { label: 'Remove', danger: true, onPress: () => void remove.run({ id }, { confirm }) },
    ];
    return <Menu label={`Actions for ${priceName(row)}`} items={items} />;
  };
  return (
    <>
      <Table
        {...table}
        rows={inListOrder(rows)}
        onRowPress={({ id }) => setOpen({ id, copy: inherited })}
        columns={[
          { title: 'Size', width: 88, cell: ({ size }) => `${size} yd`, sortBy: ({ size }) => size },
          {
            title: 'Service',
            flex: 2,
            cell: ({ serviceType }) => SERVICE_NAMES[serviceType],
            sortBy: ({ serviceType }) => serviceType,
          },
          {
            title: 'Material',
            flex: 2,
            muted: true,
            cell: ({ material }) => material ?? 'Any',
            sortBy: ({ material }) => material,
          },
          { title: 'Includes', flex: 4, muted: true, cell: (row) => allowanceText(row, format) },
          {
            title: 'Price',
            width: 110,
            align: 'right',
            cell: ({ price }) => format.money(price),
            sortBy: ({ price }) => price,
          },
        ]}
        phone={(row) => ({
          title: priceName(row),
          subtitle: allowanceText(row, format),
          trailing: format.money(row.price),
        })}
        actions={menu}
      />
      {opened && (
        <PriceDialog
          customerId={customerId}
          row={opened}
          copy={open?.copy}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}
