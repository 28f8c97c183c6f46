import { screen } from '@testing-library/react-native';

import { catalog } from '../../../../test/factories/content';
import { renderApp } from '../../../../test/renderApp';
import { pressButton, pressElement } from '../../../../test/support/actions';
import { listRows, scrollToRow } from '../../../../test/support/lists';
import { getFirstParagraph, getScreenTitle, getVisibleText } from '../../../../test/support/queries';
import { bundledContent } from '../../../data/bundledContent';

const { topics } = bundledContent;

async function openTopic(title: string) {
  const services = await renderApp();
  await pressButton('Темы');
  await pressButton(title);
  return services;
}

it('has the 14 topics', () => {
  expect(topics).toHaveLength(14);
});

it.each(topics)('opens $id from Home with its short answer and renders every block', async (topic) => {
  await openTopic(topic.title);
  expect(getVisibleText()).toContain(`Коротко ${getFirstParagraph(topic.answer.text)}`);

  const renderedIndexes = new Set<number>();
  for (let index = 0; index < topic.blocks.length; index += 8) {
    await scrollToRow(index);
    for (const row of listRows()) if (getVisibleText(row) !== '') renderedIndexes.add(row.props.index);
  }

  expect(renderedIndexes.size).toBe(topic.blocks.length);
});

it('opens a provision that the short answer rests on', async () => {
  const topic = catalog.getTopic('topic:controller-gestures')!;
  await openTopic(topic.title);

  await pressElement(screen.getAllByRole('link', { name: 'п. 6.10 ПДД РФ' })[0]!);

  expect(getScreenTitle()).toBe('ПДД 6.10');
});

it('never calls a topic official text in the source toast', async () => {
  const { linkOpener } = await openTopic(topics[0]!.title);

  await pressButton('Официальный источник');

  expect(linkOpener.requestedUrls).toEqual([topics[0]!.sourceUrl]);
  expect(screen.getByText('Нет соединения. Выше — сохранённое изложение')).toBeOnTheScreen();
});
