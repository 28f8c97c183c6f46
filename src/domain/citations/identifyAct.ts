// Decides which act a citation points into, from the words that follow its last number.

/** The id prefixes under which an act's articles, items and sections are bundled. */
export interface ActScope {
  articlePrefixes: string[];
  itemPrefix?: string;
  /** The id of the article that a bare «ч. 1» belongs to. */
  currentArticleId?: string;
}

const UNKNOWN_ACT: ActScope = { articlePrefixes: [] };
const ADMINISTRATIVE_CODE: ActScope = { articlePrefixes: ['admin'] };
const CRIMINAL_CODE: ActScope = { articlePrefixes: ['criminal'] };
// The bundled article numbers of the two codes do not overlap.
const CODE_PREFIXES = ['admin', 'criminal'];

const createArticleScope = (actId: string): ActScope => ({ articlePrefixes: [`act:${actId}`] });
const createItemScope = (itemPrefix: string): ActScope => ({ articlePrefixes: [], itemPrefix });
const TRAFFIC_RULES = createItemScope('clause');
const FAULT_LIST = createItemScope('fault');

const COUNTRY = '(?: РФ| России| Российской Федерации)?';
const LAW = '(?:Федерального закона|закона|ФЗ)';
const PLENUM = `(?:постановления )?Пленума(?: ВС| Верховного Суда)?${COUNTRY}`;
const DECREE = `(?:постановления(?: Правительства${COUNTRY})?|Правил)`;
// A genitive or a number after «Правил» or «Перечня» names some other document.
const NO_OTHER_NAME =
  '(?![а-яё]| (?:№|N|ООН|ЕЭК|ОСАГО)|,? утвержд| [а-яё]+(?:ого|его|ых|их|ия|ии|ки|ов|ы)(?![а-яё]))';

/** Numbers repeat from year to year, so a date, when the citation gives one, must have the act's year. */
function createDatePattern(year: number): string {
  return `(?: от (?:\\d{2}\\.\\d{2}\\.|\\d{1,2} [а-я]+ )${year}(?: г\\.| года)?)?`;
}

function createNumberPattern(year: number, number: string): string {
  return `${createDatePattern(year)} (?:№|N) ?${number}(?![\\d-])`;
}

function createLawEntry(number: number, year: number, name: string): [string, ActScope] {
  const pattern = `${LAW}(?:${createNumberPattern(year, `${number}-ФЗ`)}|${createDatePattern(year)} ["«]?(?:${name}))`;
  return [pattern, createArticleScope(`law-${number}`)];
}

function createItemActEntry(kind: string, number: number, year: number, issuer: string): [string, ActScope] {
  return [`${issuer}${createNumberPattern(year, String(number))}`, createItemScope(`act:${kind}-${number}`)];
}

const NAMED_ACT_ENTRIES: [string, ActScope][] = [
  ['(?:КоАП|УК|Уголовного кодекса) (?:РСФСР|Республики|Москвы|г\\.|города)', UNKNOWN_ACT],
  ['КоАП|Кодекса (?:РФ|Российской Федерации) об административных правонарушениях', ADMINISTRATIVE_CODE],
  ['УК(?![а-яё])|Уголовного кодекса', CRIMINAL_CODE],
  ['ПДД|Правил дорожного движения', TRAFFIC_RULES],
  ['(?:настоящих )?Основных положений', createItemScope('admission')],
  [`Перечня неисправностей|приложения к Основным положениям`, FAULT_LIST],
  createLawEntry(196, 1995, 'О безопасности дорожного движения'),
  createLawEntry(3, 2011, 'О полиции'),
  createLawEntry(
    40,
    2002,
    'Об ОСАГО|Об обязательном страховании гражданской ответственности владельцев транспортных',
  ),
  createLawEntry(170, 2011, 'О техническом осмотре|О техосмотре'),
  createLawEntry(257, 2007, 'Об автомобильных дорогах'),
  createItemActEntry('order', 264, 2023, `(?:приказа(?: МВД${COUNTRY})?|Порядка)`),
  createItemActEntry('plenum', 20, 2019, PLENUM),
  createItemActEntry('plenum', 25, 2008, PLENUM),
  createItemActEntry('plenum', 5, 2005, PLENUM),
  createItemActEntry('decree', 1882, 2022, DECREE),
  createItemActEntry('decree', 680, 2026, DECREE),
  createItemActEntry('decree', 1434, 2020, DECREE),
  ['["«]?ГОСТ(?: Р)? 52289(?!-(?!2019))', createItemScope('act:gost-52289')],
  ['["«]?ГОСТ(?: Р)? 50597(?!-(?!2017))', createItemScope('act:gost-50597')],
  [
    '(?:Венской )?конвенции о дорожном движении|Венской конвенции(?! о)',
    createArticleScope('vienna-convention'),
  ],
];
const NAMED_ACTS = NAMED_ACT_ENTRIES.map(([pattern, scope]) => ({
  pattern: new RegExp(`^ (?:${pattern})`, 'i'),
  scope,
}));

