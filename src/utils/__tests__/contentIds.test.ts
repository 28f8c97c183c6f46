import { getContentRoute } from '../contentIds';

it.each([
  ['admin:12.8', 'Article', { id: 'admin:12.8' }],
  ['criminal:264.1:2', 'Article', { id: 'criminal:264.1', anchorId: 'criminal:264.1:2' }],
  ['fault:4.3', 'Clause', { id: 'fault:4.3' }],
  ['clause:1.2:обгон', 'Glossary', { id: 'clause:1.2', anchorId: 'clause:1.2:обгон' }],
  ['marking:1.2', 'Sign', { id: 'marking:1.2' }],
  ['act:plenum-20:10', 'Act', { id: 'act:plenum-20', anchorId: 'act:plenum-20:10' }],
])('routes %s to %s', (id, name, params) => {
  expect(getContentRoute(id)).toEqual({ name, params });
});

it('rejects an id with an unknown prefix', () => {
  expect(() => getContentRoute('novel:1')).toThrow('unknown prefix "novel"');
});
