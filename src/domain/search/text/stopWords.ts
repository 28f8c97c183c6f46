import { parseWordList } from './foldText';
import { stemWord } from './stemWord';

/** Neither indexed nor searched. */
export const STOP_WORDS: ReadonlySet<string> = new Set(
  parseWordList(`
    а б бы был была были было быть в вам вас ведь во вот все вы да для до его ее ей ему если есть же и из
    или им их к ко ли либо лишь меня мне мной мое моей моего мои мой мою моя мы на над нам нас него нее нем ним них но
    ну о об обо он она они оно от по при про с свое своего своей своем свои своих свой свою себе себя со та так
    также там те тем того тоже том тот ту тут ты у уже чем чтоб чтобы эта эти этим этих это этого этой этом этот
    эту я вообще просто очень пожалуйста подскажите скажите рф который которая которое которые которого которой
    котором которых которым которую`),
);

/** Words that frame a question or relate two others. They refine the order, and a hit need not contain them. */
const OPTIONAL_STEMS = new Set(
  parseWordList(`
    что как какой каков кто кого кому где куда когда сколько скольки почему зачем чего такое можно может могут могу
    нужно нужен надо должен должна будет грозит делать значит означает обозначает выглядит
    называется считается штраф наказание ответственность санкция статья пункт нарушение нарушил правило пдд коап
    за под через перед после около возле рядом между еще только раз сейчас то км ч
    поймали попался вчера сегодня вовремя хочу хочет просит пришел получается случае`).map(stemWord),
);

export const NEGATION_STEM = stemWord('не');

export type WordRole = 'required' | 'optional' | 'negation';

export function getStemRole(stem: string): WordRole {
  if (stem === NEGATION_STEM) return 'negation';
  return OPTIONAL_STEMS.has(stem) ? 'optional' : 'required';
}
