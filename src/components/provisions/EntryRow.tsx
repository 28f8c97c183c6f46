import { Pressable, View, type PressableProps } from 'react-native';

import { useIsLargeText } from '../../styles/useTextWidth';
import type { ContentEntry, TextRange } from '../../types/catalog';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PenaltyChips } from '../penalties/PenaltyChips';
import { LinkedText } from './LinkedText';
import { PlateImage } from './PlateImage';

const LEADING_SIZE = 60;

interface EntryRowProps extends Pick<PressableProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  entry: ContentEntry;
  /** Replaces the entry's subtitle. */
  snippet?: string;
  findHighlights?: (text: string) => TextRange[];
  onOpen: (id: string) => void;
}

function EntryLeading({ entry: { image, badge, icon }, findHighlights }: Omit<EntryRowProps, 'onOpen'>) {
  if (image) return <PlateImage source={image} width={LEADING_SIZE} height={LEADING_SIZE} />;
  return (
    <View
      className="min-h-11 items-center justify-center rounded-chip bg-surface px-1 py-1"
      style={{ minWidth: LEADING_SIZE }}
    >
      {icon && <Icon name={icon} color="accent" />}
      {badge && (
        <LinkedText
          text={badge.number}
          highlights={findHighlights?.(badge.number)}
          size="label"
          weight="heavy"
        />
      )}
      {badge?.detail && (
        <AppText size="footnote" tone="secondary">
          {badge.detail}
        </AppText>
      )}
    </View>
  );
}

/** The row of any content in any list: its number or picture, its title and its penalty. */
export function EntryRow({ entry, snippet, findHighlights, onOpen, ...accessibilityProps }: EntryRowProps) {
  const isLargeText = useIsLargeText();
  const [firstSanction] = entry.sanctions ?? [];
  const subtitle = snippet ?? entry.subtitle;
  const isSingleLine = !subtitle && !firstSanction;
  const getTextProps = (text: string) => ({ text, highlights: findHighlights?.(text) });

  return (
    <Pressable
      role="button"
      onPress={() => onOpen(entry.id)}
      className={`gap-3 border-b border-border bg-page py-2.5 active:opacity-60 ${isLargeText ? 'items-start' : `flex-row ${isSingleLine ? 'items-center' : 'items-start'}`}`}
      {...accessibilityProps}
    >
      <EntryLeading entry={entry} findHighlights={findHighlights} />
      <View className={`gap-1 ${isLargeText ? 'self-stretch' : 'flex-1'}`}>
        {entry.image !== undefined && (
          <LinkedText {...getTextProps(entry.citation)} size="label" weight="heavy" />
        )}
        <LinkedText
          {...getTextProps(entry.title)}
          weight={subtitle && !firstSanction ? 'strong' : 'regular'}
        />
        {firstSanction && <PenaltyChips sanction={firstSanction} />}
        {subtitle && (
          <LinkedText {...getTextProps(subtitle)} size="caption" tone="secondary" numberOfLines={2} />
        )}
      </View>
    </Pressable>
  );
}
