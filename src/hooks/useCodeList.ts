import { useState } from 'react';

import { useCatalog } from '../contexts/CatalogContext';
import { TRAFFIC_CHAPTER } from '../domain/fines/fineTable';
import type { Code } from '../types/provisions';
import { useContentLinks } from './useContentLinks';

export function useCodeList() {
  const { articles, chapters } = useCatalog().content;
  const [code, setCode] = useState<Code>('admin');

  const codeChapters = chapters.filter((chapter) => chapter.code === code);
  const trafficFirstChapters = [
    ...codeChapters.filter(({ number }) => number === TRAFFIC_CHAPTER),
    ...codeChapters.filter(({ number }) => number !== TRAFFIC_CHAPTER),
  ];
  const groups = trafficFirstChapters.map(({ number, title }) => ({
    title: `Глава ${number}. ${title}`,
    items: articles
      .filter((article) => article.code === code && article.chapter === number)
      .map(({ id }) => ({ id })),
  }));

  return { code, setCode, groups, links: useContentLinks() };
}
