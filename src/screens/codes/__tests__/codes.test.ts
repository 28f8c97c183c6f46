import { screen, within } from '@testing-library/react-native';

import { catalog, createContent, getArticle, getPart } from '../../../../test/factories/content';
import { renderApp } from '../../../../test/renderApp';
import {
  advanceTimers,
  goBack,
  pressButton,
  pressControl,
  pressElement,
  pressFirstButton,
  pressTwice,
  typeQuery,
} from '../../../../test/support/actions';
import { openFirstHit } from '../../../../test/support/flows';
import { listRowTexts, openRow, scrollToText } from '../../../../test/support/lists';
import {
  getScreenTitle,
  getVisibleText,
  listHeadings,
  normalizeSpaces,
} from '../../../../test/support/queries';
import { bundledContent } from '../../../data/bundledContent';

/** Article 12.8 with a made-up official wording, or with none, whichever texts this build has. */
function createContentWithWording(officialText: string | null) {
  const article = getArticle('admin:12.8');
  const parts = article.parts.map((part) => ({ ...part, text: officialText }));
  const changedArticle = { ...article, parts, officialTitle: officialText };
  return createContent({
    articles: bundledContent.articles.map((other) => (other === article ? changedArticle : other)),
  });
}

describe('the code list', () => {
  it('starts with the articles of chapter 12', async () => {
    await renderApp();

    await pressButton('Кодексы');

    expect(listRowTexts().slice(0, 3)).toEqual([
      expect.stringMatching(/^Глава 12\. /),
      expect.stringContaining(`12.1 ${getArticle('admin:12.1').title}`),
      expect.stringContaining(`12.2 ${getArticle('admin:12.2').title}`),
    ]);
  });

  it('leads to a criminal article with what must be proved', async () => {
    await renderApp();
    await pressButton('Кодексы');

    await pressControl('radio', 'УК РФ');
    await openRow(getArticle('criminal:264.1').title);

    expect(getScreenTitle()).toBe('Статья 264.1');
    expect(listHeadings()).toContain('Что нужно доказать');
    expect(screen.queryByRole('button', { name: 'Рассчитать штраф' })).toBeNull();
  });
});

describe('a penalty card', () => {
  it('names the body, the limitation period, the discount and the measures', async () => {
    await renderApp();

    await openFirstHit('ст. 12.8');

    const [card] = listRowTexts();
    expect(card).toContain('Рассматривает Суд');
    expect(card).toContain('Давность 1 год');
    expect(card).toContain('Скидка 25 % Не применяется');
    expect(card).toContain('Отстранение, задержание ТС');
  });

  it('joins alternative penalties with «или» and gives both limitation periods', async () => {
    await renderApp();

    await openFirstHit('ч. 4 ст. 12.9');

    const card = getVisibleText(await scrollToText('Часть 4'));
    expect(card).toContain('Штраф 3 000–3 750 ₽ или Лишение прав 4–6 мес.');
    expect(card).toContain('60 дней, в суде 90 дней');
  });

  it('links to what applies on repetition', async () => {
    await renderApp();
    await openFirstHit('ст. 12.8');

    await pressFirstButton('Повторно: УК 264.1 ч. 1');

    expect(getScreenTitle()).toBe('Статья 264.1');
  });

  it('copies the citation, the offence and the penalty', async () => {
    const { clipboard } = await renderApp();
    await openFirstHit('ст. 12.8');

    await pressButton('Копировать: Часть 1');

    expect(clipboard.text.split('\n').map(normalizeSpaces)).toEqual([
      'ч. 1 ст. 12.8 КоАП РФ',
      normalizeSpaces(getPart('admin:12.8:1').summary),
      'Наказание: штраф 45 000 ₽ и лишение прав 18–24 мес.',
    ]);
    expect(screen.getByText('Скопировано')).toBeOnTheScreen();
  });

  it('says when the copy failed', async () => {
    const { clipboard } = await renderApp();
    clipboard.isFailing = true;
    await openFirstHit('ст. 12.6');

    await pressButton(/^Копировать/);

    expect(screen.getByText('Не удалось скопировать')).toBeOnTheScreen();
  });
});

it('jumps to a distant part by its chip', async () => {
  const { label } = getArticle('admin:4.5').parts.at(-1)!;
  const hasPart = () => listHeadings().some((heading) => heading.startsWith(`Часть ${label}. `));
  await renderApp();
  await openFirstHit('коап 4.5');
  expect(hasPart()).toBe(false);

  await pressButton(`ч. ${label}`);
  await advanceTimers(500);

  expect(hasPart()).toBe(true);
});

it('opens another article from a reference in the text', async () => {
  await renderApp({ content: createContentWithWording('Смотрите статью 12.26 настоящего Кодекса.') });
  await openFirstHit('ст. 12.8');

  await pressElement(screen.getAllByRole('link', { name: /12\.26/ })[0]!);

  expect(getScreenTitle()).toBe('Статья 12.26');
});

it('opens an item of the Supreme Court position on the article', async () => {
  const { act, section } = catalog.getActSection(getArticle('admin:12.8').courtPositions[0]!)!;
  await renderApp();
  await openFirstHit('ст. 12.8');
  expect(listHeadings()).toContain('Позиция Верховного Суда');

  await pressButton(section.title);

  expect(getScreenTitle()).toBe(normalizeSpaces(act.citationName));
  expect(listHeadings()).toContain(normalizeSpaces(section.title));
});

it('opens one screen for a double tap on a row', async () => {
  await renderApp();
  await typeQuery('ст. 12.6');

  await pressTwice('button', getPart('admin:12.6:0').title);
  await goBack();

  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
});

describe.each([
  {
    wording: 'the official text',
    officialText: 'Учебный текст.',
    label: 'Официальный текст',
    toast: 'Нет соединения. Выше — сохранённый официальный текст',
  },
  {
    wording: 'a summary',
    officialText: null,
    label: 'Изложение',
    toast: 'Нет соединения. Выше — сохранённое изложение',
  },
])('an article that shows $wording', ({ officialText, label, toast }) => {
  const content = createContentWithWording(officialText);

  it('labels the wording', async () => {
    await renderApp({ content });

    await openFirstHit('ст. 12.8');

    const card = within(await scrollToText('Часть 1'));
    expect(card.getByText(label)).toBeOnTheScreen();
    expect(card.getByText(officialText ?? getPart('admin:12.8:1').summary)).toBeOnTheScreen();
  });

  it.each(['offline', 'refused', 'failed'] as const)(
    'names it in the toast when the link is %s',
    async (result) => {
      const { linkOpener } = await renderApp({ content });
      linkOpener.result = result;
      await openFirstHit('ст. 12.8');

      await pressButton('Официальный источник');

      expect(screen.getByText(toast)).toBeOnTheScreen();
    },
  );
});

it('opens the official source without a toast when online', async () => {
  const { linkOpener } = await renderApp();
  linkOpener.result = 'opened';
  await openFirstHit('ст. 12.6');

  await pressButton('Официальный источник');

  expect(linkOpener.requestedUrls).toEqual([getArticle('admin:12.6').sourceUrl]);
  expect(screen.queryByText(/Нет соединения/)).toBeNull();
});

it('hides the toast after a few seconds', async () => {
  await renderApp();
  await openFirstHit('ст. 12.6');
  await pressButton('Официальный источник');
  expect(screen.getByText(/Нет соединения/)).toBeOnTheScreen();

  await advanceTimers(6000);

  expect(screen.queryByText(/Нет соединения/)).toBeNull();
});
