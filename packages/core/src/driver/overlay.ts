import { inspectionsApi } from '../inspections/api';
import { ENDED, UNDER_WAY } from '../orders/lifecycle';
import { SERVICE_STEPS } from '../orders/service';
import { type Command, isFor } from '../outbox/command';
import { driverApi, stopCommands } from './api';
import type { Day, Stop } from './day';

export type StopCommand = Command<(typeof stopCommands)[keyof typeof stopCommands]>;

export function isStopCommand(command: Command): command is StopCommand {
  return Object.values(stopCommands).some((endpoint) => isFor(endpoint, command));
}

/** The day as it will be once the server has these commands. One that the day already shows changes nothing. */
export function overlay(day: Day, commands: readonly Command[]): Day {
  return commands
    .filter(({ refusal }) => !refusal)
    .reduce(
      (before, command) => (isStopCommand(command) ? atStop(before, command) : onShift(before, command)),
      day,
    );
}

function atStop(day: Day, command: StopCommand): Day {
  const { id, at } = command.input;
  const others = day.loads.filter((load) => load.id !== id);
  if (isFor(stopCommands.ticket, command)) return { ...day, loads: others };

  const stop = day.stops.find((one) => one.id === id);
  if (!stop || stop.status === 'completed') return day;
  const overruled = command.reply && command.reply.outcome !== 'applied';
  if (overruled || command.path === stopCommands.skip.path)
    return { ...day, stops: day.stops.filter((one) => one !== stop || ENDED.includes(one.status)) };

  const edited = (edit: Partial<Stop>): Stop[] =>
    day.stops.map((one) => (one === stop ? { ...one, ...edit } : one));
  if (isFor(stopCommands.fail, command)) {
    const { failReason } = command.input;
    return { ...day, stops: edited({ status: 'failed', endedAt: at, etaAt: null, failReason }) };
  }
  if (command.path === stopCommands.complete.path) {
    const {
      ticket,
      collectedCode = null,
      material = stop.material,
    } = (command as Command<typeof stopCommands.complete>).input;
    const awaitsTicket = SERVICE_STEPS[stop.serviceType].collects && !ticket;
    return {
      ...day,
      stops: edited({ status: 'completed', endedAt: at, etaAt: null }),
      loads: awaitsTicket ? [...others, { ...stop, material, collectedCode, collectedAt: at }] : others,
    };
  }

  const arrived = command.path === stopCommands.arrive.path || stop.status === 'onSite';
  const stops = edited({ status: arrived ? 'onSite' : 'enRoute', endedAt: null });
  // A truck heads for one stop at a time.
  const putOff = (one: Stop): boolean =>
    one.id !== id && one.truckId === stop.truckId && UNDER_WAY.includes(one.status);
  return { ...day, stops: stops.map((one) => (putOff(one) ? { ...one, status: 'assigned' } : one)) };
}

function onShift(day: Day, command: Command): Day {
  if (isFor(inspectionsApi.record, command))
    return { ...day, inspections: [...day.inspections, command.input] };
  if (isFor(driverApi.startShift, command)) {
    const { id, truckId, at } = command.input;
    if (day.shifts.some((shift) => shift.id === id)) return day;
    const earlier = day.shifts.map((shift) => ({ ...shift, endedAt: shift.endedAt ?? at }));
    return { ...day, shifts: [...earlier, { id, truckId, startedAt: at, endedAt: null }] };
  }
  if (isFor(driverApi.endShift, command)) {
    const { id, at } = command.input;
    return {
      ...day,
      shifts: day.shifts.map((shift) => (shift.id === id ? { ...shift, endedAt: at } : shift)),
    };
  }
  return day;
}
