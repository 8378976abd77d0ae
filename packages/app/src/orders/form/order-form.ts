import type { InputOf } from '@haulyard/core/contract/endpoint';
import type { ordersApi } from '@haulyard/core/orders/api';
import type { Draft, FormState } from '../../forms';

export type OrderDraft = Draft<InputOf<typeof ordersApi.take>>;
export type OrderForm = FormState<OrderDraft>;
