import { z } from 'zod';

import { optionalIds, provisionNumber, searchTerms, shortTitle, slug, text } from './fields';

const actSectionSchema = z.strictObject({
  number: provisionNumber,
  heading: text.optional(),
  title: shortTitle,
  summary: text,
  notice: text.optional(),
  interprets: optionalIds,
  searchTerms,
});

export const actSchema = z.strictObject({
  id: slug,
  type: z.enum([
    'order',
    'plenum',
    'ruling',
    'convention',
    'standard',
    'inspection',
    'roads',
    'decree',
    'law',
  ]),
  sourceId: slug,
  title: shortTitle,
  citationName: text.max(32),
  officialName: text,
  summary: text,
  sectionUnit: z.enum(['item', 'article']),
  searchTerms,
  sections: z.array(actSectionSchema).min(1),
});
