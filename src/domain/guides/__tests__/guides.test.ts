import { bundledContent } from '../../../data/bundledContent';
import { createCatalog } from '../../../data/createCatalog';
import { getContentEntry } from '../../../data/getContentEntry';
import type { Guide, GuideResultNode } from '../../../types/guidance';
import { listPenalties, narrowSanctions } from '../../fines/sanctions';
import { answerSpeedQuestion, followGuide, type GuideAnswer } from '../followGuide';

const MAX_QUESTION_COUNT = 5;
const LIMIT_KMH = 60;

const catalog = createCatalog(bundledContent);

interface GuidePath {
  answers: GuideAnswer[];
  nodeIds: string[];
  result: GuideResultNode;
}

/** Throws when a path exceeds MAX_QUESTION_COUNT, which also stops a cycle. */
function listPaths(guide: Guide, answers: GuideAnswer[] = []): GuidePath[] {
  const { currentNode } = followGuide(guide, answers);
  const nodeIds = [guide.start, ...answers.map(({ next }) => next)];
  if (currentNode.type === 'result') return [{ answers, nodeIds, result: currentNode }];
  if (answers.length === MAX_QUESTION_COUNT) {
    throw new Error(`path ${nodeIds.join(' > ')} has more than ${MAX_QUESTION_COUNT} questions`);
  }

  const nextAnswers =
    currentNode.type === 'choice'
      ? currentNode.options
      : currentNode.bands.map(({ next }) => ({ label: next, next }));
  return nextAnswers.flatMap((answer) => listPaths(guide, [...answers, answer]));
}

function listResults(guide: Guide): GuideResultNode[] {
  return [...new Set(listPaths(guide).map(({ result }) => result))];
}

function getGuide(guideSlug: string): Guide {
  const guide = catalog.getGuide(`guide:${guideSlug}`);
  if (!guide) throw new Error(`no guide with slug "${guideSlug}"`);
  return guide;
}

/** A number in `inputs` is the excess over LIMIT_KMH; a string is the prefix of exactly one option's label. */
function getResult(guideSlug: string, inputs: (string | number)[]): GuideResultNode {
  const guide = getGuide(guideSlug);
  const answers: GuideAnswer[] = [];
  for (const input of inputs) {
    const { currentNode, currentNodeId } = followGuide(guide, answers);
    if (currentNode.type === 'speed' && typeof input === 'number') {
      answers.push(answerSpeedQuestion(currentNode, LIMIT_KMH, LIMIT_KMH + input));
      continue;
    }
    const options = currentNode.type === 'choice' ? currentNode.options : [];
    const exactMatches = options.filter(({ label }) => label === input);
    const prefixMatches = options.filter(({ label }) => label.startsWith(String(input)));
    const [option, ...otherOptions] = exactMatches.length > 0 ? exactMatches : prefixMatches;
    if (!option || otherOptions.length > 0) {
      throw new Error(`input "${input}" does not match exactly one option of node "${currentNodeId}"`);
    }
    answers.push(option);
  }

  const { currentNode, currentNodeId } = followGuide(guide, answers);
  if (currentNode.type !== 'result') throw new Error(`inputs end at question node "${currentNodeId}"`);
  return currentNode;
}

function listResultPenalties({ partIds, condition }: GuideResultNode) {
  const sanctions = partIds.flatMap((id) => catalog.getPart(id)?.part.sanctions ?? []);
  return listPenalties(narrowSanctions(sanctions, condition, bundledContent.meta.rulesetParams));
}

const NO_OFFENCE = { verdict: 'noOffence', partIds: [] };
const PROCEDURE = { verdict: 'procedure', partIds: [] };
const createOffence = (...partIds: string[]) => ({ verdict: 'offence', partIds });
const createCrime = (partId: string) => ({ verdict: 'crime', partIds: [partId] });

it('bundles the six guides in Home order', () => {
  expect(bundledContent.guides.map(({ id }) => id)).toEqual([
    'guide:speeding',
    'guide:intoxication',
    'guide:no-licence',
    'guide:insurance',
    'guide:accident',
    'guide:child',
  ]);
});

