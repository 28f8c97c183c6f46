import { catalog, createChecklistItem, getPart } from '../../../../test/factories/content';
import { createChecklistAnswer, createStoredRun, createTimestamp } from '../../../../test/factories/userData';
import { getContentEntry } from '../../../data/getContentEntry';
import { toggleChecked, toggleFinding, updateRunAnswer } from '../checklistRun';
import { formatRunReport } from '../formatRunReport';
import { summarizeRun } from '../summarizeRun';

const item = createChecklistItem(1, ['admin:12.6:0', 'admin:12.8:1']);
const violation = createChecklistAnswer(item, {
  finding: 'violation',
  partId: 'admin:12.6:0',
  note: 'Сзади',
});

describe('an answer', () => {
  it('leaves the part of a violation to the officer when there are several', () => {
    const unchecked = createChecklistAnswer(item, { checked: false, note: 'Сзади' });

    expect(toggleFinding(unchecked, item, 'violation')).toEqual({ ...violation, partId: undefined });
  });

  it('gives a violation the only part that it can fall under', () => {
    const singlePartItem = createChecklistItem(1, ['admin:12.6:0']);
    const unchecked = createChecklistAnswer(singlePartItem, { checked: false });

    expect(toggleFinding(unchecked, singlePartItem, 'violation').partId).toBe('admin:12.6:0');
  });

  it('loses its part when a violation becomes not applicable', () => {
    expect(toggleFinding(violation, item, 'notApplicable')).toEqual({
      ...violation,
      finding: 'notApplicable',
      partId: undefined,
    });
  });

  it('keeps only its note when the same finding is chosen again', () => {
    expect(toggleFinding(violation, item, 'violation')).toEqual(
      createChecklistAnswer(item, { checked: false, note: 'Сзади' }),
    );
  });
});

it('recounts ticks and violations with every change', () => {
  const run = createStoredRun({ answers: [violation, createChecklistAnswer(createChecklistItem(2))] });

  expect(updateRunAnswer(run, item, toggleChecked)).toMatchObject({ checkedCount: 1, violationCount: 0 });
});

describe('a summary', () => {
  const items = [item, createChecklistItem(2), createChecklistItem(3), createChecklistItem(4)];
  const answers = [
    createChecklistAnswer(createChecklistItem(8), { checked: false }),
    createChecklistAnswer(createChecklistItem(9)),
    createChecklistAnswer(items[3]!, { checked: false, note: 'Уточнить' }),
    createChecklistAnswer(items[2]!, { finding: 'notApplicable' }),
    createChecklistAnswer(items[1]!),
    violation,
  ];
  const summary = summarizeRun(createStoredRun({ answers }), items);

  it('groups the items in template order, followed by the removed items that were answered', () => {
    expect(summary).toMatchObject({
      violations: [{ itemId: 'item-1' }],
      passed: [
        { itemId: 'item-2', isRemoved: false },
        { itemId: 'item-9', isRemoved: true },
      ],
      notApplicable: [{ itemId: 'item-3' }],
      unchecked: [{ itemId: 'item-4' }],
    });
  });

  it('lists every possible part of a violation whose part was not chosen', () => {
    const run = createStoredRun({ answers: [{ ...violation, partId: undefined }] });

    expect(summarizeRun(run, items).violations[0]?.partIds).toEqual(item.partIds);
  });

  it('is reported with the articles, the penalties and every note', () => {
    const report = formatRunReport('Водитель', createTimestamp(), summary, (id) =>
      getContentEntry(catalog, id),
    );

    expect(report.split('\n').filter(Boolean)).toEqual([
      'Водитель, 20 февраля 2026, 12:00',
      'Нарушений: 1',
      '1. Нарушена проверка 1',
      `ст. 12.6 КоАП РФ — ${getPart('admin:12.6:0').title}`,
      'Наказание: штраф 1\u00A0500\u00A0₽',
      'Заметка: Сзади',
      'Проверка 4',
      'Заметка: Уточнить',
      'В порядке: 2, не применимо: 1, не проверено: 1',
    ]);
  });
});
