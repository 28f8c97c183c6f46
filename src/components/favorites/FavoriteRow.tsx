import { useRef } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { ContentLinks } from '../../types/catalog';
import { formatShortCitation } from '../../utils/contentIds';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { EntryRow } from '../provisions/EntryRow';

const SWIPE_THRESHOLD = 80;
const ACCESSIBILITY_ACTIONS = [{ name: 'remove', label: 'Убрать из избранного' }];

interface FavoriteRowProps {
  targetId: string;
  links: ContentLinks;
  /** Resolves to whether the removal was saved. */
  onRemove: () => Promise<boolean>;
}

function RemoveAction() {
  return (
    <View aria-hidden className="flex-1 items-end justify-center bg-dangerTint px-5">
      <Icon name="trash-can-outline" color="danger" />
    </View>
  );
}

function RemovedContentRow({ targetId, onRemove }: Omit<FavoriteRowProps, 'links'>) {
  const citation = formatShortCitation(targetId);
  return (
    <View className="flex-row items-center gap-3 border-b border-border bg-page py-2.5">
      <View className="h-11 w-[60px] items-center justify-center rounded-chip bg-surface">
        <Icon name="file-remove-outline" color="secondary" />
      </View>
      <View className="flex-1">
        <AppText tone="secondary" className="line-through">
          {citation}
        </AppText>
        <AppText size="caption" tone="secondary">
          Нет в действующей редакции
        </AppText>
      </View>
      <IconButton
        icon="close"
        color="secondary"
        label={`Убрать из избранного: ${citation}`}
        onPress={() => void onRemove()}
      />
    </View>
  );
}

export function FavoriteRow({ targetId, links, onRemove }: FavoriteRowProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const entry = links.getEntry(targetId);

  async function removeRow() {
    const isRemoved = await onRemove();
    if (!isRemoved) swipeableRef.current?.close();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      testID={`favorite-${targetId}`}
      rightThreshold={SWIPE_THRESHOLD}
      renderRightActions={() => <RemoveAction />}
      onSwipeableOpen={() => void removeRow()}
    >
      <View className="bg-page">
        {entry ? (
          <EntryRow
            entry={entry}
            snippet={entry.badge && entry.citation}
            onOpen={links.openContent}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={() => void removeRow()}
          />
        ) : (
          <RemovedContentRow targetId={targetId} onRemove={onRemove} />
        )}
      </View>
    </ReanimatedSwipeable>
  );
}
