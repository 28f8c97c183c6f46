import { subHours } from 'date-fns';

import {
  createRun,
  toggleChecked,
  toggleFinding,
  updateRunAnswer,
} from '../src/domain/checklists/checklistRun';
import type { Database } from '../src/services/database/database';
import { openUserData } from '../src/services/database/openUserData';
import type { Content } from '../src/types/content';
import type { ChecklistRun, QuizAttempt } from '../src/types/userData';
import { requireValue } from '../src/utils/requireValue';

/** The usual user data: a year with two checklist runs and two quizzes on each working day. */
const USUAL_FAVORITE_COUNT = 20;
const USUAL_HISTORY_LENGTH = 500;
const QUESTIONS_PER_ATTEMPT = 20;
const VIOLATION_NOTE = 'Со слов водителя, документы остались дома';

function createFinishedRun({ checklists }: Content, runIndex: number, timestamp: string): ChecklistRun {
  const template = requireValue(checklists[runIndex % checklists.length], 'content.checklists');
  let run = createRun(`seed-${runIndex}`, template.id, timestamp);
  for (const [itemIndex, item] of template.items.entries()) {
    const isViolation = item.partIds.length > 0 && (runIndex + itemIndex) % 17 === 0;
    run = updateRunAnswer(run, item, (answer) =>
      isViolation
        ? { ...toggleFinding(answer, item, 'violation'), note: VIOLATION_NOTE }
        : toggleChecked(answer),
    );
  }
  return { ...run, state: 'finished', finishedAt: timestamp };
}

function createFinishedAttempt({ questions }: Content, attemptIndex: number, timestamp: string): QuizAttempt {
  const answers = Array.from({ length: QUESTIONS_PER_ATTEMPT }, (_, answerIndex) => {
    const questionIndex = (attemptIndex * QUESTIONS_PER_ATTEMPT + answerIndex) % questions.length;
    const { id, correctIndex, options } = requireValue(questions[questionIndex], 'content.questions');
    const correct = (attemptIndex + answerIndex) % 7 > 1;
    return { questionId: id, chosen: (correctIndex + (correct ? 0 : 1)) % options.length, correct };
  });
  return {
    id: `seed-${attemptIndex}`,
    category: 'mixed',
    timed: attemptIndex % 3 === 0,
    total: answers.length,
    correct: answers.filter(({ correct }) => correct).length,
    durationSec: 240,
    startedAt: timestamp,
    finishedAt: timestamp,
    state: 'finished',
    answers,
    isDamaged: false,
  };
}

/** Writes `scaleFactor` times the usual user data through the app's own repositories. */
export async function seedUserData(database: Database, content: Content, scaleFactor: number): Promise<void> {
  const { favorites, checklistRuns, quizAttempts } = await openUserData(database);
  const historyLength = USUAL_HISTORY_LENGTH * scaleFactor;
  const now = new Date();

  await database.withTransactionAsync(async () => {
    for (const { id } of content.clauses.slice(0, USUAL_FAVORITE_COUNT * scaleFactor)) {
      await favorites.addFavorite({ id, targetKind: 'clause', targetId: id, createdAt: now.toISOString() });
    }
    for (let index = 0; index < historyLength; index++) {
      const timestamp = subHours(now, historyLength - index).toISOString();
      await checklistRuns.saveRun(createFinishedRun(content, index, timestamp));
      await quizAttempts.saveAttempt(createFinishedAttempt(content, index, timestamp));
    }
  });
}
