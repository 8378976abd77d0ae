import { CONTAINER_STATUS_NAMES, containersApi } from '@haulyard/core/containers/api';
import type { Order } from '@haulyard/core/orders/api';
import { SERVICE_STEPS } from '@haulyard/core/orders/service';
import { MAX_PHOTOS } from '@haulyard/core/stops/report';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { type ReactNode, useState } from 'react';
import { useApi, useMe } from '../api';
import { Photo, pickPhoto, uploadPhoto } from '../files';
import { type Binding, Suggest } from '../forms';
import { Button, Columns, Row, Stack, toastError } from '../ui';

type Code = Binding<string | null | undefined>;

/** The numbers that this service asks for. */
export function ContainerCodes({
  order,
  dropped,
  collected,
}: {
  order: Order;
  dropped: Code;
  collected: Code;
}): ReactNode {
  const { drops, collects } = SERVICE_STEPS[order.serviceType];
  if (!useMe().company.numbersContainers) return null;
  return (
    <Columns>
      {drops && <CodeField label="Container left" size={order.size} siteId={null} {...dropped} />}
      {collects && (
        <CodeField label="Container taken" size={order.size} siteId={order.siteId} {...collected} />
      )}
    </Columns>
  );
}

/** Suggests the containers that the records have in the right place, and takes any other number too. */
function CodeField({
  size,
  siteId,
  ...field
}: Code & { label: string; size: number; siteId: string | null }): ReactNode {
  const typed = field.value?.trim().toUpperCase() ?? '';
  const suggestions = (useApi(containersApi.choices, {}).data ?? [])
    .filter((one) => one.size === size && one.siteId === siteId && one.code.includes(typed))
    .slice(0, 20)
    .map(({ code, status }) => ({
      label: code,
      detail: CONTAINER_STATUS_NAMES[status],
      onPick: () => field.onChange(code),
    }));
  return <Suggest optional kind="code" {...field} suggestions={suggestions} />;
}

interface PhotosFieldProps {
  orderId: string;
  title?: string;
  most?: number;
  value: readonly string[] | null | undefined;
  onChange: (ids: string[]) => void;
}

export function PhotosField({
  orderId,
  title = 'Add a photo',
  most = MAX_PHOTOS,
  value,
  onChange,
}: PhotosFieldProps): ReactNode {
  const [sending, setSending] = useState(false);
  const ids = value ?? [];
  async function add(): Promise<void> {
    const photo = await pickPhoto('library');
    if (!photo) return;
    setSending(true);
    onChange([...ids, await uploadPhoto(photo, orderId).finally(() => setSending(false))]);
  }
  return (
    <Row wrap>
      {ids.map((id) => (
        <Stack key={id} gap={0} align="center">
          <Photo fileId={id} size={72} />
          <Button
            kind="quiet"
            size="small"
            title="Remove"
            aria-label="Remove this photo"
            onPress={() => onChange(ids.filter((other) => other !== id))}
          />
        </Stack>
      ))}
      {ids.length < most && (
        <Button
          icon={ImagePlus}
          title={title}
          loading={sending}
          onPress={() => void add().catch(toastError)}
        />
      )}
    </Row>
  );
}
