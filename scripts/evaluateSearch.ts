// Runs the app's search over a labelled query set, and prints the misses and the accuracy.
// Usage: npm run --silent search:eval -- [FILE]
import path from 'node:path';

import { buildSearchIndex } from '../src/domain/search/buildSearchIndex';
import { searchContent } from '../src/domain/search/searchContent';
import { findRank, formatAccuracy, listRowIds } from './search/gradeResult';
import { loadContent } from './search/loadContent';
import { readQuerySet, TUNING_SET_FILE } from './search/querySet';

// npm runs a script in the project root, and INIT_CWD is the directory of the caller.
const querySet = readQuerySet(path.resolve(process.env.INIT_CWD ?? '', process.argv[2] ?? TUNING_SET_FILE));
const index = buildSearchIndex(loadContent());

const outcomes = querySet.map((labelledQuery) => {
  const rowIds = listRowIds(searchContent(index, labelledQuery.query));
  return { ...labelledQuery, rowIds, rank: findRank(rowIds, labelledQuery.expected) };
});

for (const { kind, query, expected, rowIds, rank } of outcomes.filter((outcome) => outcome.rank > 1)) {
  const rankLabel = Number.isFinite(rank) ? `rank ${rank}` : 'not found';
  console.log(
    `${kind} "${query}": ${rankLabel}; expected ${expected.join(' ')}; got ${rowIds.slice(0, 3).join(' ')}`,
  );
}
for (const kind of new Set(outcomes.map((outcome) => outcome.kind))) {
  const ranks = outcomes.filter((outcome) => outcome.kind === kind).map((outcome) => outcome.rank);
  console.log(`${kind} (${ranks.length}): ${formatAccuracy(ranks)}`);
}
console.log(formatAccuracy(outcomes.map((outcome) => outcome.rank)));
