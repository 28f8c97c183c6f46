import { renderApp } from '../../../../test/renderApp';
import { goBack, openTab, pressButton, typeQuery } from '../../../../test/support/actions';
import { listRowTexts, openRow } from '../../../../test/support/lists';
import { listHeadings, normalizeSpaces } from '../../../../test/support/queries';
import { bundledContent } from '../../../data/bundledContent';

const { topics, guides, acts } = bundledContent;

it.each([
  { kind: 'topic', pages: topics, chip: /^Темы \d+$/ },
  { kind: 'guide', pages: guides, chip: /^Темы \d+$/ },
  { kind: 'act', pages: acts, chip: /^Акты \d+$/ },
])('finds every $kind by its title among the first three of its group', async ({ pages, chip }) => {
  await renderApp();
  await openTab('Поиск');

  const missedTitles = [];
  for (const { title } of pages) {
    await typeQuery(title);
    await pressButton(chip);
    const firstHits = listRowTexts().slice(1, 4);
    if (!firstHits.some((text) => text.includes(normalizeSpaces(title)))) missedTitles.push(title);
  }

  expect(missedTitles).toEqual([]);
});

it('opens every act from the library', async () => {
  await renderApp();
  await pressButton('Библиотека');
  const typeOrder = [
    'order',
    'law',
    'decree',
    'plenum',
    'ruling',
    'convention',
    'standard',
    'inspection',
    'roads',
  ];
  const listedActs = [...acts].sort(
    (left, right) => typeOrder.indexOf(left.type) - typeOrder.indexOf(right.type),
  );

  for (const { title, citationName } of listedActs) {
    await openRow(`${title} ${citationName}`);
    expect(listHeadings().slice(0, 2)).toEqual([citationName, title].map(normalizeSpaces));
    await goBack();
  }
});
