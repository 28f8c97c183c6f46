import type { Content } from '../src/types/content';

/** The baseline of the launch benchmark: the same app with nothing to show. */
export const emptyContent: Content = {
  meta: {
    version: '0',
    publishedAt: new Date().toISOString().slice(0, 10),
    hasOfficialTexts: false,
    rulesetParams: {
      discountPercent: 0,
      discountDays: 0,
      appealDays: 0,
      paymentDays: 0,
      enforcementYears: 0,
      nonPaymentMultiplier: 0,
      nonPaymentMinRubles: 0,
      nonPaymentArrestDays: 0,
      nonPaymentWorkHours: 0,
      cameraDefaultFineRubles: 0,
      calendar: null,
    },
    sources: [],
    home: { guides: [], ruleSectionCount: 0, topicCount: 0 },
  },
  chapters: [],
  articles: [],
  sections: [],
  clauses: [],
  signs: [],
  acts: [],
  topics: [],
  guides: [],
  checklists: [],
  questions: [],
  synonyms: [],
};
