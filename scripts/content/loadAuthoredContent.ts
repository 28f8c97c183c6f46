import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import type { z } from 'zod';

import { formatContentError, type ContentError } from './contentError';
import { actSchema } from './schema/actSchema';
import { articleSchema } from './schema/articleSchema';
import { guideSchema, topicSchema } from './schema/guidanceSchema';
import {
  calendarSchema,
  chaptersSchema,
  metaSchema,
  sourcesSchema,
  synonymsSchema,
} from './schema/metaSchema';
import { checklistSchema, questionSetSchema } from './schema/practiceSchema';
import { ruleSectionSchema } from './schema/ruleSchema';
import { signGroupSchema } from './schema/signSchema';

type AuthoredFile<Schema extends z.ZodType> = z.output<Schema> & { file: string };

export type AuthoredArticle = AuthoredFile<typeof articleSchema>;
export type AuthoredRuleSection = AuthoredFile<typeof ruleSectionSchema>;
export type AuthoredSignGroup = AuthoredFile<typeof signGroupSchema>;
export type AuthoredAct = AuthoredFile<typeof actSchema>;
export type AuthoredTopic = AuthoredFile<typeof topicSchema>;
export type AuthoredGuide = AuthoredFile<typeof guideSchema>;
export type AuthoredSource = z.output<typeof sourcesSchema>[number];

/** The YAML under `content/`, validated. */
export interface AuthoredContent {
  sources: AuthoredSource[];
  meta: z.output<typeof metaSchema>;
  chapters: z.output<typeof chaptersSchema>;
  calendar: z.output<typeof calendarSchema>;
  synonyms: string[][];
  articles: AuthoredArticle[];
  ruleSections: AuthoredRuleSection[];
  signGroups: AuthoredSignGroup[];
  acts: AuthoredAct[];
  topics: AuthoredTopic[];
  guides: AuthoredGuide[];
  checklists: AuthoredFile<typeof checklistSchema>[];
  questionSets: AuthoredFile<typeof questionSetSchema>[];
}

/** Joins the `id`, `number`, `label` or `name` of every record on the way to the invalid field. */
function describeRecord(document: unknown, fieldPath: PropertyKey[]): string {
  const names: unknown[] = [];
  let value = document;
  for (const key of fieldPath) {
    if (typeof value !== 'object' || value === null) break;
    const record = value as Record<PropertyKey, unknown>;
    names.push(record.id ?? record.number ?? record.label ?? record.name);
    value = record[key];
  }
  return names.filter(Boolean).join(':');
}

/** Reads `content/` under `projectRoot`. An invalid file is skipped and reported, unless everything depends on it. */
export function loadAuthoredContent(projectRoot: string): {
  authored: AuthoredContent;
  errors: ContentError[];
} {
  const errors: ContentError[] = [];

  function loadFile<Data>(file: string, schema: z.ZodType<Data>): Data | undefined {
    let document: unknown;
    try {
      document = parse(readFileSync(path.join(projectRoot, file), 'utf8'));
    } catch (error) {
      errors.push({ file, id: '', field: '', message: String(error).split('\n')[0] ?? '' });
      return undefined;
    }
    const result = schema.safeParse(document);
    for (const { path: fieldPath, message } of result.error?.issues ?? []) {
      errors.push({ file, id: describeRecord(document, fieldPath), field: fieldPath.join('.'), message });
    }
    return result.data;
  }

  function loadRequiredFile<Data>(file: string, schema: z.ZodType<Data>): Data {
    const data = loadFile(file, schema);
    if (data === undefined) throw new Error(errors.map(formatContentError).join('\n'));
    return data;
  }

  function loadDirectory<Data extends object>(
    name: string,
    schema: z.ZodType<Data>,
  ): (Data & { file: string })[] {
    const directory = path.join(projectRoot, 'content', name);
    if (!existsSync(directory)) return [];
    return readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((fileName) => fileName.endsWith('.yaml'))
      .sort()
      .flatMap((fileName) => {
        const file = `content/${name}/${fileName.replaceAll(path.sep, '/')}`;
        const data = loadFile(file, schema);
        return data ? [{ ...data, file }] : [];
      });
  }

  const authored: AuthoredContent = {
    sources: loadRequiredFile('content/sources.yaml', sourcesSchema),
    meta: loadRequiredFile('content/meta.yaml', metaSchema),
    chapters: loadRequiredFile('content/chapters.yaml', chaptersSchema),
    calendar: loadRequiredFile('content/calendar.yaml', calendarSchema),
    synonyms: loadFile('content/search/synonyms.yaml', synonymsSchema) ?? [],
    articles: loadDirectory('articles', articleSchema),
    ruleSections: loadDirectory('rules', ruleSectionSchema),
    signGroups: loadDirectory('signs', signGroupSchema),
    acts: loadDirectory('acts', actSchema),
    topics: loadDirectory('topics', topicSchema),
    guides: loadDirectory('guides', guideSchema),
    checklists: loadDirectory('checklists', checklistSchema),
    questionSets: loadDirectory('questions', questionSetSchema),
  };
  return { authored, errors };
}
