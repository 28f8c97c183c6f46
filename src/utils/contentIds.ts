import type { ContentRouteName, ContentRouteParams } from '../types/navigation';
import type { FavoriteKind } from '../types/userData';

const GLOSSARY_ID = 'clause:1.2';

interface IdKind {
  routeName: ContentRouteName;
  favoriteKind?: FavoriteKind;
  /** The word that precedes the number in a short citation. */
  name: string;
}

const ID_KINDS: Record<string, IdKind> = {
  admin: { routeName: 'Article', favoriteKind: 'article', name: 'КоАП' },
  criminal: { routeName: 'Article', favoriteKind: 'article', name: 'УК' },
  section: { routeName: 'RuleSection', name: 'Раздел' },
  clause: { routeName: 'Clause', favoriteKind: 'clause', name: 'ПДД' },
  admission: { routeName: 'Clause', favoriteKind: 'clause', name: 'Допуск' },
  fault: { routeName: 'Clause', favoriteKind: 'clause', name: 'Перечень' },
  sign: { routeName: 'Sign', favoriteKind: 'sign', name: 'Знак' },
  marking: { routeName: 'Sign', favoriteKind: 'sign', name: 'Разметка' },
  act: { routeName: 'Act', favoriteKind: 'act', name: 'Документ' },
  topic: { routeName: 'Topic', name: 'Тема' },
  guide: { routeName: 'Guide', name: 'Ситуация' },
};

/** Splits `admin:12.8:1` into its prefix, the id of its page (`admin:12.8`) and its key within that page. */
export function parseContentId(id: string) {
  const [prefix = '', number = '', childKey] = id.split(':');
  return { prefix, number, pageId: `${prefix}:${number}`, childKey, kind: ID_KINDS[prefix] };
}

/** Maps any content id to its screen, so that links, search hits and favorites all open the same way. */
export function getContentRoute(id: string): { name: ContentRouteName; params: ContentRouteParams } {
  const { prefix, pageId, childKey, kind } = parseContentId(id);
  if (!kind) throw new Error(`id "${id}" has the unknown prefix "${prefix}"`);
  return {
    name: pageId === GLOSSARY_ID ? 'Glossary' : kind.routeName,
    params: { id: pageId, anchorId: childKey === undefined ? undefined : id },
  };
}

/** «ПДД 2.7». Needs only the id, so it also names content that an update removed. */
export function formatShortCitation(id: string): string {
  const { prefix, number, kind } = parseContentId(id);
  return prefix === 'act' ? 'Документ' : `${kind?.name ?? ''} ${number}`;
}
