import { arrivalFor, finishOf, haulsOf, homeOf, transfer } from './hauls';
import type { Problem, Truck } from './problem';

/**
 * The same day, with windows, hours and shifts stretched just enough for each truck to do its pinned jobs and get home.
 * The search can then keep every rule, and nothing that it adds makes a late stop later.
 */
export function makeRoomForPins(problem: Problem): Problem {
  const home = homeOf(problem);
  const jobs = new Map(problem.jobs.map((job) => [job.id, { ...job }]));
  const trucks = problem.trucks.map((truck): Truck => {
    if (!truck.start && !truck.pinned?.length) return truck;
    const pinned = (truck.pinned ?? []).map((id) => jobs.get(id)!);
    const goals = [...pinned.map(arrivalFor), home];
    let clock = truck.shift[0] + transfer(problem, truck.start ?? home, goals[0]!);
    for (const [place, job] of pinned.entries()) {
      const arrives = Math.max(clock, job.window[0]);
      job.window = [job.window[0], Math.max(job.window[1], arrives)];
      // A load that no facility takes is brought to the yard.
      if (haulsOf(problem, job).every((haul) => finishOf(haul, arrives) === Infinity))
        job.tips =
          job.tips.length > 0
            ? job.tips.map((tip) => ({ ...tip, hours: undefined }))
            : [{ at: problem.yard }];
      const onward = haulsOf(problem, job).map(
        (haul) => finishOf(haul, arrives) + transfer(problem, haul, goals[place + 1]!),
      );
      clock = Math.min(...onward);
    }
    return { ...truck, shift: [truck.shift[0], Math.max(truck.shift[1], clock)] };
  });
  return { ...problem, trucks, jobs: [...jobs.values()] };
}
