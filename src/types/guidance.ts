import type { SanctionCondition } from './penalties';

/** A statement with the ids of the provisions that it rests on. */
export interface CitedText {
  text: string;
  refs: string[];
}

export interface Step extends CitedText {
  title: string;
}

export interface Figure extends Step {
  /** Ids of illustrations, signs or markings. */
  images: string[];
}

export type TopicBlock =
  | { type: 'heading'; text: string }
  | ({ type: 'paragraph' } & CitedText)
  | ({ type: 'notice' } & CitedText)
  | { type: 'list'; items: CitedText[] }
  | { type: 'steps'; items: Step[] }
  | { type: 'table'; columns: string[]; rows: string[][]; refs: string[] }
  | { type: 'figures'; size: 'small' | 'large'; items: Figure[] }
  | { type: 'penalties'; partIds: string[]; refs: string[] };

export interface Topic {
  id: string;
  title: string;
  subtitle: string;
  /** A Material Community icon name. */
  icon: string;
  searchTerms: string[];
  answer: CitedText;
  blocks: TopicBlock[];
  /** Ids of related guides and topics. */
  related: string[];
  /** Ids of every article that the topic cites. Derived. */
  articleRefs: string[];
  sourceId: string;
  sourceUrl: string;
}

export interface GuideChoiceNode {
  type: 'choice';
  question: string;
  hint?: string;
  options: { label: string; next: string }[];
}

/** Asks for the speed limit and the measured speed, and branches on their difference. */
export interface GuideSpeedNode {
  type: 'speed';
  question: string;
  hint?: string;
  limitPresetsKmh: number[];
  /** Ascending. `upToKmh` is inclusive and absent in the last band. */
  bands: { upToKmh?: number; next: string }[];
}

export interface GuideResultNode extends CitedText {
  type: 'result';
  verdict: 'offence' | 'crime' | 'noOffence' | 'procedure';
  title: string;
  partIds: string[];
  /** The circumstance that the answers established, which narrows the penalty. */
  condition?: SanctionCondition | 'notCamera';
  steps: Step[];
}

export type GuideNode = GuideChoiceNode | GuideSpeedNode | GuideResultNode;

export interface Guide {
  id: string;
  title: string;
  /** The label of the Home tile. */
  shortTitle: string;
  icon: string;
  searchTerms: string[];
  start: string;
  nodes: Record<string, GuideNode>;
  topicId: string;
}
