// A small valid project about a skating rink, written to a temporary directory.
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { loadProject, type Project } from '../loadProject';
import { PROJECT_ROOT } from '../paths';
import { writeFileIfChanged } from '../writeFileIfChanged';

const SOURCE_LAYOUTS = {
  'administrative-code': 'code',
  'traffic-rules': 'rules',
  'road-signs': 'signs',
  'plenum-20': 'items',
};
const PART_FACTS = 'jurisdiction: police, limitation: [{ count: 60, unit: days }]';

const FILES: Record<string, string> = {
  'texts/administrative-code.txt': `Статья 12.9. Быстрое катание
1. Разгон сверх меры -
влечет штраф на граждан в размере от трехсот до девятисот рублей; на должностных лиц - семи тысяч рублей.
(в ред. Федерального закона от 01.02.2010 N 5-ФЗ)
2. Разгон "вдвое" сверх меры -
влечет предупреждение или наложение штрафа в размере четырех тысяч рублей.
Статья 12.10. Свист
Свист на катке -
влечет предупреждение.
Статья 32.2. Уплата
1.3. Скидки нет по части 2 статьи 12.9 настоящего Кодекса.`,
  'texts/traffic-rules.txt': `1. Общие слова
1.2. Понятия:
"Твердый лед" - лед без луж.
1.10. У знаков 1.1 - 1.3 едут не быстрее 15 км/ч.`,
  'texts/road-signs.txt': '1. Зимние знаки\n1.1 "Сугроб".\n1.2 "Горка".\n1.3 "Прорубь".',
  'texts/plenum-20.txt': '1. Разгон измеряют секундомером.',

  'content/sources.yaml': Object.entries(SOURCE_LAYOUTS)
    .map(
      ([id, layout]) =>
        `- { id: ${id}, layout: ${layout}, isWhollyBundled: ${layout !== 'code'}, name: Акт, officialName: Акт, edition: null, sourceUrl: 'https://example.org/${id}' }`,
    )
    .join('\n'),
  'content/meta.yaml': readFileSync(path.join(PROJECT_ROOT, 'content/meta.yaml'), 'utf8')
    .replace(/discountPercent: \d+/, 'discountPercent: 25')
    .replace(/rulesetRefs:[^]*/, 'rulesetRefs: [admin:32.2:1.3]'),
  'content/chapters.yaml':
    '[{ code: admin, number: 12, title: Каток }, { code: admin, number: 32, title: Уплата }]',
  'content/calendar.yaml':
    '{ fixedHolidays: [01-01], years: [{ year: 2025, daysOff: [05-02], workingDays: [11-01] }] }',
  'content/search/synonyms.yaml': '[[лёд, наст]]',
  'content/articles/admin/12.9.yaml': `
code: admin
chapter: 12
number: '12.9'
title: Скорость
parts:
  - { label: '1', title: Быстро, summary: Быстро., ${PART_FACTS}, discountExcluded: false,
      enforces: [clause:1.10, sign:1.1], speedExcess: { overKmh: 20, upToKmh: 40 },
      sanctions: [
        { subject: citizen, alternatives: [{ penalties: [{ kind: fine, minRubles: 300, maxRubles: 900 }] }] },
        { subject: official, alternatives: [{ penalties: [{ kind: fine, minRubles: 7000, maxRubles: 7000 }] }] } ] }
  - { label: '2', title: Очень быстро, summary: Очень быстро., ${PART_FACTS}, discountExcluded: true,
      speedExcess: { overKmh: 40 },
      sanctions: [{ subject: unspecified, alternatives: [
        { penalties: [{ kind: warning }] }, { penalties: [{ kind: fine, minRubles: 4000, maxRubles: 4000 }] } ] }] }`,
  'content/articles/admin/12.10.yaml': `
{ code: admin, chapter: 12, number: '12.10', title: Свист, parts: [
  { label: '', title: Свист, summary: Свист., ${PART_FACTS}, discountExcluded: false,
    sanctions: [{ subject: unspecified, alternatives: [{ penalties: [{ kind: warning }] }] }] } ] }`,
  'content/articles/admin/32.2.yaml': `
{ code: admin, chapter: 32, number: '32.2', title: Уплата, parts: [{ label: '1.3', title: Скидка, summary: Скидка. }] }`,
  'content/rules/01-general.yaml': `
kind: clause
num: 1
title: Общее
clauses:
  - { number: '1.10', title: Скорость, summary: Знаки 1.1–1.3 означают предел 15 км/ч. }
  - { number: '1.2', title: Термины, summary: Термины., terms: [{ name: Твёрдый лёд, summary: Сухой. }] }`,
  'content/signs/1-warning.yaml': `
group: warning
signs:
  - { number: '1.1', name: Сугроб, meaning: Снег. }
  - { number: '1.2', name: Горка, meaning: Склон. }
  - { number: '1.3', name: Прорубь, meaning: Вода. }`,
  'content/acts/plenum-20.yaml': `
{ id: plenum-20, type: plenum, sourceId: plenum-20, title: Пленум, citationName: Пленум, officialName: Пленум,
  summary: О катке., sectionUnit: item,
  sections: [{ number: '1', title: Замер, summary: Нужен секундомер., interprets: [admin:12.9:1] }] }`,
  'content/topics/speed.yaml': `
{ id: speed, order: 1, title: Скорость, subtitle: Кратко, icon: speedometer, sourceId: traffic-rules,
  answer: { text: За свист отвечают по ст. 12.10 КоАП., refs: [clause:1.10] },
  blocks: [{ type: derivedPenalties, filter: discountExcluded, refs: [admin:32.2:1.3] }] }`,
  'content/guides/speeding.yaml': `
{ id: speeding, order: 1, title: Разгон, shortTitle: Разгон, icon: speedometer, topicId: topic:speed, start: speed, nodes: {
  speed: { type: speed, question: Скорость?, limitPresetsKmh: [15],
    bands: [{ upToKmh: 20, next: legal }, { upToKmh: 40, next: fast }, { next: faster }] },
  legal: { type: result, verdict: noOffence, title: Норма, text: Норма., refs: [clause:1.10] },
  fast: { type: result, verdict: offence, title: Быстро, text: Быстро., refs: [clause:1.10], partIds: [admin:12.9:1] },
  faster: { type: result, verdict: offence, title: Очень, text: Очень., refs: [clause:1.10], partIds: [admin:12.9:2] } } }`,
  'content/checklists/driver.yaml': `
{ id: driver, title: Водитель, subtitle: Кратко, sections: [{ title: Коньки, items: [
  { id: whistle, text: Не свистит, ref: admin:12.10:0 }, { id: pace, text: Не спешит, ref: admin:12.9 } ] }] }`,
  'content/questions/fines.yaml': `
category: fines
questions:
  - { id: fast, text: Какой штраф?, options: [1 ₽, От 300 до 900 ₽], correctIndex: 1, imageId: sign:1.1,
      explanation: 'Со скидкой 225 ₽, должностному лицу 7 000 ₽.', ref: admin:12.9:1 }`,
};

/** Replaces `from` with `to` in one file of the fixture. */
export type Edit = [file: string, from: string | RegExp, to: string];

export function loadFixture(edits: Edit[] = [], { hasOfficialTexts = true } = {}): Project {
  const files = { ...FILES };
  for (const [file, from, to] of edits) {
    const edited = files[file]?.replace(from, to);
    if (edited === undefined || edited === files[file])
      throw new Error(`file "${file}" does not contain "${from}"`);
    files[file] = edited;
  }
  const projectRoot = mkdtempSync(path.join(tmpdir(), 'content-fixture-'));
  try {
    for (const [file, data] of Object.entries(files)) writeFileIfChanged(path.join(projectRoot, file), data);
    return loadProject(projectRoot, path.join(projectRoot, hasOfficialTexts ? 'texts' : 'absent'));
  } finally {
    rmSync(projectRoot, { recursive: true });
  }
}
