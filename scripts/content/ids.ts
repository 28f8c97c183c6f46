import type { AuthoredArticle, AuthoredRuleSection, AuthoredSignGroup } from './loadAuthoredContent';

export const CODE_SOURCE_IDS = { admin: 'administrative-code', criminal: 'criminal-code' };
export const RULE_SOURCE_IDS = {
  clause: 'traffic-rules',
  admission: 'vehicle-admission',
  fault: 'vehicle-faults',
};
export const SIGN_SOURCE_IDS = { sign: 'road-signs', marking: 'road-markings' };
export const TRAFFIC_CHAPTER = 12;

export function getArticleId({ code, number }: AuthoredArticle): string {
  return `${code}:${number}`;
}

export function getPartId(article: AuthoredArticle, label: string): string {
  return `${getArticleId(article)}:${label || '0'}`;
}

export function getNoteId(article: AuthoredArticle, label: string): string {
  return `${getArticleId(article)}:${label ? `note-${label}` : 'note'}`;
}

export function getSectionId({ kind, num }: AuthoredRuleSection): string {
  return `section:${{ clause: num, admission: 'admission', fault: 'faults' }[kind]}`;
}

export function getTermId(clauseId: string, termName: string): string {
  return `${clauseId}:${termName.toLowerCase()}`;
}

export function getSignKind({ group }: AuthoredSignGroup): 'sign' | 'marking' {
  return group === 'markings' ? 'marking' : 'sign';
}

/** Returns the id of the article that `id` is or belongs to, if it is in a code. */
export function findArticleId(id: string): string | undefined {
  return /^(?:admin|criminal):[^:]+/.exec(id)?.[0];
}
