import { z } from 'zod';

import {
  contentId,
  optionalIds,
  positiveInteger,
  requiredIds,
  searchTerms,
  shortTitle,
  slug,
  text,
} from './fields';

const citedText = z.strictObject({ text, refs: requiredIds });
const step = citedText.extend({ title: shortTitle });

const blockSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('heading'), text }),
  citedText.extend({ type: z.literal('paragraph') }),
  citedText.extend({ type: z.literal('notice') }),
  z.strictObject({ type: z.literal('list'), items: z.array(citedText).min(1) }),
  z.strictObject({ type: z.literal('steps'), items: z.array(step).min(1) }),
  z.strictObject({
    type: z.literal('table'),
    columns: z.array(text).min(2).max(3),
    rows: z.array(z.array(text)).min(1),
    refs: requiredIds,
  }),
  z.strictObject({
    type: z.literal('figures'),
    size: z.enum(['small', 'large']),
    items: z.array(step.extend({ images: requiredIds })).min(1),
  }),
  z.strictObject({ type: z.literal('penalties'), partIds: requiredIds, refs: optionalIds }),
  // The build turns this block into `penalties`, with every chapter 12 part that matches the filter.
  z.strictObject({
    type: z.literal('derivedPenalties'),
    filter: z.enum(['discountExcluded', 'detention', 'removal', 'arrest', 'yearLimitation', 'courtOnly']),
    refs: requiredIds,
  }),
]);

export const topicSchema = z.strictObject({
  id: slug,
  order: positiveInteger,
  title: shortTitle,
  subtitle: shortTitle,
  icon: slug,
  sourceId: slug,
  searchTerms,
  answer: citedText,
  blocks: z.array(blockSchema).min(1),
  related: optionalIds,
});

const guideNodeSchema = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('choice'),
    question: text,
    hint: text.optional(),
    options: z.array(z.strictObject({ label: text, next: slug })).min(2),
  }),
  z.strictObject({
    type: z.literal('speed'),
    question: text,
    hint: text.optional(),
    limitPresetsKmh: z.array(positiveInteger),
    bands: z.array(z.strictObject({ upToKmh: z.int().optional(), next: slug })).min(2),
  }),
  citedText.extend({
    type: z.literal('result'),
    verdict: z.enum(['offence', 'crime', 'noOffence', 'procedure']),
    title: shortTitle,
    partIds: optionalIds,
    condition: z.enum(['camera', 'notCamera', 'cannotBeArrested']).optional(),
    steps: z.array(step).default([]),
  }),
]);

export const guideSchema = z.strictObject({
  id: slug,
  order: positiveInteger,
  title: shortTitle,
  shortTitle: text.max(10),
  icon: slug,
  topicId: contentId,
  searchTerms,
  start: slug,
  nodes: z.record(slug, guideNodeSchema),
});
