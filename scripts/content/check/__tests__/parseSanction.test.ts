import { parseSanction } from '../parseSanction';

const createFine = (minRubles: number, maxRubles = minRubles) => ({ kind: 'fine', minRubles, maxRubles });
const parseAlternatives = (sanction: string) => parseSanction(`Свист -\n${sanction}`)[0]?.alternatives;

it('finds no sanction in a procedural part', () => {
  expect(parseSanction('Жалобу подают за десять дней.')).toEqual([]);
});

it('gives each subject its own fine', () => {
  expect(
    parseSanction(
      'влечет штраф на граждан в размере девяти рублей; на должностных лиц - от ста до двухсот одного рублей.',
    ),
  ).toEqual([
    { subject: 'citizen', alternatives: [{ penalties: [createFine(9)] }] },
    { subject: 'official', alternatives: [{ penalties: [createFine(100, 201)] }] },
  ]);
});

it('reads «с» as one alternative, with years in months', () => {
  expect(
    parseAlternatives(
      'влечет штраф девяти рублей с лишением права управления транспортными средствами на срок от семи месяцев до полутора лет.',
    ),
  ).toMatchObject([{ penalties: [createFine(9), { kind: 'deprivation', minMonths: 7, maxMonths: 18 }] }]);
});

it('reads «или» and «либо» as separate alternatives', () => {
  expect(
    parseAlternatives(
      'влечет предупреждение, либо административный арест на срок до девяти суток или обязательные работы на срок от семи до девяти часов;',
    ),
  ).toEqual([
    { penalties: [{ kind: 'warning' }] },
    { penalties: [{ kind: 'arrest', maxDays: 9 }] },
    { penalties: [{ kind: 'compulsoryWork', minHours: 7, maxHours: 9 }] },
  ]);
});

it.each([
  ['camera', 'влечет предупреждение, а в случае фиксации камерой - штраф девяти рублей.'],
  [
    'cannotBeArrested',
    'влечет предупреждение или наложение штрафа, если не может применяться административный арест, девяти рублей.',
  ],
])('reads the condition %s', (condition, sanction) => {
  expect(parseAlternatives(sanction)?.[1]).toEqual({ condition, penalties: [createFine(9)] });
});

it('reads a multiple of an unpaid fine', () => {
  expect(parseAlternatives('влечет штраф в двукратном размере долга, но не менее девяти рублей.')).toEqual([
    { penalties: [{ kind: 'fineMultiple', multiplier: 2, minRubles: 9 }] },
  ]);
});

it('reads a criminal fine by sum or income, and an optional ban', () => {
  expect(
    parseAlternatives(
      'наказывается штрафом до девяти рублей или в размере дохода осужденного за период от семи до девяти лет либо ' +
        'лишением свободы на срок до одиннадцати лет ' +
        'с лишением права занимать каток своей деятельностью на срок до семи лет или без такового.',
    ),
  ).toMatchObject([
    {
      penalties: [
        {
          kind: 'criminalFine',
          minRubles: undefined,
          maxRubles: 9,
          minIncomeMonths: 84,
          maxIncomeMonths: 108,
        },
      ],
    },
    {
      penalties: [
        { kind: 'activityBan', maxMonths: 84, isOptional: true },
        { kind: 'imprisonment', maxMonths: 132, isOptional: false },
      ],
    },
  ]);
});