describe.each(bundledContent.guides)('$id', (guide) => {
  it('ends every path in a result within five questions', () => {
    const questionCounts = listPaths(guide).map(({ answers }) => answers.length);
    expect(Math.max(...questionCounts)).toBeLessThanOrEqual(MAX_QUESTION_COUNT);
  });

  it('has no unreachable node', () => {
    const visitedNodeIds = new Set(listPaths(guide).flatMap(({ nodeIds }) => nodeIds));
    expect(visitedNodeIds).toEqual(new Set(Object.keys(guide.nodes)));
  });

  it('resolves every reference', () => {
    const ids = listResults(guide).flatMap(({ partIds, refs, steps }) => [
      ...partIds,
      ...refs,
      ...steps.flatMap((step) => step.refs),
    ]);
    expect([guide.topicId, ...ids].filter((id) => !getContentEntry(catalog, id))).toEqual([]);
  });

  it('has penalties for exactly the offence and crime results', () => {
    const mismatchedResults = listResults(guide).filter(
      (result) => ['offence', 'crime'].includes(result.verdict) !== listResultPenalties(result).length > 0,
    );
    expect(mismatchedResults).toEqual([]);
  });

  it('links criminal code parts from crime results only', () => {
    const mismatchedResults = listResults(guide).filter(({ verdict, partIds }) =>
      partIds.some((id) => id.startsWith('criminal:') !== (verdict === 'crime')),
    );
    expect(mismatchedResults).toEqual([]);
  });
});

describe('speeding', () => {
  const OFFICER = 'Сотрудник';
  const CAMERA = 'Автоматическая камера';

  it('finds no offence below the limit', () => {
    expect(getResult('speeding', [-10])).toMatchObject(NO_OFFENCE);
  });

  it('finds no offence at exactly 20 km/h over', () => {
    expect(getResult('speeding', [20])).toMatchObject(NO_OFFENCE);
  });

  it.each([
    { excessKmh: 21, partId: 'admin:12.9:2', historyInputs: [] },
    { excessKmh: 40, partId: 'admin:12.9:2', historyInputs: [] },
    { excessKmh: 41, partId: 'admin:12.9:3', historyInputs: ['Нет'] },
    { excessKmh: 60, partId: 'admin:12.9:3', historyInputs: ['Нет'] },
    { excessKmh: 61, partId: 'admin:12.9:4', historyInputs: ['Нет', 'Нет'] },
    { excessKmh: 80, partId: 'admin:12.9:4', historyInputs: ['Нет', 'Нет'] },
    { excessKmh: 81, partId: 'admin:12.9:5', historyInputs: ['Нет', 'Нет'] },
  ])('classifies $excessKmh km/h over as $partId', ({ excessKmh, partId, historyInputs }) => {
    expect(getResult('speeding', [excessKmh, OFFICER, ...historyInputs])).toMatchObject(
      createOffence(partId),
    );
  });

  it('classifies a repeat at 41 km/h over as part 6', () => {
    expect(getResult('speeding', [41, OFFICER, 'Да'])).toMatchObject(createOffence('admin:12.9:6'));
  });

  it('imposes only the lowest fine for a camera-recorded offence', () => {
    expect(listResultPenalties(getResult('speeding', [61, CAMERA, 'Нет']))).toEqual([
      { kind: 'fine', minRubles: 3000, maxRubles: 3000 },
    ]);
  });

  describe.each([
    { excessKmh: 61, basePartId: 'admin:12.9:4' },
    { excessKmh: 81, basePartId: 'admin:12.9:5' },
  ])('at $excessKmh km/h over', ({ excessKmh, basePartId }) => {
    it('imposes only deprivation for a repeat detected by an officer', () => {
      const result = getResult('speeding', [excessKmh, OFFICER, 'Нет', 'Да']);
      expect(result).toMatchObject(createOffence('admin:12.9:7'));
      expect(listResultPenalties(result)).toEqual([{ kind: 'deprivation', minMonths: 12, maxMonths: 12 }]);
    });

    it('imposes only a fine for a repeat recorded by camera', () => {
      const result = getResult('speeding', [excessKmh, CAMERA, 'Да']);
      expect(result).toMatchObject(createOffence('admin:12.9:7'));
      expect(listResultPenalties(result)).toEqual([{ kind: 'fine', minRubles: 7500, maxRubles: 7500 }]);
    });

    it('ignores the repeat of an unlicensed driver, who cannot be deprived', () => {
      const result = getResult('speeding', [excessKmh, OFFICER, 'Нет', 'Да, но прав']);
      expect(result).toMatchObject(createOffence(basePartId));
    });

    it('escalates to 264.2 part 1 during deprivation for a repeat', () => {
      const result = getResult('speeding', [excessKmh, OFFICER, 'Сейчас лишён', 'Все']);
      expect(result).toMatchObject(createCrime('criminal:264.2:1'));
    });

    it('escalates to 264.2 part 2 after a conviction', () => {
      const result = getResult('speeding', [excessKmh, OFFICER, 'Непогашенная судимость']);
      expect(result).toMatchObject(createCrime('criminal:264.2:2'));
    });

    it('does not escalate when a prior offence was recorded by camera', () => {
      const result = getResult('speeding', [excessKmh, OFFICER, 'Сейчас лишён', 'Хотя бы одно', 'Да']);
      expect(result).toMatchObject(createOffence('admin:12.9:7'));
    });
  });

  it('ends every camera path in an administrative offence with the camera condition', () => {
    const outcomes = listPaths(getGuide('speeding'))
      .filter(({ answers }) => answers.some(({ label }) => label === CAMERA))
      .map(({ result }) => `${result.verdict} ${result.condition}`);
    expect(new Set(outcomes)).toEqual(new Set(['offence camera']));
  });
});

