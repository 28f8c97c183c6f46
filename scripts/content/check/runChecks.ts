import type { ContentError } from '../contentError';
import type { Project } from '../loadProject';
import { checkCitations } from './checkCitations';
import { checkCompleteness } from './checkCompleteness';
import { checkFigures } from './checkFigures';
import { checkGuides } from './checkGuides';
import { checkIcons } from './checkIcons';
import { checkLock, type Lock } from './checkLock';
import { checkPartLists } from './checkPartLists';
import { checkQuestionAmounts } from './checkQuestionAmounts';
import type { CheckResult } from './checkResult';
import { checkSanctions } from './checkSanctions';

interface Check {
  name: string;
  needsOfficialTexts: boolean;
  run: (project: Project, lock: Lock) => CheckResult;
}

const CHECKS: Check[] = [
  { name: 'Sanctions', needsOfficialTexts: true, run: checkSanctions },
  { name: 'Listed parts', needsOfficialTexts: true, run: checkPartLists },
  { name: 'Figures', needsOfficialTexts: true, run: checkFigures },
  { name: 'Completeness', needsOfficialTexts: true, run: checkCompleteness },
  { name: 'Lock file', needsOfficialTexts: true, run: checkLock },
  { name: 'Question amounts', needsOfficialTexts: false, run: checkQuestionAmounts },
  { name: 'Guides', needsOfficialTexts: false, run: checkGuides },
  { name: 'Icons', needsOfficialTexts: false, run: checkIcons },
  { name: 'Citations', needsOfficialTexts: false, run: checkCitations },
];

/** Returns one report line for each check, and the errors of loading `project` followed by those of the checks. */
export function runChecks(project: Project, lock: Lock): { reportLines: string[]; errors: ContentError[] } {
  const errors = [...project.errors];
  const reportLines = CHECKS.map(({ name, needsOfficialTexts, run }) => {
    if (needsOfficialTexts && !project.officialTexts) return `${name}: skipped, no official texts`;
    const result = run(project, lock);
    errors.push(...result.errors);
    return `${name}: ${result.summary}: ${result.errors.length === 0 ? 'ok' : `${result.errors.length} failed`}`;
  });
  return { reportLines, errors };
}
