import { useState } from 'react';

import { useCatalog } from '../contexts/CatalogContext';
import type { ActType } from '../types/provisions';
import { useContentLinks } from './useContentLinks';

/** In display order. */
const ACT_TYPES: { type: ActType; title: string; label: string }[] = [
  { type: 'order', title: 'Приказы МВД', label: 'Приказы' },
  { type: 'law', title: 'Федеральные законы', label: 'Законы' },
  { type: 'decree', title: 'Постановления Правительства', label: 'Постановления' },
  { type: 'plenum', title: 'Пленумы Верховного Суда', label: 'Пленумы' },
  { type: 'ruling', title: 'Практика Верховного Суда', label: 'Практика' },
  { type: 'convention', title: 'Международные договоры', label: 'Конвенция' },
  { type: 'standard', title: 'Стандарты', label: 'Стандарты' },
  { type: 'inspection', title: 'Технический осмотр', label: 'Техосмотр' },
  { type: 'roads', title: 'Содержание дорог', label: 'Дороги' },
];

export function useLibrary() {
  const { acts } = useCatalog().content;
  const [selectedType, setSelectedType] = useState<ActType | 'all'>('all');

  const groups = ACT_TYPES.filter(({ type }) => selectedType === 'all' || type === selectedType).map(
    ({ type, title }) => ({
      title,
      items: acts.filter((act) => act.type === type).map(({ id }) => ({ id })),
    }),
  );
  const chips = [
    { value: 'all' as const, label: 'Все' },
    ...ACT_TYPES.map(({ type, label }) => ({ value: type, label })),
  ];

  return { groups, chips, selectedType, setSelectedType, links: useContentLinks() };
}