describe('intoxication', () => {
  const POSITIVE_TEST = ['Больше 0,16 мг/л, водитель согласен'];
  const BREATH_TEST_REFUSAL = 'Водитель отказался дышать';
  const MEDICAL_REFUSAL = [BREATH_TEST_REFUSAL, 'Водитель отказался'];

  it('finds no offence at exactly 0.16 mg/l without signs', () => {
    expect(getResult('intoxication', ['0,16 мг/л или меньше, признаков нет'])).toMatchObject(NO_OFFENCE);
  });

  it('does not classify a refused breath test as 12.26', () => {
    expect(getResult('intoxication', [BREATH_TEST_REFUSAL, 'Ещё не направляли'])).toMatchObject(PROCEDURE);
  });

  it('finds no offence when a refused breath test is followed by a negative medical examination', () => {
    const result = getResult('intoxication', [BREATH_TEST_REFUSAL, 'Опьянение не установлено']);
    expect(result).toMatchObject(NO_OFFENCE);
  });

  it('classifies a refused medical examination as 12.26 even after a negative breath test', () => {
    const inputs = ['0,16 мг/л или меньше, но признаки', 'Водитель отказался', 'Нет', 'Есть'];
    expect(getResult('intoxication', inputs)).toMatchObject(createOffence('admin:12.26:1'));
  });

  describe.each([
    {
      name: 'a positive test',
      inputs: POSITIVE_TEST,
      partId: 'admin:12.8:1',
      unlicensedPartId: 'admin:12.8:3',
    },
    {
      name: 'a refused medical examination',
      inputs: MEDICAL_REFUSAL,
      partId: 'admin:12.26:1',
      unlicensedPartId: 'admin:12.26:2',
    },
  ])('after $name', ({ inputs, partId, unlicensedPartId }) => {
    it(`charges a licensed driver under ${partId}`, () => {
      expect(getResult('intoxication', [...inputs, 'Нет', 'Есть'])).toMatchObject(createOffence(partId));
    });

    it('adds 12.7 part 1 for a licence of another category', () => {
      const result = getResult('intoxication', [...inputs, 'Нет', 'Есть, но другой']);
      expect(result).toMatchObject(createOffence(partId, 'admin:12.7:1'));
    });

    it(`charges an unlicensed driver under ${unlicensedPartId} alone`, () => {
      const result = getResult('intoxication', [...inputs, 'Нет', 'Нет или лишён', 'Можно']);
      expect(result).toMatchObject(createOffence(unlicensedPartId));
    });

    it('imposes only a fine on an unlicensed driver who cannot be arrested', () => {
      const result = getResult('intoxication', [...inputs, 'Нет', 'Нет или лишён', 'Нельзя']);
      expect(listResultPenalties(result).map(({ kind }) => kind)).toEqual(['fine']);
    });

    it('escalates to 264.1 part 1 after an administrative penalty', () => {
      expect(getResult('intoxication', [...inputs, 'Наказан'])).toMatchObject(
        createCrime('criminal:264.1:1'),
      );
    });

    it('escalates to 264.1 part 2 after a conviction', () => {
      expect(getResult('intoxication', [...inputs, 'Судим'])).toMatchObject(createCrime('criminal:264.1:2'));
    });
  });
});

