import { plannerApi } from '@haulyard/core/planner/api';
import { openRoute, route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { acceptPlan, undoPlan } from './accept-plan';
import { bestSpot } from './best-spot';
import { pinStop } from './pin-stop';
import { placeOrder } from './place-order';
import { currentPlan, discardPlan, startPlan } from './plans';
import { runPlan } from './run-plan';
import { getSettings, saveSettings } from './settings';
import { forgetOldTravelTimes } from './travel-times';

export const planner: Feature = {
  routes: [
    route(plannerApi.start, startPlan),
    route(plannerApi.current, currentPlan),
    route(plannerApi.discard, discardPlan),
    route(plannerApi.accept, acceptPlan),
    route(plannerApi.undo, undoPlan),
    route(plannerApi.pin, pinStop),
    openRoute(plannerApi.bestSpot, bestSpot),
    route(plannerApi.place, placeOrder),
    route(plannerApi.settings, getSettings),
    route(plannerApi.saveSettings, saveSettings),
  ],
  jobs: [runPlan],
  schedules: [forgetOldTravelTimes],
};
