import { parseWordList } from './foldText';

const MIN_STEM_LENGTH = 3;
const MAX_ENDING_LENGTH = 4;

const ENDINGS = new Set(
  parseWordList(`
    а е и й о у ы ь ю я ам ах ев ее ей ем ие ии ий им их ию ия ов ое ой ом ою ую ые ый ым ых ье ьи ью ья юю ям ях
    ая яя ами его ему еми ией ием ими иям иях ого ому ыми ьев ьей ьем ьми ьям ьях ями ешь ишь иями ьями`),
);

/** Removed after the ending, from nouns too, so that «сигнал» and «сигналом» get the same stem. */
const VERB_SUFFIXES = new Set(
  parseWordList(`
    ал ат ел ем ет ил им ит ом ул ут ыл ыт ют ял ят ящ ущ ющ ает аем ают ающ авш еет ивш увш ует уем уют ующ
    яет яем яют яющ явш овал оват`),
);

/** Stems that look like a shorter stem with an ending or a verb suffix. */
const PROTECTED_STEMS = new Set(
  parseWordList(`
    правил кузов остров прогрев вызов реклам автомобил водител предел отдел перелом подъем прием объем
    самокат автомат минут жилет судим сигнал газел мотел тоннел туннел учител начинающ лишенн знаком полосат стрел
    отдых виноват кроват делат летел`),
);

/** Each line is a stem and its forms, which suffix removal would split or merge with another word. */
const IRREGULAR_FORMS = `
  не без безо нет нету
  ремн ремень
  огн огонь
  дн день дня дню днем дни дней дням днях днями
  год лет
  стекл стекол
  окн окон
  сутк суток
  угл угол
  ос ось оси осью осей осям осях
  ям яма ямы яме яму ямой ямам ямах ямами
  ребенк дети детей детям детьми детях
  человек люди людей людям людьми людях
  врем время времени временем
  правый правая правое правые правого правому правой правом правую правых правым правее
  ехат ехать ехал ехала ехали еду едет едут едем едешь
  вест вести вел вела вели ведет веду
  судь судья судьи судье судью судьей судей судьям
  стоят стоять стоял стояла стояли стоит стоят стою стоя
  передат передать передал передала передали передает
  подат подать подал подала подали
  работат работать работал работала работали работает работают
  пустит пустить пустил пустила пустили
  вода воды воде воду водой
  гора горы горе гору горой
  понятие понятия понятий понятию понятием понятиях понятиями
  направо
  справа
  задом
  рядом`;

const IRREGULAR_STEMS = new Map(
  IRREGULAR_FORMS.trim()
    .split('\n')
    .flatMap((line) => {
      const [stem = '', ...forms] = parseWordList(line);
      return [stem, ...forms].map((form) => [form, stem] as const);
    }),
);

function removeSuffix(word: string, suffixes: Set<string>): string {
  for (let length = Math.min(MAX_ENDING_LENGTH, word.length - MIN_STEM_LENGTH); length > 0; length -= 1) {
    if (suffixes.has(word.slice(-length))) return word.slice(0, -length);
  }
  return word;
}

/** Removes a fleeting vowel («маячок», «маячка») and a doubled «н» («лишён», «лишённый»). */
function normalizeStemEnd(stem: string): string {
  if (stem.length < 5) return stem;
  const end = stem.slice(-2);
  return end === 'ок' || end === 'ек' || end === 'ец' || end === 'нн' ? stem.slice(0, -2) + end[1] : stem;
}

/** Reduces a folded Russian word to the stem that its forms share. Numbers and Latin words do not change. */
export function stemWord(word: string): string {
  const irregularStem = IRREGULAR_STEMS.get(word);
  if (irregularStem !== undefined) return irregularStem;
  if (PROTECTED_STEMS.has(word)) return word;

  const end = word.slice(-2);
  const isReflexive = word.length > 5 && (end === 'ся' || end === 'сь');
  const base = removeSuffix(isReflexive ? word.slice(0, -2) : word, ENDINGS);
  if (PROTECTED_STEMS.has(base)) return base;
  return normalizeStemEnd(removeSuffix(base, VERB_SUFFIXES));
}
