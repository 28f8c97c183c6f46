// What hooks hand to components.
import type { ContentLinks, TextRange } from './catalog';
import type { ChecklistItem } from './practice';
import type { ActSection, Part } from './provisions';
import type { SearchGroupKind, SearchHit, SearchResult } from './search';
import type { ChecklistAnswer, ChecklistFinding } from './userData';

export type TextBlock =
  { type: 'paragraph' | 'listItem' | 'footnote'; text: string } | { type: 'table'; rows: string[][] };

export interface EntryGroup {
  title?: string;
  items: SearchHit[];
}

export interface HomeTile {
  icon: string;
  title: string;
  subtitle: string;
  open: () => void;
}

export interface SearchModel {
  /** The query that `result` answers; it lags behind the field while the user types. */
  appliedQuery: string;
  /** Undefined while the query is too short. */
  result?: SearchResult;
  selectedKind: SearchGroupKind | 'all';
  recentIds: string[];
  links: ContentLinks;
  changeQuery: (query: string) => void;
  selectKind: (kind: SearchGroupKind | 'all') => void;
  findHighlights: (text: string) => TextRange[];
}

export interface TextFilter {
  query: string;
  /** The query that `ids` answers; it lags behind `query` while the user types. */
  appliedQuery: string;
  ids: string[];
  findHighlights?: (text: string) => TextRange[];
  setQuery: (query: string) => void;
  clearQuery: () => void;
}

export interface PenaltyCardModel {
  /** In a guide, narrowed to what the answers established. */
  part: Part;
  citation: string;
  /** True in chapter 12, where the absence of removal and detention is worth stating. */
  isTrafficOffence: boolean;
  discountPercent: number;
  copyPart: () => void;
  /** Absent when there is no fine to calculate. */
  openCalculator?: () => void;
}

export interface SpeedForm {
  limit: string;
  measured: string;
  limitError?: string;
  measuredError?: string;
  setLimit: (limit: string) => void;
  setMeasured: (measured: string) => void;
  submit: () => void;
}

/** A section's title when `block` is absent. */
export interface ReaderRow {
  key: string;
  section: ActSection;
  block?: TextBlock;
}

export interface ChecklistItemActions {
  maxNoteLength: number;
  toggleChecked: (item: ChecklistItem) => void;
  toggleFinding: (item: ChecklistItem, finding: ChecklistFinding) => void;
  selectPart: (item: ChecklistItem, partId: string) => void;
  changeNote: (item: ChecklistItem, note: string) => void;
}

export interface SummaryItem extends ChecklistAnswer {
  /** True when a content update removed the item from the template. */
  isRemoved: boolean;
  /** The item's wording, or that of its violation. */
  statement: string;
  /** A violation's chosen part or, while none is chosen, every part that it may fall under. */
  partIds: string[];
}

export interface RunSummary {
  violations: SummaryItem[];
  passed: SummaryItem[];
  notApplicable: SummaryItem[];
  unchecked: SummaryItem[];
}
