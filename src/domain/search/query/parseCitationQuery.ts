export type CitationScope =
  'article' | 'admin' | 'criminal' | 'item' | 'clause' | 'admission' | 'fault' | 'sign' | 'marking';

export interface CitationQuery {
  /** Segments joined with dots. It may be an article and its part run together: "12.15.4". */
  number: string;
  /** False while the last segment may still be incomplete. */
  isComplete: boolean;
  partLabel?: string;
  isNote: boolean;
  scope?: CitationScope;
  /** The words of the query that are not part of the citation. */
  remainder: string;
}

type KeywordRole = CitationScope | 'part' | 'note' | 'filler';

/** The name of an act comes before a unit, so that it decides the scope of «п. 12.8 КоАП». */
const KEYWORD_PATTERNS: [KeywordRole, RegExp][] = [
  ['criminal', /^(ук|укрф|уголовн[а-я]+)$/],
  ['admin', /^(коап[а-я]{0,2}|кап|кпап|административн[а-я]+)$/],
  ['fault', /^(перечень|перечн[а-я]+|неисправност[а-я]+)$/],
  ['admission', /^(оп|основн[а-я]+|положени[а-я]+|допуск[ау]?)$/],
  ['clause', /^(пдд|правил[а-я]{0,3}|раздел[а-я]?)$/],
  ['marking', /^(разметк[а-я]+|лини[яию])$/],
  ['sign', /^(зн|знак[а-я]{0,2}|табличк[а-я]+)$/],
  ['article', /^(ст|стат|стать[а-я]{0,2}|гл|глав[аеуы])$/],
  ['item', /^(п|пп|пункт[а-я]{0,2})$/],
  ['part', /^(ч|част[ьи]?|частью)$/],
  ['note', /^(прим|примечани[а-я]+)$/],
  ['filler', /^(рф|кодекс[а-я]?|дорожн[а-я]+|номер)$/],
];

const TOKEN_PATTERN = /\d+(?:[.,/-]\d+|\(\d+\))*\.?|[а-яa-z]+|%/g;
/** A number before one of these is a quantity or the number of a law. */
const UNIT_PATTERN =
  /^(%|(процент|промил|тонн|метр|час[ао]|минут|месяц|год|рубл|литр|куб)[а-я]*|час|лет|дн[яе]й?|суток|т|м|мм|см|км|кг|мг|руб|фз)$/;
const ORDINAL_STEMS = ['перв', 'втор', 'трет', 'четверт', 'пят', 'шест', 'седьм'];
const MAX_PART_NUMBER = 13;

interface Token {
  text: string;
  role?: KeywordRole;
  /** Set when the token can be the number of a provision. */
  number?: string;
}

function getKeywordRole(word: string): KeywordRole | undefined {
  return KEYWORD_PATTERNS.find(([, pattern]) => pattern.test(word))?.[0];
}

function getScope(role?: KeywordRole): CitationScope | undefined {
  return role === 'part' || role === 'note' || role === 'filler' ? undefined : role;
}

export function isCitationKeyword(word: string): boolean {
  return getKeywordRole(word) !== undefined;
}

/** Writes any separators as dots: "13.11(1)" and "13,11,1" both give "13.11.1". */
export function normalizeNumber(number: string): string {
  return (number.match(/\d+/g) ?? []).join('.');
}

function scanTokens(text: string): Token[] {
  // In the Russian layout the "." and "," keys type «ю» and «б».
  const words = text.replace(/(\d)[юб](?=\d)/g, '$1.').match(TOKEN_PATTERN) ?? [];
  return words.map((word, index) => {
    if (/^\d/.test(word)) {
      return {
        text: word,
        number: UNIT_PATTERN.test(words[index + 1] ?? '') ? undefined : normalizeNumber(word),
      };
    }
    const ordinal = ORDINAL_STEMS.findIndex((stem) => word.startsWith(stem)) + 1;
    const isPartOrdinal =
      ordinal > 0 &&
      [words[index - 1], words[index + 1]].some((other) => getKeywordRole(other ?? '') === 'part');
    return isPartOrdinal
      ? { text: word, number: String(ordinal) }
      : { text: word, role: getKeywordRole(word) };
  });
}

/** Finds the number of the part or note: after its keyword («ч. 4»), or else before it («4 часть ст. 12.15»). */
function findPartToken(tokens: Token[]): Token | undefined {
  const numberCount = tokens.filter((token) => token.number).length;
  if (numberCount < 2) return undefined;

  let keywordIndex = tokens.findIndex((token) => token.role === 'part' || token.role === 'note');
  if (keywordIndex < 0 && tokens.some(({ role }) => role === 'article' || role === 'admin')) {
    keywordIndex = tokens.findIndex((token) => token.role === 'item');
  }
  if (keywordIndex < 0) return undefined;

  const [previous, next] = [tokens[keywordIndex - 1], tokens[keywordIndex + 1]];
  const isLeadingPart = keywordIndex === 1 && /^\d+$/.test(previous?.number ?? '');
  if (isLeadingPart && Number(previous?.number) <= MAX_PART_NUMBER) return previous;
  if (next?.number) return next;
  return previous?.number && !tokens[keywordIndex - 2]?.role ? previous : undefined;
}

/** Finds the tokens of the main number. Its segments may be separated by spaces: «статья 20 25». */
function findNumberTokens(tokens: Token[]): Token[] {
  const isScopeKeyword = (token?: Token) => getScope(token?.role) !== undefined;
  const hasOtherWords = tokens.some((token) => !token.role && !token.number);
  const criteria = [
    (index: number) => tokens[index - 1]?.role === 'article' || tokens[index - 1]?.role === 'item',
    (index: number) => tokens[index]!.number!.includes('.'),
    (index: number) => isScopeKeyword(tokens[index - 1]) || isScopeKeyword(tokens[index + 1]),
    () => !hasOtherWords,
  ];
  const starts = tokens.flatMap((token, index) =>
    token.number && !tokens[index - 1]?.number ? [index] : [],
  );
  const start = criteria.map((isCitation) => starts.find(isCitation)).find((index) => index !== undefined);
  if (start === undefined) return [];

  let end = start + 1;
  while (/^\d\d?(\.|$)/.test(tokens[end]?.number ?? '')) end += 1;
  return tokens.slice(start, end);
}

/** Reads a citation in any usual form from the normalized `text`. */
export function parseCitationQuery(text: string): CitationQuery | undefined {
  if (!/\d/.test(text)) return undefined;

  const allTokens = scanTokens(text);
  const partToken = findPartToken(allTokens);
  const tokens = allTokens.filter((token) => token !== partToken);
  const numberTokens = findNumberTokens(tokens);
  const lastToken = numberTokens[numberTokens.length - 1];
  if (!lastToken) return undefined;

  const roles = new Set(tokens.map((token) => token.role));
  const scope = getScope(KEYWORD_PATTERNS.find(([role]) => roles.has(role))?.[0]);
  const otherTokens = tokens.filter((token) => !token.role && !numberTokens.includes(token));
  return {
    number: numberTokens.map((token) => token.number).join('.'),
    isComplete: lastToken.text.endsWith('.') || lastToken !== allTokens[allTokens.length - 1],
    partLabel: partToken?.number,
    isNote: roles.has('note'),
    scope,
    remainder: otherTokens.map((token) => token.text).join(' '),
  };
}
