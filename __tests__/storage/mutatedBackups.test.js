import fc from 'fast-check';
import {createRandom} from '../../bench/createRandom';
import {isProblem} from '../../src/domain/Problem';
import problems from '../../src/locales/en/problems.json';
import {LIST_TYPES} from '../../src/storage/backup/backupFormat';
import {openBakery} from '../support/bakery';
import {LONG_TIMEOUT, runs} from './helpers/effort';
import {
  bakeryWith,
  diskWith,
  fixtureText,
  ordersOf,
  recordsIn,
  recordsOf,
  sampleBackup,
} from './helpers/records';

const ODD_VALUES = [
  null,
  true,
  false,
  0,
  -1,
  1,
  2,
  0.5,
  95,
  1001,
  1e12,
  1e-7,
  1e308,
  [],
  {},
  [null],
  [{}],
  {toString: null},
  '',
  ' ',
  '0',
  '0.0000',
  '0.0001',
  '-1',
  '1e3',
  '1,5',
  '0x10',
  'NaN',
  '999999999999.9999',
  '94.9999',
  '1/0',
  '0/1',
  '1/3',
  '1/3/4',
  `1/${'7'.repeat(48)}`,
  `${'9'.repeat(48)}/1`,
  'pc',
  'ml',
  'kg',
  'jpy',
  'KWD',
  'enquiry',
  'cancelled',
  'refund',
  '__proto__',
  'constructor',
  '2027-02-30',
  '0000-01-01T00:00',
  '9999-12-31T23:59:59-12:00',
  '2027-01-04T09:00+99:99',
  '2027-01-04 09:00Z',
  '\ud83c',
  '\u0000',
  '🎂'.repeat(80),
  'x'.repeat(10001),
];

// Every [container, key] in a JSON value.
const slotsIn = value =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap(key => [[value, key], ...slotsIn(value[key])])
    : [];

const copyOf = value => JSON.parse(JSON.stringify(value));

const VALUE_EDITS = [
  (random, [owner, key]) => (owner[key] = copyOf(random.pick(ODD_VALUES))),
  (_, [owner, key]) =>
    Array.isArray(owner) ? owner.splice(key, 1) : delete owner[key],
  (_, [owner, key]) =>
    Array.isArray(owner)
      ? owner.push(copyOf(owner[key]))
      : (owner[key] = [owner[key]]),
  (random, [owner, key], slots) => {
    const [other] = random.pick(slots.filter(slot => slot[1] === key));
    owner[key] = copyOf(other[key]);
  },
  (random, [owner, key]) =>
    (owner[key] = random.hundredths(0, 10 ** random.between(1, 14))),
];

const TEXT_EDITS = [
  (_, text, at) => text.slice(0, at),
  (random, text, at) =>
    text.slice(0, at) + text.slice(at + random.between(1, 40)),
  (random, text, at) =>
    text.slice(0, at) +
    random.pick([...'019.-e",:{}[]\\ é\0']) +
    text.slice(at + 1),
];

const mutate = (original, random) => {
  if (random.chance(0.2))
    return random.pick(TEXT_EDITS)(
      random,
      original,
      random.between(0, original.length),
    );
  const file = JSON.parse(original);
  for (let left = random.pick([1, 1, 1, 2, 3]); left; left--) {
    const slots = slotsIn(file);
    random.pick(VALUE_EDITS)(random, random.pick(slots), slots);
  }
  return JSON.stringify(file);
};

// Four orders that use no optional field.
const plainBackup = () => {
  const {backup} = JSON.parse(fixtureText('costingCases.json'));
  const orders = backup.orders.slice(0, 4);
  const isKept = ({orderId}) => orders.some(({id}) => id === orderId);
  return {
    ...backup,
    orders,
    orderLines: backup.orderLines.filter(isKept),
    payments: backup.payments.filter(isKept),
  };
};

const idsIn = file =>
  LIST_TYPES.map(type => file[type].map(({id}) => id).sort());

test(
  'a mutated backup is restored whole, or refused with a cause',
  async () => {
    const originals = [sampleBackup(), plainBackup()].map(file =>
      JSON.stringify(file),
    );
    const {data} = (await bakeryWith(sampleBackup())).disk;
    const outcomes = {restored: 0, refused: 0};
    const effort = runs(400, 10000);

    await fc.assert(
      fc.asyncProperty(fc.noBias(fc.nat()), async seed => {
        const random = createRandom(seed);
        const text = mutate(random.pick(originals), random);
        const bakery = await openBakery(diskWith(data));
        const error = await bakery.restore(text).then(
          () => null,
          reason => reason,
        );
        outcomes[error ? 'refused' : 'restored'] += 1;
        if (error) {
          if (!isProblem(error)) throw error;
          expect(problems.problem).toHaveProperty(error.code);
          expect(bakery.disk.data).toEqual(data);
          return;
        }
        const exported = await (await bakery.restart()).exportText();
        expect(idsIn(JSON.parse(exported))).toEqual(idsIn(JSON.parse(text)));

        const orders = ordersOf(bakery);
        await bakery.restore(exported);
        expect(await recordsOf(bakery)).toEqual(recordsIn(exported));
        expect(ordersOf(bakery)).toEqual(orders);
      }),
      {...effort, endOnFailure: true},
    );
    expect(Math.min(outcomes.restored, outcomes.refused)).toBeGreaterThan(
      effort.numRuns / 10,
    );
  },
  LONG_TIMEOUT,
);
