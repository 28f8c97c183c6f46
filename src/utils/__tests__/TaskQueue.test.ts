import { TaskQueue } from '../TaskQueue';

it('starts a task only after the one before has ended', async () => {
  const queue = new TaskQueue();
  const events: string[] = [];

  void queue.addTask(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    events.push('slow');
  });
  await queue.addTask(async () => events.push('fast'));

  expect(events).toEqual(['slow', 'fast']);
});

it('passes a rejection to its own caller and runs the next task', async () => {
  const queue = new TaskQueue();

  const results = await Promise.allSettled([
    queue.addTask(() => Promise.reject(new Error('disk full'))),
    queue.addTask(async () => 1),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
