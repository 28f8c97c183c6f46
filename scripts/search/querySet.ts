import fs from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

export const TUNING_SET_FILE = path.join(__dirname, 'queries/tuning.json');

const querySetSchema = z
  .array(z.object({ query: z.string(), expected: z.array(z.string()).min(1), kind: z.string() }))
  .min(1);

export type LabelledQuery = z.infer<typeof querySetSchema>[number];

export function readQuerySet(file: string): LabelledQuery[] {
  return querySetSchema.parse(JSON.parse(fs.readFileSync(file, 'utf8')));
}
