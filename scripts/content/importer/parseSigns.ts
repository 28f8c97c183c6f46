import type { Paragraph } from './readParagraphs';
import { enumerateNumbers, NUMBER_LIST, selectNumbers } from './signNumbers';
import { collectProvisions, looksLikeTitle, type OfficialProvisions } from './splitBlocks';

interface AppendixLayout {
  /** Matches the head of a paragraph that introduces signs, up to the last of their numbers. */
  definition: RegExp;
  /** Matches a word after which numbers belong to another document or appendix. */
  foreignUnit: RegExp;
}

const SIGNS_LAYOUT: AppendixLayout = {
  definition: new RegExp(`^(?:${NUMBER_LIST}(?: <\\*>|\\.| -)? "[^"]+"(?:, )?)+`),
  foreignUnit: /^(?:разметк|пункт)/i,
};
const MARKINGS_LAYOUT: AppendixLayout = {
  definition: new RegExp(`^${NUMBER_LIST}(?=(?: <\\*>| \\([^()]*\\))? - [а-я])`),
  foreignUnit: /^(?:знак|табличк|пункт)/i,
};
const GROUP_HEADING = /^\d+\. /;
const NAMED_NUMBERS = new RegExp(`([а-яё]+ )?(${NUMBER_LIST})`, 'gi');

/** A paragraph with the numbers of the signs that it introduces, if any. */
type Entry = Paragraph & { definedNumbers: string[] };

function splitGroups(paragraphs: Paragraph[], layout: AppendixLayout): Entry[][] {
  const appendixText = paragraphs.map(({ text }) => text).join('\n');
  const groups: Entry[][] = [];
  for (const paragraph of paragraphs.filter(({ text }) => text !== '')) {
    const head = layout.definition.exec(paragraph.text)?.[0] ?? '';
    if (GROUP_HEADING.test(paragraph.text) && looksLikeTitle(paragraph.text)) groups.push([]);
    else groups.at(-1)?.push({ ...paragraph, definedNumbers: enumerateNumbers(head, appendixText) });
  }
  return groups;
}

/** Returns, for each entry of `group`, the numbers of the signs that it applies to. */
function assignEntries(group: Entry[], listNamedNumbers: (text: string) => string[]): string[][] {
  const groupNumbers = group.flatMap(({ definedNumbers }) => definedNumbers);
  const lastDefinitionIndex = group.findLastIndex(({ definedNumbers }) => definedNumbers.length > 0);
  const assignments: string[][] = [];
  let currentNumbers: string[] = [];
  let leadInNumbers: string[] = [];

  group.forEach(({ text, definedNumbers }, index) => {
    const previousNumbers = assignments.at(-1) ?? [];
    const namedNumbers = listNamedNumbers(text);
    const isListItem = /^[а-яё\d]/.test(text);
    if (definedNumbers.length > 0) {
      currentNumbers = definedNumbers;
      assignments.push(definedNumbers);
    } else if (text.startsWith('<*>') || (isListItem && namedNumbers.length === 0)) {
      assignments.push(previousNumbers);
    } else if (isListItem) {
      leadInNumbers.push(...namedNumbers);
      assignments.push(namedNumbers);
    } else if (text.endsWith(':') && namedNumbers.length === 0) {
      // «Действие знаков не распространяется:» goes to the signs that the items below it name.
      leadInNumbers = [];
      assignments.push(leadInNumbers);
    } else if (currentNumbers.length === 0) {
      assignments.push(groupNumbers);
    } else if (index < lastDefinitionIndex) {
      const namesCurrentSign = namedNumbers.some((number) => currentNumbers.includes(number));
      assignments.push(namesCurrentSign ? namedNumbers : currentNumbers);
    } else if (listNamedNumbers(text.split(/\. (?=[А-ЯЁ])/)[0] ?? '').length > 0) {
      assignments.push(namedNumbers);
    } else {
      // The appendix closes with paragraphs on temporary signs, which are not about its last group.
      const followsOtherGroups = !previousNumbers.some((number) => groupNumbers.includes(number));
      assignments.push(followsOtherGroups ? previousNumbers : groupNumbers);
    }
  });
  return assignments;
}

function parseAppendix(paragraphs: Paragraph[], layout: AppendixLayout): OfficialProvisions {
  const groups = splitGroups(paragraphs, layout);
  const catalog = groups.flat().flatMap(({ definedNumbers }) => definedNumbers);
  const listNamedNumbers = (text: string) =>
    [...text.matchAll(NAMED_NUMBERS)].flatMap(([, word = '', numberList = '']) =>
      layout.foreignUnit.test(word) ? [] : selectNumbers(numberList, catalog),
    );

  const entries = groups.flatMap((group) => {
    const assignments = assignEntries(group, listNamedNumbers);
    return group.map((entry, index) => ({ ...entry, numbers: assignments[index] ?? [] }));
  });
  return collectProvisions(
    catalog.map((number) => {
      // A sign's text opens with its definition; the paragraphs printed before that follow at the end.
      const ownEntries = entries.filter(({ numbers }) => numbers.includes(number));
      const definitionIndex = ownEntries.findIndex(({ definedNumbers }) => definedNumbers.includes(number));
      return {
        number,
        paragraphs: [...ownEntries.slice(definitionIndex), ...ownEntries.slice(0, definitionIndex)],
      };
    }),
  );
}

/** Gives each sign its definition, every paragraph that names it, and its group's general paragraphs. */
export function parseSigns(paragraphs: Paragraph[]): OfficialProvisions {
  return parseAppendix(paragraphs, SIGNS_LAYOUT);
}

export function parseMarkings(paragraphs: Paragraph[]): OfficialProvisions {
  return parseAppendix(paragraphs, MARKINGS_LAYOUT);
}
