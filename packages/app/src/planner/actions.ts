import type { InputOf } from '@haulyard/core/contract/endpoint';
import type { BoardStop } from '@haulyard/core/dispatch/board';
import { plannerApi } from '@haulyard/core/planner/api';
import { call } from '../api';
import { toast, toastError } from '../ui';

export function startPlan(request: InputOf<typeof plannerApi.start>): void {
  call(plannerApi.start, request).catch(toastError);
}

export function undoPlan(id: string): void {
  call(plannerApi.undo, { id }).then(() => toast('Plan undone'), toastError);
}

export function togglePin({ id, number, pinned }: BoardStop): void {
  const done = pinned ? `Order ${number} unpinned` : `Plans will leave order ${number} on its truck`;
  call(plannerApi.pin, { orderId: id, pinned: !pinned }).then(() => toast(done), toastError);
}
