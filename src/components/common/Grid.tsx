import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTextWidth } from '../../styles/useTextWidth';
import { GUTTER } from '../../styles/tokens';

interface GridProps {
  maxColumnCount: number;
  /** At normal text size. Large system text leaves fewer columns. */
  minColumnWidth: number;
  children: ReactNode;
}

export function useColumnCount(maxColumnCount: number, minColumnWidth: number): number {
  const fittingCount = Math.floor((useTextWidth() - 2 * GUTTER) / minColumnWidth);
  return Math.max(1, Math.min(maxColumnCount, fittingCount));
}

export function Grid({ maxColumnCount, minColumnWidth, children }: GridProps) {
  const columnCount = useColumnCount(maxColumnCount, minColumnWidth);
  return (
    <View className="-m-1 flex-row flex-wrap">
      {Children.toArray(children).map((child, index) => (
        <View key={index} className="p-1" style={{ width: `${Math.floor(10000 / columnCount) / 100}%` }}>
          {child}
        </View>
      ))}
    </View>
  );
}
