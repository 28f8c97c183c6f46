import { createChecklistItem } from '../../../../test/factories/content';
import { createTimestamp } from '../../../../test/factories/userData';
import type { ChecklistRun } from '../../../types/userData';
import { TaskQueue } from '../../../utils/TaskQueue';
import { createRun, toggleChecked } from '../checklistRun';
import { RunEditor } from '../RunEditor';

const firstItem = createChecklistItem(1);
const secondItem = createChecklistItem(2);

function createEditor() {
  const saveRun = jest.fn(async (_run: ChecklistRun) => {});
  return {
    saveRun,
    editor: new RunEditor(createRun('run', 'driver', createTimestamp()), saveRun, new TaskQueue()),
  };
}

it('applies simultaneous changes on top of each other', async () => {
  const { editor } = createEditor();

  const [, run] = await Promise.all([
    editor.updateAnswer(firstItem, toggleChecked),
    editor.updateAnswer(secondItem, toggleChecked),
  ]);

  expect(run.checkedCount).toBe(2);
});

it('writes a burst of keystrokes once', async () => {
  const { editor, saveRun } = createEditor();

  await Promise.all(['а', 'аб', 'абв'].map((note) => editor.updateNote(firstItem, note)));

  expect(saveRun.mock.calls).toMatchObject([[{ answers: [{ note: 'абв' }] }]]);
});

it('saves a note that changed during its write', async () => {
  const { editor, saveRun } = createEditor();
  let secondWrite: Promise<ChecklistRun> | undefined;
  saveRun.mockImplementationOnce(async () => {
    secondWrite = editor.updateNote(firstItem, 'аб');
  });

  await editor.updateNote(firstItem, 'а');
  await secondWrite;

  expect(saveRun.mock.lastCall).toMatchObject([{ answers: [{ note: 'аб' }] }]);
});

it('drops a tick whose write failed', async () => {
  const { editor, saveRun } = createEditor();
  saveRun.mockRejectedValueOnce(new Error('disk full'));
  await expect(editor.updateAnswer(firstItem, toggleChecked)).rejects.toThrow('disk full');

  const run = await editor.updateAnswer(secondItem, toggleChecked);

  expect(run.answers).toMatchObject([{ itemId: secondItem.id }]);
});
