import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { findAncestor } from '../../../../test/support/queries';
import { VirtualList } from '../VirtualList';

const createList = (rows: string[]) => (
  <VirtualList data={rows} renderItem={({ item }) => <Text>{item}</Text>} />
);

it('ignores a late layout event of a row that is past the end of the shrunken list', () => {
  jest.useFakeTimers();
  render(createList(['first', 'second', 'third']));
  const { onLayout } = findAncestor(screen.getByText('third'), ({ props }) => props.index === 2)!.props;

  screen.rerender(createList(['first']));

  expect(() =>
    onLayout({ nativeEvent: { layout: { x: 0, y: 200, width: 400, height: 120 } } }),
  ).not.toThrow();
});
