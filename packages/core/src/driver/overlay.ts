import { inspectionsApi } from '../inspections/api';
import { ENDED, UNDER_WAY } from '../orders/lifecycle';
import { SERVICE_STEPS } from '../orders/service';
import { type Command, inputTo, isFor } from '../outbox/command';
import { driverApi, stopCommands } from './api';
import { isOpen } from './changes';
import type { Day, Stop } from './day';

export type StopCommand = Command<(typeof stopCommands)[keyof typeof stopCommands]>;

export function stopCommandsIn(commands: readonly Command[]): StopCommand[] {
  const endpoints = Object.values(stopCommands);
  return commands.filter((command): command is StopCommand => endpoints.some((one) => isFor(one, command)));
}

/** The day as it will be once the server has these commands. One that the day already shows changes nothing. */
export function overlay(day: Day, commands: readonly Command[]): Day {
  const standing = commands.filter(({ refusal }) => !refusal);
  return stopCommandsIn(standing).reduce(atStop, standing.reduce(onShift, day));
}

function atStop(day: Day, command: StopCommand): Day {
  const { id, at } = command.input;
  const otherLoads = day.loads.filter((load) => load.id !== id);
  if (inputTo(stopCommands.ticket, command)) return { ...day, loads: otherLoads };

  const stop = day.stops.find((one) => one.id === id);
  if (!stop || stop.status === 'completed') return day;
  const overruled = command.reply && command.reply.outcome !== 'applied';
  if (overruled || inputTo(stopCommands.skip, command))
    return { ...day, stops: day.stops.filter((one) => one !== stop || ENDED.includes(one.status)) };

  const edited = (edit: Partial<Stop>): Stop[] =>
    day.stops.map((one) => (one === stop ? { ...one, ...edit } : one));
  const failure = inputTo(stopCommands.fail, command);
  if (failure)
    return {
      ...day,
      stops: edited({ status: 'failed', endedAt: at, etaAt: null, failReason: failure.failReason }),
    };

  const completion = inputTo(stopCommands.complete, command);
  if (completion) {
    const { ticket, collectedCode = null, material = stop.material } = completion;
    const awaitsTicket = SERVICE_STEPS[stop.serviceType].collects && !ticket;
    return {
      ...day,
      stops: edited({ status: 'completed', endedAt: at, etaAt: null }),
      loads: awaitsTicket
        ? [...otherLoads, { ...stop, material, collectedCode, collectedAt: at }]
        : otherLoads,
    };
  }

  const arrived = inputTo(stopCommands.arrive, command) || stop.status === 'onSite';
  // The ETA of a stop that is taken out of turn allowed for those before it.
  const etaAt = stop === day.stops.find(isOpen) || UNDER_WAY.includes(stop.status) ? stop.etaAt : null;
  const stops = edited({ status: arrived ? 'onSite' : 'enRoute', endedAt: null, etaAt });
  // A truck heads for one stop at a time.
  const putOff = (one: Stop): boolean =>
    one.id !== id && one.truckId === stop.truckId && UNDER_WAY.includes(one.status);
  return { ...day, stops: stops.map((one) => (putOff(one) ? { ...one, status: 'assigned' } : one)) };
}

function onShift(day: Day, command: Command): Day {
  const inspection = inputTo(inspectionsApi.record, command);
  if (inspection) return { ...day, inspections: [...day.inspections, inspection] };

  const start = inputTo(driverApi.startShift, command);
  if (start && !day.shifts.some(({ id }) => id === start.id)) {
    const earlier = day.shifts.map((shift) => ({ ...shift, endedAt: shift.endedAt ?? start.at }));
    return { ...day, shifts: [...earlier, { ...start, startedAt: start.at, endedAt: null }] };
  }

  const end = inputTo(driverApi.endShift, command);
  if (!end) return day;
  return {
    ...day,
    shifts: day.shifts.map((shift) => (shift.id === end.id ? { ...shift, endedAt: end.at } : shift)),
  };
}
