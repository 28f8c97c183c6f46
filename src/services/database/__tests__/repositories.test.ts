import { createQuestion } from '../../../../test/factories/content';
import {
  createFavorite,
  createQuizAnswer,
  createStoredAttempt,
  createStoredRun,
} from '../../../../test/factories/userData';
import { FakeDatabase } from '../../../../test/fakes/FakeDatabase';
import { openUserData } from '../openUserData';

const openEmptyUserData = async () => openUserData(await FakeDatabase.create());

describe('favorites', () => {
  it('keep the first of two with the same kind and target', async () => {
    const { favorites } = await openEmptyUserData();
    const favorite = createFavorite('sign:3.27');

    await favorites.addFavorite(favorite);
    await favorites.addFavorite({ ...favorite, id: 'duplicate' });

    expect(await favorites.listFavorites()).toEqual([favorite]);
  });

  it('put one that is added again last', async () => {
    const { favorites } = await openEmptyUserData();
    for (const targetId of ['sign:3.27', 'sign:2.4']) await favorites.addFavorite(createFavorite(targetId));

    await favorites.removeFavorite('sign', 'sign:3.27');
    await favorites.addFavorite(createFavorite('sign:3.27'));

    expect((await favorites.listFavorites()).map(({ targetId }) => targetId)).toEqual([
      'sign:2.4',
      'sign:3.27',
    ]);
  });
});

it('keeps a checklist run in its position when it is saved again', async () => {
  const { checklistRuns } = await openEmptyUserData();
  await checklistRuns.saveRun(createStoredRun({ id: 'older', state: 'inProgress' }));
  await checklistRuns.saveRun(createStoredRun({ id: 'newer' }));

  await checklistRuns.saveRun(createStoredRun({ id: 'older' }));

  expect(await checklistRuns.listRuns()).toMatchObject([{ id: 'newer' }, { id: 'older', state: 'finished' }]);
});

it('counts the answers to a question over all attempts and takes the last one from the newest', async () => {
  const { quizAttempts } = await openEmptyUserData();
  for (const [index, isCorrect] of [true, true, false].entries()) {
    const answers = [
      createQuizAnswer(createQuestion(1), isCorrect),
      createQuizAnswer(createQuestion(2), !isCorrect),
    ];
    await quizAttempts.saveAttempt(createStoredAttempt({ id: `attempt-${9 - index}`, answers }));
  }

  expect(await quizAttempts.listQuestionStatistics()).toEqual([
    { questionId: 'question-1', answerCount: 3, correctCount: 2, isLastCorrect: false },
    { questionId: 'question-2', answerCount: 3, correctCount: 1, isLastCorrect: true },
  ]);
});

it('recounts the question statistics after a save, a deletion and clearing all rows', async () => {
  const { quizAttempts, deleteAllRows } = await openEmptyUserData();
  const answers = [createQuizAnswer(createQuestion(1), true)];
  const listAnswerCounts = async () =>
    (await quizAttempts.listQuestionStatistics()).map(({ answerCount }) => answerCount);
  expect(await listAnswerCounts()).toEqual([]);

  for (const id of ['first', 'second']) await quizAttempts.saveAttempt(createStoredAttempt({ id, answers }));
  expect(await listAnswerCounts()).toEqual([2]);
  await quizAttempts.deleteAttempt('first');
  expect(await listAnswerCounts()).toEqual([1]);
  await deleteAllRows();
  expect(await listAnswerCounts()).toEqual([]);
});
