import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';

interface ScrollPageProps {
  ref?: Ref<ScrollView>;
  onContentSizeChange?: () => void;
  children: ReactNode;
}

/** A scrolling column with the page's gutter, for content of bounded length. */
export function ScrollPage({ ref, onContentSizeChange, children }: ScrollPageProps) {
  return (
    <ScrollView ref={ref} keyboardShouldPersistTaps="handled" onContentSizeChange={onContentSizeChange}>
      <View className="gap-4 px-4 pb-6 pt-1">{children}</View>
    </ScrollView>
  );
}
