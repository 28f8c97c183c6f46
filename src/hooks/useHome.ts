import { useCatalog } from '../contexts/CatalogContext';
import { useFavorites } from '../contexts/FavoritesContext';
import { useStorage } from '../contexts/StorageContext';
import type { HomeTile } from '../types/views';
import { countDaysBetween } from '../utils/dates';
import { formatCount } from '../utils/formatNumbers';
import { useAppNavigation } from './useAppNavigation';
import { useBackButton } from './useBackButton';
import { useSearch } from './useSearch';
import { useToday } from './useToday';

const MAX_FRESH_DAYS = 180;

export function useHome() {
  const { meta } = useCatalog().content;
  const { navigate } = useAppNavigation();
  const { favorites } = useFavorites();
  const { unavailableMessage } = useStorage();
  const { query, search } = useSearch();
  const contentAgeDays = countDaysBetween(meta.publishedAt, useToday());

  const isSearching = query !== '';
  useBackButton(isSearching, () => search.changeQuery(''));

  const favoriteCount = favorites.status === 'ready' ? favorites.value.length : 0;
  const sectionCount = formatCount(meta.home.ruleSectionCount, ['раздел', 'раздела', 'разделов']);
  const topicCount = formatCount(meta.home.topicCount, ['памятка', 'памятки', 'памяток']);
  const createTile = (icon: string, title: string, subtitle: string, open: () => void): HomeTile => ({
    icon,
    title,
    subtitle,
    open,
  });

  return {
    query,
    search,
    isSearching,
    publishedAt: meta.publishedAt,
    staleAgeDays: contentAgeDays > MAX_FRESH_DAYS ? contentAgeDays : undefined,
    unavailableMessage,
    guides: meta.home.guides,
    openSources: () => navigate('Sources'),
    tiles: [
      createTile('scale-balance', 'Кодексы', 'КоАП и УК', () => navigate('Codes')),
      createTile('book-open-variant-outline', 'ПДД', sectionCount, () => navigate('Rules')),
      createTile('alert-outline', 'Знаки', 'и разметка', () => navigate('Signs')),
      createTile('text-box-outline', 'Темы', topicCount, () => navigate('Topics')),
      createTile('table', 'Штрафы', 'глава 12', () => navigate('Tabs', { screen: 'Fines' })),
      createTile('calculator-variant-outline', 'Калькулятор', 'скидка и сроки', () => navigate('Calculator')),
      createTile('bookshelf', 'Библиотека', 'акты и практика', () => navigate('Library')),
      createTile('clipboard-check-outline', 'Чек-листы', 'водитель, автобус', () => navigate('Checklists')),
      createTile('school-outline', 'Тесты', 'самопроверка', () => navigate('QuizSetup')),
      createTile(
        'star-outline',
        'Избранное',
        favoriteCount > 0 ? formatCount(favoriteCount, ['запись', 'записи', 'записей']) : 'всё под рукой',
        () => navigate('Tabs', { screen: 'Favorites' }),
      ),
    ],
  };
}
