import type { Tags } from '../src/osm/elements';
import { blob, curve, distance, headingAt, moved, offset, rectangle, spots, type Spot } from './plane';
import type { Town } from './town';

export const DOWNTOWN: Spot = { x: -1500, y: -250 };
export const DOWNTOWN_ANGLE = 0.16;
export const RIVER = curve(
  spots(
    '-4500,4700 -3600,3500 -3150,2600 -3400,1500 -2750,500 -2600,-600 -2200,-1600 -900,-2150 -350,-3200 500,-3900 900,-4700',
  ),
);
export const RAILWAY = curve(spots('-1000,4600 -650,2200 -480,0 -100,-1250 1500,-2500 5300,-3500'));
export const HIGHWAY = curve(spots('1500,4600 2300,2700 2600,600 2400,-1600 2700,-4600'));

export const SUBURBS = [
  { name: 'Northgate', center: { x: -1750, y: 1500 }, radius: 900 },
  { name: 'Cedar Hills', center: { x: 550, y: 2250 }, radius: 850 },
  { name: 'Westbrook', center: { x: -3800, y: -650 }, radius: 850 },
  { name: 'Southfield', center: { x: -1800, y: -2900 }, radius: 750 },
  { name: 'Eastwood', center: { x: 3700, y: 300 }, radius: 700 },
  { name: 'Millside', center: { x: -900, y: -1400 }, radius: 520 },
];

const downtown = (east: number, north: number): Spot =>
  moved(DOWNTOWN, DOWNTOWN_ANGLE, east * 130, north * 115);

const MAIN_ROADS: [name: string, highway: string, through: Spot[]][] = [
  [
    'Main St',
    'primary',
    [
      ...spots('-5200,-1150 -4000,-800 -2900,-480'),
      downtown(-6, 0),
      downtown(-5, 0),
      downtown(5, 0),
      downtown(6, 0),
      ...spots('100,-520 1300,-650 2500,-520 3700,-250 5200,-350'),
    ],
  ],
  [
    'Lincoln Ave',
    'primary',
    [
      ...spots('-1500,-4400 -1550,-3000 -1330,-1600'),
      downtown(0, -5),
      downtown(0, -4),
      downtown(0, 4),
      downtown(0, 5),
      ...spots('-1750,1400 -1650,2800 -2100,4400'),
    ],
  ],
  [
    'Prairie Pkwy',
    'secondary',
    spots('-5200,2300 -3900,2050 -2500,2150 -1000,1900 700,1750 2400,1950 3800,2300 5200,2250'),
  ],
  [
    'Veterans Blvd',
    'secondary',
    spots('-5200,-2900 -3400,-2700 -1900,-2750 -400,-2500 1000,-1650 2400,-1750 5200,-1900'),
  ],
  ['Foundry Rd', 'secondary', spots('300,4400 450,2800 650,1400 800,0 900,-1200 1100,-2700 1500,-4400')],
  ['Bluff Rd', 'tertiary', spots('-4900,3900 -4400,2300 -4150,800 -3750,-700 -3500,-2200 -3300,-4400')],
  ['Orchard Rd', 'tertiary', spots('3900,4400 3750,2500 3650,600 3850,-1400 3900,-4400')],
  ['County Line Rd', 'tertiary', spots('-5200,3700 -3000,3850 0,3550 2500,3650 5200,3600')],
  ['Township Rd', 'unclassified', spots('-5200,-3950 -2000,-3900 -300,-4150 2000,-3800 5200,-3950')],
  ['Grange Rd', 'unclassified', spots('4900,4400 4950,0 4850,-4400')],
  ['Windmill Rd', 'unclassified', spots('-5000,2900 -5050,0 -4800,-4400')],
  [
    'Mill St',
    'tertiary',
    [
      ...spots('-5200,700 -4100,550 -3000,250'),
      downtown(-6, 4),
      downtown(-5, 4),
      downtown(5, 4),
      downtown(6, 4),
      ...spots('0,850 1400,1150 2600,1000 3700,1100 5200,950'),
    ],
  ],
  [
    'Quarry Rd',
    'tertiary',
    [downtown(-5, 1), downtown(5, 1), ...spots('-480,40 0,30 800,90 1500,260 2150,200')],
  ],
  ['Landfill Rd', 'unclassified', spots('1500,260 1480,700 1400,1150')],
  ['Commerce Dr', 'unclassified', spots('300,45 330,-280 320,-560')],
  ['Industrial Pkwy', 'unclassified', spots('1500,260 1600,-200 1620,-640 1560,-1100 1650,-1620')],
  ['Depot St', 'unclassified', spots('880,-1050 1250,-1080 1560,-1100 2100,-1050')],
];

const DOWNTOWN_STREETS = {
  '-4': 'Water St',
  '-3': 'Market St',
  '-2': 'Jefferson St',
  '-1': 'Adams St',
  '2': 'Monroe St',
  '3': 'Elm St',
};

const WORKS: [Tags, center: string, width: number, height: number][] = [
  [
    {
      name: 'Springfield Landfill',
      landuse: 'landfill',
      'addr:housenumber': '500',
      'addr:street': 'Landfill Rd',
    },
    '1830,660',
    600,
    560,
  ],
  [
    {
      name: 'Springfield Transfer Station',
      amenity: 'waste_transfer_station',
      'addr:housenumber': '250',
      'addr:street': 'Industrial Pkwy',
    },
    '1790,-330',
    290,
    240,
  ],
  [
    { name: 'Prairie Recycling', amenity: 'recycling', 'addr:housenumber': '75', 'addr:street': 'Depot St' },
    '1230,-940',
    320,
    220,
  ],
  [{ name: 'Limestone Quarry', landuse: 'quarry' }, '1130,640', 480, 620],
];

