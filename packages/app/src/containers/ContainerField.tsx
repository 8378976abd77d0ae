import { CONTAINER_STATUS_NAMES, containersApi } from '@haulyard/core/containers/api';
import type { ReactNode } from 'react';
import { useApi } from '../api';
import { SelectField, type SelectFieldProps } from '../forms/SelectField';
import { dotted } from '../records/lists';

interface ContainerFieldProps extends Omit<SelectFieldProps<string>, 'options'> {
  size?: number | null;
  /** Those that the records have at this site come first. */
  siteId?: string;
}

export function ContainerField({ size, siteId, ...field }: ContainerFieldProps): ReactNode {
  const { data = [], isLoading } = useApi(containersApi.choices, {});
  const options = data
    .filter((container) => !size || container.size === size)
    .sort((a, b) => Number(b.siteId === siteId) - Number(a.siteId === siteId))
    .map((one) => ({
      value: one.id,
      label: one.code,
      detail: dotted(
        `${one.size} yd`,
        one.siteId === siteId ? 'On this site' : CONTAINER_STATUS_NAMES[one.status],
      ),
    }));
  return <SelectField {...field} options={options} loading={isLoading} />;
}