const SHORT_RULES_NAME = new RegExp(`^ (?:настоящих |этих )?Правил${NO_OTHER_NAME}|^ настоящих Правил`);
const SHORT_FAULT_LIST_NAME = new RegExp(`^ Перечня${NO_OTHER_NAME}`);
const CURRENT_ACT =
  /^ настоящ(?:его|ей) (?:кодекса|федерального закона|порядка|постановления|конвенции|стандарта|документа|перечня|раздела|статьи)/i;
const SHORT_ORDER_NAME = new RegExp(`^ Порядка${NO_OTHER_NAME}`);
const PREVIOUS_CODE = /^ (?:этого|данного|названного|указанного) кодекса/i;
const AMBIGUOUS_ARTICLE = /^ (?:этой|данной) статьи/;
const OTHER_ACT =
  /^ (?:[А-ЯЁA-Z]|["«]|(?:к |в )?(?:настоящ|указанн|названн|данн|упомянут|эт(?:ого|ой|их)|т(?:ого|ой|ех) же|е[её] |его |закон|кодекс|федеральн|постановлени|приказ|указа |приложени|прил\.|примечани|техническ|техрегламент|регламент|правил|перечн|положени|порядка|конвенци|соглашени|стандарт|инструкци|стать|ст\.|ч\.|части |устава|обзора|договора))/;

function getContextScope(contextId: string): ActScope {
  const [kind = '', name = ''] = contextId.split(':');
  if (kind === 'admin' || kind === 'criminal') {
    return { articlePrefixes: CODE_PREFIXES, currentArticleId: `${kind}:${name}` };
  }
  if (kind === 'act' && /^(law-|vienna-)/.test(name)) return createArticleScope(name);
  if (kind === 'act') return { articlePrefixes: CODE_PREFIXES, itemPrefix: `act:${name}` };
  if (kind === 'admission' || kind === 'fault') return { articlePrefixes: CODE_PREFIXES, itemPrefix: kind };
  const isInRules = kind === 'clause' || kind === 'sign' || kind === 'marking';
  return { articlePrefixes: CODE_PREFIXES, itemPrefix: isInRules ? 'clause' : undefined };
}

/**
 * Returns the scope of the act named at the start of `followingText`, or that of `contextId` when it names none.
 * `previousScope` is that of the last article cited in the paragraph, which «данного кодекса» refers to and which
 * makes «этой статьи» ambiguous.
 */
export function identifyAct(followingText: string, contextId: string, previousScope?: ActScope): ActScope {
  const namedAct = NAMED_ACTS.find(({ pattern }) => pattern.test(followingText));
  if (namedAct) return namedAct.scope;
  const contextScope = getContextScope(contextId);
  if (CURRENT_ACT.test(followingText)) return contextScope;
  if (SHORT_RULES_NAME.test(followingText)) {
    return contextId.startsWith('act:decree-') ? contextScope : TRAFFIC_RULES;
  }
  if (SHORT_FAULT_LIST_NAME.test(followingText)) return FAULT_LIST;
  if (SHORT_ORDER_NAME.test(followingText) && contextId.startsWith('act:order-')) return contextScope;
  if (PREVIOUS_CODE.test(followingText)) {
    return previousScope === ADMINISTRATIVE_CODE || previousScope === CRIMINAL_CODE
      ? previousScope
      : UNKNOWN_ACT;
  }
  if (AMBIGUOUS_ARTICLE.test(followingText)) return previousScope ? UNKNOWN_ACT : contextScope;
  return OTHER_ACT.test(followingText) ? UNKNOWN_ACT : contextScope;
}
