import { screen } from '@testing-library/react-native';

import { createContentWithMeta } from '../../../../test/factories/content';
import { renderApp } from '../../../../test/renderApp';
import { advanceTimers, pressButton, pressFirstButton, typeQuery } from '../../../../test/support/actions';
import { mockBackButton } from '../../../../test/support/mockBackButton';
import { getScreenTitle, getVisibleText, listHeadings } from '../../../../test/support/queries';
import { bundledContent } from '../../../data/bundledContent';

const STALE_NOTICE = /^База не обновлялась/;
const content = createContentWithMeta({ publishedAt: '2026-01-01' });

it('shows the content date', async () => {
  await renderApp({ content });

  expect(getVisibleText()).toContain('База от 1 января 2026');
});

it('renders without reading any content but the metadata', async () => {
  const readKeys = new Set<string | symbol>();
  const observedContent = new Proxy(bundledContent, {
    get(target, key) {
      readKeys.add(key);
      return Reflect.get(target, key);
    },
  });

  await renderApp({ content: observedContent });

  expect(listHeadings()).toContain('Ситуация на дороге');
  expect(Object.keys(bundledContent).filter((key) => readKeys.has(key))).toEqual(['meta']);
});

it.each(['Штрафы', 'Избранное'])('switches to the tab «%s» from its tile', async (name) => {
  await renderApp();

  await pressFirstButton(name);

  expect(screen.getByRole('tab', { name })).toBeSelected();
});

it('leaves the search on the Android back button', async () => {
  const pressBackButton = mockBackButton();
  await renderApp();
  await typeQuery('1');
  expect(listHeadings()).not.toContain('Разделы');

  await pressBackButton();

  expect(listHeadings()).toContain('Разделы');
});

describe('the notice of old content', () => {
  it('is absent on day 180', async () => {
    await renderApp({ content, now: '2026-06-30T23:59' });

    expect(screen.queryByText(STALE_NOTICE)).toBeNull();
  });

  it('appears on day 181 and points to the sources', async () => {
    await renderApp({ content, now: '2026-07-01T00:01' });
    expect(screen.getByText(STALE_NOTICE)).toHaveTextContent(/181 день/);

    await pressButton('Источники');

    expect(getScreenTitle()).toBe('Источники');
  });

  it('appears at midnight while Home stays open', async () => {
    const { clock } = await renderApp({ content, now: '2026-06-30T23:59' });

    clock.advanceSeconds(120);
    await advanceTimers(60_000);

    expect(screen.getByText(STALE_NOTICE)).toBeOnTheScreen();
  });
});
