import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '../common/Chip';

interface AdjacentClause {
  number: string;
  open: () => void;
}

interface ClausePagerProps {
  previous?: AdjacentClause;
  next?: AdjacentClause;
  /** Buttons at the end of the row. */
  children?: ReactNode;
}

export function ClausePager({ previous, next, children }: ClausePagerProps) {
  return (
    <View className="-mr-2.5 flex-row flex-wrap items-start gap-x-1">
      <View className="max-w-full grow flex-row flex-wrap gap-2">
        {previous && (
          <Chip
            icon="chevron-left"
            label={previous.number}
            accessibilityLabel={`Предыдущий пункт: ${previous.number}`}
            onPress={previous.open}
          />
        )}
        {next && (
          <Chip
            trailingIcon="chevron-right"
            label={next.number}
            accessibilityLabel={`Следующий пункт: ${next.number}`}
            onPress={next.open}
          />
        )}
      </View>
      {children}
    </View>
  );
}
