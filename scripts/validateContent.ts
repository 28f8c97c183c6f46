// Validates the given YAML files against their schemas, without building anything.
import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { z } from 'zod';

import { actSchema } from './content/schema/actSchema';
import { articleSchema } from './content/schema/articleSchema';
import { guideSchema, topicSchema } from './content/schema/guidanceSchema';
import { checklistSchema, questionSetSchema } from './content/schema/practiceSchema';
import { ruleSectionSchema } from './content/schema/ruleSchema';
import { signGroupSchema } from './content/schema/signSchema';

const SCHEMAS_BY_DIRECTORY: Record<string, z.ZodType> = {
  articles: articleSchema,
  rules: ruleSectionSchema,
  signs: signGroupSchema,
  acts: actSchema,
  topics: topicSchema,
  guides: guideSchema,
  checklists: checklistSchema,
  questions: questionSetSchema,
};

for (const filePath of process.argv.slice(2)) {
  const schema = SCHEMAS_BY_DIRECTORY[filePath.split('/')[1] ?? ''];
  if (!schema) throw new Error(`filePath "${filePath}" is not under a content/ directory with a schema`);
  const result = schema.safeParse(parse(readFileSync(filePath, 'utf8')));
  if (!result.success) {
    console.error(`${filePath}\n${z.prettifyError(result.error)}`);
    process.exitCode = 1;
  }
}
