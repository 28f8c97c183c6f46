import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export function SectionTitle({ title, className }: { title: string; className?: string }) {
  return (
    <AppText role="heading" size="heading" weight="heavy" className={className}>
      {title}
    </AppText>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-2.5">
      <SectionTitle title={title} />
      {children}
    </View>
  );
}
