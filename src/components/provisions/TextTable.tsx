import { View } from 'react-native';

import { useTextWidth } from '../../styles/useTextWidth';
import type { TextRange } from '../../types/catalog';
import { LinkedText, type LinkContext } from './LinkedText';

const CHARACTER_WIDTH = 8.6;
const CELL_PADDING_WIDTH = 16;
const PAGE_PADDING_WIDTH = 34;
const MAX_SIZED_TEXT_LENGTH = 60;

interface TextTableProps extends LinkContext {
  /** The first row is the header. */
  rows: string[][];
  findHighlights?: (text: string) => TextRange[];
}

function measureColumn(cells: string[]) {
  const longestWordLength = Math.max(...cells.flatMap((cell) => cell.split(' ')).map((word) => word.length));
  const longestCellLength = Math.max(...cells.map((cell) => cell.length));
  return {
    flexBasis: longestWordLength * CHARACTER_WIDTH + CELL_PADDING_WIDTH,
    flexGrow: Math.min(longestCellLength, MAX_SIZED_TEXT_LENGTH) - longestWordLength + 1,
  };
}

/**
 * A grid when every word fits its column. Otherwise each row becomes a group of labelled values under its first
 * cell, which is not repeated while it stays the same.
 */
export function TextTable({ rows, findHighlights, ...linkContext }: TextTableProps) {
  const availableWidth = useTextWidth() - PAGE_PADDING_WIDTH;
  const [header = [], ...bodyRows] = rows;
  const columnStyles = header.map((_, columnIndex) =>
    measureColumn(rows.map((row) => row[columnIndex] ?? '')),
  );
  const isGrid =
    bodyRows.length === 0 ||
    (bodyRows.every((row) => row.length === header.length) &&
      columnStyles.reduce((sum, { flexBasis }) => sum + flexBasis, 0) <= availableWidth);

  const getCellProps = (text: string) => ({ text, highlights: findHighlights?.(text), ...linkContext });

  if (isGrid) {
    return (
      <View className="overflow-hidden rounded-card border border-border">
        {rows.map((row, rowIndex) => (
          <View
            key={rowIndex}
            className={`flex-row ${rowIndex === 0 ? 'bg-surface' : 'border-t border-border'}`}
          >
            {row.map((cell, columnIndex) => (
              <View key={columnIndex} className="shrink px-2 py-2.5" style={columnStyles[columnIndex]}>
                <LinkedText
                  {...getCellProps(cell)}
                  size={rowIndex === 0 ? 'caption' : 'label'}
                  weight={rowIndex === 0 ? 'strong' : 'regular'}
                />
              </View>
            ))}
          </View>
        ))}
      </View>
    );
  }

  return (
    <View className="rounded-card border border-border">
      {bodyRows.map(([rowTitle = '', ...cells], rowIndex) => (
        <View key={rowIndex} className={`gap-1 p-3 ${rowIndex === 0 ? '' : 'border-t border-border'}`}>
          {rowTitle !== bodyRows[rowIndex - 1]?.[0] && (
            <View className="pb-1">
              <LinkedText {...getCellProps(header[0] ?? '')} size="caption" tone="secondary" />
              <LinkedText {...getCellProps(rowTitle)} size="label" weight="strong" />
            </View>
          )}
          {cells.map((cell, cellIndex) => (
            <View key={cellIndex} className="flex-row flex-wrap justify-between gap-x-3">
              <LinkedText
                {...getCellProps(header[cellIndex + 1] ?? '')}
                size="label"
                tone="secondary"
                className="shrink"
              />
              <LinkedText {...getCellProps(cell)} size="label" className="shrink" />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
