import type { Jurisdiction, LimitationPeriod, Sanction } from './penalties';

/**
 * Our summary and the official wording of one provision. Both hold one paragraph a line: a line that starts
 * with "- " is a list item, "<*>" a footnote, and a line with " | " a table row.
 */
export interface Wording {
  summary: string;
  /** Null when the build ran without the official texts. */
  text: string | null;
}

export type WordingMode = 'official' | 'summary';

export type Code = 'admin' | 'criminal';

export interface SpeedExcess {
  overKmh: number;
  /** Inclusive. Absent in the highest band. */
  upToKmh?: number;
}

export interface Part extends Wording {
  id: string;
  /** "1", "3.1", or "" in an article of one unnumbered part. */
  label: string;
  title: string;
  searchTerms: string[];
  /** Empty in a procedural part. */
  sanctions: Sanction[];
  fineCitizenMin?: number;
  fineCitizenMax?: number;
  fineOfficialMin?: number;
  fineOfficialMax?: number;
  fineLegalMin?: number;
  fineLegalMax?: number;
  deprivationMonthsMin?: number;
  deprivationMonthsMax?: number;
  arrestDaysMax?: number;
  /** When a note of the article lifts the liability. */
  exemption?: string;
  jurisdiction?: Jurisdiction;
  jurisdictionNote?: string;
  limitation: LimitationPeriod[];
  discountExcluded: boolean;
  discountNote?: string;
  removal: boolean;
  detention: boolean;
  /** A condition on removal or detention. */
  measuresNote?: string;
  /** Ids of the clauses, signs and markings whose breach this part punishes. */
  enforces: string[];
  /** Ids of the parts that apply on repetition. */
  repeat: string[];
  /** What must be proved. Criminal parts only. */
  elements: { name: string; text: string }[];
  speedExcess?: SpeedExcess;
}

export interface ArticleNote extends Wording {
  /** `admin:12.8:note` for a single note, `admin:20.25:note-3` for a numbered one. */
  id: string;
  label: string;
}

export interface Article {
  id: string;
  code: Code;
  chapter: number;
  number: string;
  /** Our short title. */
  title: string;
  officialTitle: string | null;
  searchTerms: string[];
  /** True when the summaries cover only what bears on traffic cases. */
  isExtract: boolean;
  parts: Part[];
  notes: ArticleNote[];
  sourceId: string;
  sourceUrl: string;
  amendedAt: string | null;
  related: string[];
  /** Ids of the act sections that interpret this article. Derived from their `interprets`. */
  courtPositions: string[];
}

export interface CodeChapter {
  code: Code;
  number: number;
  title: string;
}

export interface RuleSection {
  /** `section:13`, `section:admission` or `section:faults`. */
  id: string;
  /** 1 to 26 for the Rules, 27 for the admission provisions, 28 for the list of faults. */
  num: number;
  title: string;
  sourceId: string;
}

export interface GlossaryTerm extends Wording {
  /** `clause:1.2:<lowercase name>`. */
  id: string;
  name: string;
  searchTerms: string[];
}

export interface RuleClause extends Wording {
  id: string;
  sectionNum: number;
  number: string;
  /** The subheading that the clause stands under. */
  heading?: string;
  title: string;
  searchTerms: string[];
  /** Ids that the summary cites, in order of first mention. */
  refs: string[];
  /** Ids of the parts that punish a breach. Derived from their `enforces`. */
  liability: string[];
  /** Non-empty only in clause 1.2. */
  terms: GlossaryTerm[];
  sourceId: string;
  amendedAt: string | null;
}

export type SignGroup =
  | 'warning'
  | 'priority'
  | 'prohibitory'
  | 'mandatory'
  | 'special'
  | 'information'
  | 'service'
  | 'plates'
  | 'markings';

export interface Sign {
  id: string;
  number: string;
  group: SignGroup;
  name: string;
  /** Path from the project root. */
  imageAsset: string;
  meaning: string;
  zone?: string;
  exceptions?: string;
  text: string | null;
  searchTerms: string[];
  clauseRefs: string[];
  liability: string[];
  sourceId: string;
}

export type ActType =
  'order' | 'plenum' | 'ruling' | 'convention' | 'standard' | 'inspection' | 'roads' | 'decree' | 'law';

export interface ActSection extends Wording {
  id: string;
  number: string;
  /** The chapter heading that starts at this section. */
  heading?: string;
  title: string;
  /** An amendment that the stored text does not include. */
  notice?: string;
  searchTerms: string[];
}

export interface LegalAct {
  id: string;
  type: ActType;
  title: string;
  /** The short name used in citations, for example «Приказ № 264». */
  citationName: string;
  officialName: string;
  summary: string;
  /** Whether a section is cited as «п.» or «ст.». */
  sectionUnit: 'item' | 'article';
  searchTerms: string[];
  sections: ActSection[];
  sourceId: string;
  sourceUrl: string;
}