describe('no-licence', () => {
  const SOBER_AND_DEPRIVED = ['Лишён', 'Нет'];

  it('classifies a licence that is not carried as 12.3 part 2', () => {
    expect(getResult('no-licence', ['Есть, но', 'Нет'])).toMatchObject(createOffence('admin:12.3:2'));
  });

  it('treats a driver whose deprivation ended without a licence return as unlicensed', () => {
    expect(getResult('no-licence', ['Срок лишения вышел', 'Нет'])).toMatchObject(
      createOffence('admin:12.7:1'),
    );
  });

  it('classifies the first trip during deprivation as 12.7 part 2', () => {
    const result = getResult('no-licence', [...SOBER_AND_DEPRIVED, 'Нет', 'Можно']);
    expect(result).toMatchObject(createOffence('admin:12.7:2'));
  });

  it('keeps the trip after a part 2 penalty administrative', () => {
    const result = getResult('no-licence', [...SOBER_AND_DEPRIVED, 'Наказан по ч. 2']);
    expect(result).toMatchObject(createOffence('admin:12.7:4'));
  });

  it('escalates to 264.3 part 1 after a part 4 penalty', () => {
    const result = getResult('no-licence', [...SOBER_AND_DEPRIVED, 'Наказан по ч. 4']);
    expect(result).toMatchObject(createCrime('criminal:264.3:1'));
  });

  it('escalates to 264.3 part 2 after a conviction', () => {
    const result = getResult('no-licence', [...SOBER_AND_DEPRIVED, 'Судим']);
    expect(result).toMatchObject(createCrime('criminal:264.3:2'));
  });
});

describe('insurance', () => {
  it('finds no offence when an electronic policy is not shown', () => {
    expect(getResult('insurance', ['Да', 'Да', 'Нет, полис электронный'])).toMatchObject(NO_OFFENCE);
  });

  it('classifies a paper policy that is not carried as 12.3 part 2', () => {
    const result = getResult('insurance', ['Да', 'Да', 'Нет, полис выдан на бланке']);
    expect(result).toMatchObject(createOffence('admin:12.3:2'));
  });

  it('classifies an unlisted driver as 12.37 part 1', () => {
    const result = getResult('insurance', ['Да', 'Водитель не вписан', 'Нет']);
    expect(result).toMatchObject(createOffence('admin:12.37:1'));
  });

  it('classifies a missing contract as 12.37 part 2', () => {
    expect(getResult('insurance', ['Нет', 'Нет', 'Нет', 'Нет'])).toMatchObject(
      createOffence('admin:12.37:2'),
    );
  });

  it('classifies a repeat without a contract as 12.37 part 3', () => {
    expect(getResult('insurance', ['Нет', 'Нет', 'Нет', 'Да'])).toMatchObject(createOffence('admin:12.37:3'));
  });

  it('imposes no second penalty within 24 hours', () => {
    expect(getResult('insurance', ['Нет', 'Нет', 'Да'])).toMatchObject(PROCEDURE);
  });
});

