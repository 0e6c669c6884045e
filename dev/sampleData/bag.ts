import {addDays, getToday} from 'domain/bag/calendarDay';
import {repairLedger} from 'domain/bag/repairLedger';
import type {Feel, Frame, FrameRecord} from 'domain/bag/schema';

interface SampleJob {
  strings: [mains: string, crosses: string];
  tensionsLb: [mains: number, crosses: number];
  daysAgo: number;
  brokenDaysAgo?: number;
  feel?: Feel;
}

interface SampleFrame {
  details: Pick<Frame, 'name'> & Partial<Frame>;
  jobs: SampleJob[];
}

const HYBRID: SampleJob['strings'] = ['ALU Power 125', 'Natural gut 130'];
const ALU_POWER: SampleJob['strings'] = ['ALU Power 125', 'ALU Power 125'];
const HYPER_G: SampleJob['strings'] = ['Hyper-G 120', 'Hyper-G 120'];

const MATCH_SPECS = {model: 'Blade 98 16×19', swingWeight: 328, balanceMm: 325};

const SAMPLE_FRAMES: SampleFrame[] = [
  {
    details: {...MATCH_SPECS, name: 'Match frame 1', weightG: 323},
    jobs: [
      {strings: HYPER_G, tensionsLb: [52, 52], daysAgo: 104, brokenDaysAgo: 87},
      {strings: HYBRID, tensionsLb: [51, 53], daysAgo: 85, feel: 'dialed'},
      {strings: HYBRID, tensionsLb: [56, 56], daysAgo: 60, feel: 'board'},
      {strings: HYBRID, tensionsLb: [52, 54], daysAgo: 48, feel: 'dialed'},
      {strings: ALU_POWER, tensionsLb: [53, 53], daysAgo: 25, feel: 'dead'},
      {strings: HYBRID, tensionsLb: [52, 54], daysAgo: 6},
    ],
  },
  {
    details: {
      ...MATCH_SPECS,
      name: 'Match frame 2',
      weightG: 324,
      notes: '2 g of lead at 3 and 9. Leather grip.',
    },
    jobs: [
      {strings: HYBRID, tensionsLb: [49, 51], daysAgo: 80, feel: 'dead'},
      {strings: HYBRID, tensionsLb: [54, 55], daysAgo: 46, brokenDaysAgo: 30},
      {strings: ALU_POWER, tensionsLb: [53, 53], daysAgo: 19, brokenDaysAgo: 1},
    ],
  },
  {
    details: {name: 'Practice', model: 'Pure Drive', weightG: 315},
    jobs: [{strings: HYPER_G, tensionsLb: [50, 48], daysAgo: 34}],
  },
];

function createRecord(
  {details, jobs}: SampleFrame,
  index: number,
): FrameRecord {
  const today = getToday();
  const id = `sample-frame-${index}`;
  const createdAt = `${addDays(today, index - 120)}T10:00:00.000Z`;
  const frame = {
    id,
    model: null,
    swingWeight: null,
    balanceMm: null,
    weightG: null,
    notes: null,
    createdAt,
    updatedAt: createdAt,
    ...details,
  };
  const stringings = jobs.map(
    ({strings, tensionsLb, daysAgo, brokenDaysAgo, feel}, jobIndex) => ({
      id: `${id}-${jobIndex}`,
      frameId: id,
      mains: strings[0],
      crosses: strings[1],
      mainsTension: tensionsLb[0],
      crossesTension: tensionsLb[1],
      unit: 'lb' as const,
      strungOn: addDays(today, -daysAgo),
      endedOn: brokenDaysAgo ? addDays(today, -brokenDaysAgo) : null,
      endReason: brokenDaysAgo ? ('broken' as const) : null,
      endFeel: feel ?? null,
      updatedAt: createdAt,
    }),
  );
  // The repair ends each unbroken stringing on the day of the next one.
  return {frame, stringings: repairLedger(stringings)};
}

/** Three frames with a season of restrings that ends today. */
export function createSampleBag(): FrameRecord[] {
  return SAMPLE_FRAMES.map(createRecord);
}
