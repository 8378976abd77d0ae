import { z } from 'zod';
import { JOB_TYPES, type Problem } from './problem';

const MAX_JOBS = 2000;
const MAX_TRUCKS = 500;
const MAX_PLACES = 2500;
const MAX_SECONDS = 10_000_000;

const Seconds = z.number().min(0).max(MAX_SECONDS);
const Place = z.int().min(0);
const Span = z
  .tuple([z.number(), z.number()])
  .refine(([from, until]) => from <= until, 'It ends before it starts');

const Fields = z.object({
  yard: Place,
  handling: Seconds,
  tipping: Seconds,
  trucks: z.array(z.object({ id: z.string(), shift: Span })).max(MAX_TRUCKS),
  jobs: z
    .array(
      z.object({
        id: z.string(),
        at: Place,
        type: z.enum(JOB_TYPES),
        size: z.number().positive(),
        facilities: z.array(Place).max(100).default([]),
        window: Span,
      }),
    )
    .max(MAX_JOBS),
  travel: z.array(z.array(Seconds)).max(MAX_PLACES),
});
export type ProblemFile = z.infer<typeof Fields>;

const ProblemFile = Fields.superRefine(({ yard, trucks, jobs, travel }, context) => {
  const refuse = (message: string, ...path: (string | number)[]): void =>
    context.addIssue({ code: 'custom', message, path });
  const checkPlace = (place: number, ...path: (string | number)[]): void => {
    if (place >= travel.length)
      refuse(`There is no place ${place}: travel has ${travel.length} rows`, ...path);
  };
  travel.forEach((row, from) => {
    if (row.length !== travel.length)
      refuse(`It has ${row.length} times for ${travel.length} places`, 'travel', from);
  });
  checkPlace(yard, 'yard');
  jobs.forEach((job, index) => {
    checkPlace(job.at, 'jobs', index, 'at');
    job.facilities.forEach((place, at) => checkPlace(place, 'jobs', index, 'facilities', at));
  });
  for (const [name, list] of Object.entries({ trucks, jobs })) {
    const seen = new Set<string>();
    list.forEach(({ id }, index) =>
      seen.has(id) ? refuse(`"${id}" is used twice`, name, index, 'id') : seen.add(id),
    );
  }
});

/** The problem in a file's JSON. It throws for the first field at fault, by name. */
export function readProblem(json: unknown): Problem {
  const { data, error } = ProblemFile.safeParse(json);
  if (error) {
    const { path, message } = error.issues[0]!;
    throw new Error(path.length > 0 ? `${z.core.toDotPath(path)}: ${message}` : message);
  }
  const jobs = data.jobs.map(({ facilities, ...job }) => ({
    ...job,
    tips: facilities.map((at) => ({ at })),
  }));
  return { ...data, jobs };
}