describe('accident', () => {
  const PROPERTY_ONLY = 'Повреждено только имущество';
  const TWO_INSURED_VEHICLES = [PROPERTY_ONLY, 'Да', 'Да'];
  const DRIVER_AT_FAULT = ['Есть раненые', 'Водителя'];
  const POLICE_REQUIRED = 'оформляет полиция';

  it('limits the payout to 100 000 rubles with no dispute and no electronic record', () => {
    expect(getResult('accident', [...TWO_INSURED_VEHICLES, 'Нет', 'Нет']).title).toContain('100 000 ₽');
  });

  it('limits the payout to 200 000 rubles with a dispute and an electronic record', () => {
    expect(getResult('accident', [...TWO_INSURED_VEHICLES, 'Да', 'Да']).title).toContain('200 000 ₽');
  });

  it('limits the payout to 400 000 rubles with no dispute and an electronic record', () => {
    expect(getResult('accident', [...TWO_INSURED_VEHICLES, 'Нет', 'Да']).title).toContain('400 000 ₽');
  });

  it('requires the police with a dispute and no electronic record', () => {
    expect(getResult('accident', [...TWO_INSURED_VEHICLES, 'Да', 'Нет']).title).toContain(POLICE_REQUIRED);
  });

  it('requires the police when a vehicle is uninsured', () => {
    expect(getResult('accident', [PROPERTY_ONLY, 'Да', 'Нет']).title).toContain(POLICE_REQUIRED);
  });

  it('does not apply 12.24 when only the violator is injured', () => {
    expect(getResult('accident', [...DRIVER_AT_FAULT, 'Пострадал только'])).toMatchObject(PROCEDURE);
  });

  it.each([
    { name: 'minor harm', inputs: ['Лёгкий'], partId: 'admin:12.24:1' },
    { name: 'moderate harm', inputs: ['Вред средней'], partId: 'admin:12.24:2' },
    { name: 'grave harm', inputs: ['Тяжкий', 'Нет'], partId: 'criminal:264:1' },
    { name: 'aggravated grave harm', inputs: ['Тяжкий', 'Да'], partId: 'criminal:264:2' },
    { name: 'one death', inputs: ['Погиб один', 'Нет'], partId: 'criminal:264:3' },
    { name: 'one death with aggravation', inputs: ['Погиб один', 'Да'], partId: 'criminal:264:4' },
    { name: 'two deaths', inputs: ['Погибли двое', 'Нет'], partId: 'criminal:264:5' },
    { name: 'two deaths with aggravation', inputs: ['Погибли двое', 'Да'], partId: 'criminal:264:6' },
  ])('classifies $name as $partId', ({ inputs, partId }) => {
    expect(getResult('accident', [...DRIVER_AT_FAULT, ...inputs]).partIds).toEqual([partId]);
  });

  it('classifies leaving the scene without grave harm as 12.27 part 2', () => {
    const result = getResult('accident', ['Водитель уехал', 'Скрылся', 'Нет']);
    expect(result).toMatchObject(createOffence('admin:12.27:2'));
  });

  it('classifies leaving the scene after causing grave harm as 264 part 2', () => {
    const result = getResult('accident', ['Водитель уехал', 'Скрылся', 'Тяжкий']);
    expect(result).toMatchObject(createCrime('criminal:264:2'));
  });
});

describe('child', () => {
  const CAR = 'В легковом автомобиле';
  const MOTORCYCLE = 'На заднем сиденье мотоцикла';
  const CHILD_OFFENCE = createOffence('admin:12.23:3');

  it('rejects a seat belt alone under age 7', () => {
    expect(getResult('child', [CAR, 'Младше 7', 'Только ремнём'])).toMatchObject(CHILD_OFFENCE);
  });

  it('rejects a belt adapter as a restraint', () => {
    expect(getResult('child', [CAR, 'Младше 7', 'Адаптером'])).toMatchObject(CHILD_OFFENCE);
  });

  it('accepts a seat belt in the rear seat from age 7', () => {
    expect(getResult('child', [CAR, 'От 7 до 11', 'Сзади', 'Ремнём'])).toMatchObject(NO_OFFENCE);
  });

  it('accepts a seat belt in a truck cab from age 7', () => {
    expect(getResult('child', [CAR, 'От 7 до 11', 'В кабине', 'Ремнём'])).toMatchObject(NO_OFFENCE);
  });

  it('rejects a seat belt alone in the front seat through age 11', () => {
    const result = getResult('child', [CAR, 'От 7 до 11 включительно', 'Впереди', 'Только ремнём']);
    expect(result).toMatchObject(CHILD_OFFENCE);
  });

  it('accepts a seat belt in any seat from age 12', () => {
    expect(getResult('child', [CAR, '12 и старше', 'Да'])).toMatchObject(NO_OFFENCE);
  });

  it('classifies an unbelted passenger from age 12 as 12.6', () => {
    expect(getResult('child', [CAR, '12 и старше', 'Нет'])).toMatchObject(createOffence('admin:12.6:0'));
  });

  it('rejects a motorcycle passenger under age 12', () => {
    expect(getResult('child', [MOTORCYCLE, 'Младше 12'])).toMatchObject(CHILD_OFFENCE);
  });

  it('accepts a motorcycle passenger in a helmet from age 12', () => {
    expect(getResult('child', [MOTORCYCLE, '12 и старше', 'Да'])).toMatchObject(NO_OFFENCE);
  });
});
