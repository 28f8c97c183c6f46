import { z } from 'zod';

import { optionalIds, provisionNumber, searchTerms, text } from './fields';

const signSchema = z.strictObject({
  number: provisionNumber,
  name: text,
  meaning: text,
  zone: text.optional(),
  exceptions: text.optional(),
  clauseRefs: optionalIds,
  searchTerms,
});

export const signGroupSchema = z.strictObject({
  group: z.enum([
    'warning',
    'priority',
    'prohibitory',
    'mandatory',
    'special',
    'information',
    'service',
    'plates',
    'markings',
  ]),
  signs: z.array(signSchema).min(1),
});