const GREENS: [Tags, center: string, width: number, height: number][] = [
  [{ name: 'Lincoln Park', leisure: 'park' }, '-2230,950', 560, 480],
  [{ name: 'Riverside Park', leisure: 'park' }, '-1900,-1300', 520, 420],
  [{ name: 'Cedar Park', leisure: 'park' }, '60,2500', 380, 340],
  [{ name: 'Oak Ridge Cemetery', landuse: 'cemetery' }, '-2600,3000', 600, 520],
  [{ name: 'Fox Run Golf Course', leisure: 'golf_course' }, '-2650,-3300', 850, 640],
  [{ name: 'Miller Woods', natural: 'wood' }, '1400,2850', 900, 850],
  [{ natural: 'wood' }, '-3850,3000', 620, 900],
  [{ natural: 'wood' }, '300,-3100', 760, 820],
  [{ natural: 'wood' }, '-3100,-1650', 560, 900],
  [{ natural: 'wood' }, '3150,-1100', 620, 640],
  [{ natural: 'wood' }, '4350,2950', 700, 620],
  [{ name: 'Heron Lake', natural: 'water' }, '3100,2950', 820, 600],
  [{ name: 'Mirror Pond', natural: 'water' }, '-2250,960', 210, 150],
  [{ name: 'Clear Lake', natural: 'water' }, '-4250,-1950', 640, 520],
];

/** The parts that are drawn by hand. Side streets and buildings grow around them. */
export function layOut(town: Town): void {
  town.points.push({ tags: { place: 'city', name: 'Springfield' }, spot: downtown(0.5, 0.5) });
  for (const { name, center } of SUBURBS)
    town.points.push({ tags: { place: 'quarter', name }, spot: center });

  const bank = (side: number): Spot[] =>
    offset(RIVER, (i) => side * (38 + 9 * Math.sin(i / 9 + side) + 5 * Math.sin(i / 4)));
  town.addArea({ natural: 'water', water: 'river' }, [...bank(1), ...bank(-1).reverse()]);
  town.shapes.push(
    { tags: { waterway: 'river', name: 'Otter River' }, line: RIVER },
    { tags: { railway: 'rail' }, line: RAILWAY },
  );
  town.barriers.add([...RIVER, ...RAILWAY, ...HIGHWAY]);

  for (const [name, highway, through] of MAIN_ROADS) town.addRoad({ name, highway }, curve(through));
  for (const [row, name] of Object.entries(DOWNTOWN_STREETS)) {
    town.addRoad(
      { name, highway: 'residential' },
      curve([downtown(-5, Number(row)), downtown(5, Number(row))]),
    );
  }
  [-5, -4, -3, -2, -1, 1, 2, 3, 4, 5].forEach((column, i) => {
    const name = `${i + 1}${['st', 'nd', 'rd'][i] ?? 'th'} St`;
    town.addRoad({ name, highway: 'residential' }, curve([downtown(column, -4), downtown(column, 4)]));
  });
  town.addArea({ landuse: 'commercial' }, rectangle(DOWNTOWN, DOWNTOWN_ANGLE, 780, 460));
  town.addGround(
    { leisure: 'park', name: 'Courthouse Square' },
    rectangle(downtown(0.5, -0.5), DOWNTOWN_ANGLE, 112, 97),
  );
  town.addArea(
    { landuse: 'industrial' },
    spots('-300,420 700,480 820,260 2250,300 2200,-1400 750,-1350 700,-720 -150,-620'),
  );

  for (const [tags, center, width, height] of GREENS)
    town.addGround(tags, blob(spots(center)[0]!, width, height));
  for (const [tags, center, width, height] of WORKS) {
    const middle = spots(center)[0]!;
    town.addGround(
      { ...tags, 'addr:city': tags['addr:street'] && 'Springfield' },
      rectangle(middle, 0.05, width, height),
    );
    town.addArea({ building: 'industrial' }, rectangle(moved(middle, 0, 50, 55), 0.05, 70, 40));
    town.addJoinedRoad({ highway: 'service' }, [town.roadSpots.nearest(middle, 500)!, middle]);
  }
  addHighway(town);
}

/** Two carriageways, with a diamond of ramps at each of three main roads. */
function addHighway(town: Town): void {
  for (const line of [offset(HIGHWAY, () => -11), offset(HIGHWAY, () => 11).reverse()]) {
    town.shapes.push({
      tags: { highway: 'motorway', oneway: 'yes', ref: 'SR 9', name: 'Prairie Expressway' },
      line,
    });
    for (const { line: road } of town.roads.filter(({ tags }) =>
      /Main St|Prairie Pkwy|Veterans/.test(tags.name ?? ''),
    )) {
      const gaps = line.map((spot) => Math.min(...road.map((other) => distance(spot, other))));
      const at = gaps.indexOf(Math.min(...gaps));
      const beside = (i: number, right: number): Spot => moved(line[i]!, headingAt(line, i), 0, -right);
      const junction = town.roadSpots.nearest(beside(at, 85), 60)!;
      const ramp = (i: number): Spot[] => [
        line[i]!,
        ...curve([line[i]!, beside((i + at) >> 1, 32), junction]).slice(1, -1),
        junction,
      ];
      const tags = { highway: 'motorway_link', oneway: 'yes' };
      town.shapes.push({ tags, line: ramp(at - 14) }, { tags, line: ramp(at + 14).reverse() });
      town.barriers.add([...ramp(at - 14), ...ramp(at + 14)]);
    }
  }
}
