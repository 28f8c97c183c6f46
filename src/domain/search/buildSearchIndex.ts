import type { Content } from '../../types/content';
import { listDocumentBatches, type SearchDocument } from './indexing/listDocuments';
import { buildPostingsInSteps, type Postings } from './indexing/postings';
import { addSynonymGroup, type SynonymTable } from './indexing/synonyms';
import { TokenStream, type FieldKind } from './indexing/TokenStream';
import { Vocabulary } from './indexing/Vocabulary';

/** Work is counted in characters of text. A step takes about 10 ms on Hermes. */
const WORK_PER_STEP = 40_000;
const WORK_PER_FIELD = 30;
const WORK_PER_NEW_WORD = 40;
const SYNONYM_GROUPS_PER_STEP = 60;

export interface SearchIndex {
  documents: SearchDocument[];
  vocabulary: Vocabulary;
  /** Starts with the phrases (titles and search terms) of all documents; their bodies follow. */
  stream: TokenStream;
  postings: Postings;
  synonyms: SynonymTable;
  /** By document index. */
  titleFieldIndexes: number[];
  phraseFieldCount: number;
  phraseTokenCount: number;
  /** Terms with a lower id occur in a phrase or a synonym; the others occur only in bodies. */
  keywordCount: number;
}

type FieldSource = [kind: FieldKind, text: string | null];

function listPhraseFields(document: SearchDocument): FieldSource[] {
  return [
    ['title', document.title],
    ...document.searchTerms.map((phrase): FieldSource => ['searchTerm', phrase]),
    ...document.inheritedPhrases.map((phrase): FieldSource => [
      document.isFirstChild ? 'inheritedByFirst' : 'inherited',
      phrase,
    ]),
  ];
}

function listBodyFields({ context, summary, text }: SearchDocument): FieldSource[] {
  return [
    ['context', context],
    ['summary', summary],
    ['text', text],
  ];
}

function* appendFieldsInSteps(
  { documents, vocabulary, stream }: Pick<SearchIndex, 'documents' | 'vocabulary' | 'stream'>,
  listFields: (document: SearchDocument) => FieldSource[],
): Generator<void> {
  const knownWords = vocabulary.words.termIds;
  let work = 0;
  for (const [documentIndex, document] of documents.entries()) {
    for (const [kind, text] of listFields(document)) {
      if (text === null) continue;
      const wordCount = knownWords.size;
      stream.appendField(vocabulary, documentIndex, kind, text);
      work += WORK_PER_FIELD + text.length + (knownWords.size - wordCount) * WORK_PER_NEW_WORD;
      if (work >= WORK_PER_STEP) {
        work = 0;
        yield;
      }
    }
  }
  yield;
}

/** Builds the index, and yields between steps so that the caller can let the UI run. */
export function* buildSearchIndexInSteps(content: Content): Generator<void, SearchIndex> {
  let documents: SearchDocument[] = [];
  for (const batch of listDocumentBatches(content)) {
    documents = documents.concat(batch);
    yield;
  }

  const vocabulary = new Vocabulary();
  const synonyms: SynonymTable = new Map();
  for (const [groupIndex, phrases] of content.synonyms.entries()) {
    addSynonymGroup(synonyms, vocabulary, phrases);
    if ((groupIndex + 1) % SYNONYM_GROUPS_PER_STEP === 0) yield;
  }

  const stream = new TokenStream();
  const corpus = { documents, vocabulary, stream };
  yield* appendFieldsInSteps(corpus, listPhraseFields);
  const titleFieldIndexes = stream.fields.flatMap(({ kind }, fieldIndex) =>
    kind === 'title' ? fieldIndex : [],
  );
  const phraseCounts = {
    phraseFieldCount: stream.fields.length,
    phraseTokenCount: stream.length,
    keywordCount: vocabulary.stemsByTermId.length,
  };
  yield* appendFieldsInSteps(corpus, listBodyFields);

  const postings = yield* buildPostingsInSteps(stream, vocabulary.stemsByTermId.length);
  return { ...corpus, ...phraseCounts, titleFieldIndexes, postings, synonyms };
}

export function buildSearchIndex(content: Content): SearchIndex {
  const steps = buildSearchIndexInSteps(content);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
