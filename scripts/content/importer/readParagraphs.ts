/** One line of an official text without its editorial matter. `text` is empty when the line held nothing else. */
export interface Paragraph {
  text: string;
  /** The ISO date of the latest amending act that the dropped matter names. */
  amendedAt: string | null;
}

// «(в ред. …)», «(часть 2 введена …)», «(Пункт утратил силу - …)»: an editorial verb, then the amending act.
const REMARK_VERB =
  '(?:в ред\\.|в редакции|введен[аоы]?|дополнение|утрати(?:л[аио]?|т) силу|исключен[аоы]?|особенности применения)';
// An amending act may carry its own edition: «№ 250-ФЗ (ред. 05.10.2015)».
const REMARK_TEXT = '(?:[^()]|\\(ред\\. [^()]*\\))*';
const TRAILING_REMARK = new RegExp(
  ` ?\\( ?(?:(?:часть|части|пп?\\.|пункт|подпункт|абзац|статья|наименование|примечани|сноска)(?:[^()]|\\(\\d+\\)){0,40} )?` +
    `${REMARK_VERB} (?=[^()]*от \\d{2}\\.\\d{2}\\.\\d{4} № )${REMARK_TEXT}\\)$`,
  'i',
);
const REPEAL_STUB =
  /^(?:.{0,50}? )?(?:утратил[аио]? силу|исключен[аоы]?)(?: с \d+ [а-я]+ \d{4} года)?\. - (?:федеральн|постановлени|приказ)|^Статья [\d.-]+ Утратила силу/i;
// What is left of a repealed paragraph of a federal law after its remark is dropped.
const EMPTY_PARAGRAPH = /^(?:[\d.]+\)|[а-я](?: \d)?\)|абзац[.;:]?)$/i;
// A stub keeps its number, because it ends the previous provision and may be followed by paragraphs in force.
const STUB_NUMBER = /^(?:Статья |Примечани[ея][.:] )?\d[\d.()-]*\.(?= |$)/;
const AMENDMENT_DATE = /от (\d{2})\.(\d{2})\.(\d{4})/g;

function normalizeLine(line: string): string {
  return line
    .replace(/[\u00ad\u200b\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[«»„“”]/g, '"')
    .replace(/(^|[ (])(?:N |№ ?)(?=\d)/g, '$1№ ')
    .replace(/^\[Сноска\]/, '<*>')
    .replace(/^\| /, ' | ');
}

/** Rejoins what the publisher broke over two lines: a bracket, a citation, a lone list marker, lone punctuation. */
function joinBrokenLines(lines: string[]): string[] {
  const joinedLines: string[] = [];
  for (const line of lines) {
    const previous = joinedLines.at(-1);
    if (previous !== undefined && /^[;:.]$/.test(line)) {
      joinedLines[joinedLines.length - 1] = previous + line;
    } else if (previous !== undefined && isIncomplete(previous)) {
      joinedLines[joinedLines.length - 1] = `${previous} ${line}`;
    } else {
      joinedLines.push(line);
    }
  }
  return joinedLines;
}

function isIncomplete(line: string): boolean {
  const hasOpenBracket = line.lastIndexOf('(') > line.lastIndexOf(')') && /(?:\d|-ФЗ;)$/.test(line);
  const endsInsideCitation = / (?:пункт|част|стать)[а-я]+ [\d.]*\d$/.test(line);
  return hasOpenBracket || endsInsideCitation || EMPTY_PARAGRAPH.test(line) || /^\d[\d.]*\.$/.test(line);
}

export function findLatestDate(dates: (string | null)[]): string | null {
  return dates.reduce((latest, date) => (date !== null && date > (latest ?? '') ? date : latest), null);
}

function findAmendmentDate(editorialText: string): string | null {
  return findLatestDate(
    [...editorialText.matchAll(AMENDMENT_DATE)].map(([, day, month, year]) => `${year}-${month}-${day}`),
  );
}

function dropEditorialMatter(line: string): Paragraph {
  if (REPEAL_STUB.test(line))
    return { text: STUB_NUMBER.exec(line)?.[0] ?? '', amendedAt: findAmendmentDate(line) };
  let text = line;
  while (text.endsWith(')') && TRAILING_REMARK.test(text)) text = text.replace(TRAILING_REMARK, '');
  return {
    text: EMPTY_PARAGRAPH.test(text) ? '' : text,
    amendedAt: findAmendmentDate(line.slice(text.length)),
  };
}

/** Splits `source` into paragraphs with plain spaces, hyphens, straight quotes and «№», whatever the file had. */
export function readParagraphs(source: string): Paragraph[] {
  const lines = source.split(/\r\n?|\n/).map(normalizeLine);
  return joinBrokenLines(lines.filter((line) => line !== '')).map(dropEditorialMatter);
}
