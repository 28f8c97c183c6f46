import { View } from 'react-native';

import type { DateLine } from '../../types/calculator';
import type { ContentLinks } from '../../types/catalog';
import { formatDayAndMonth, formatLongDate } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { CitationLinks } from '../provisions/CitationLinks';

interface DateTimelineProps {
  /** In date order. */
  lines: DateLine[];
  today: string;
  /** By default a date in the current year is shown without it. */
  isYearAlwaysShown?: boolean;
  links: ContentLinks;
}

export function DateTimeline({ lines, today, isYearAlwaysShown, links }: DateTimelineProps) {
  const nextLine = lines.find(({ date }) => date >= today);
  const formatDate = (date: string) =>
    !isYearAlwaysShown && date.slice(0, 4) === today.slice(0, 4)
      ? formatDayAndMonth(date)
      : formatLongDate(date);

  return (
    <View className="gap-4">
      {lines.map((line) => {
        const isPast = line.date < today;
        const icon = isPast ? 'history' : line === nextLine ? 'radiobox-marked' : 'radiobox-blank';
        return (
          <View key={line.label} className="flex-row gap-2.5">
            <Icon name={icon} size={22} color={line === nextLine ? 'accent' : 'secondary'} />
            <View className="flex-1 gap-0.5">
              <View className="flex-row flex-wrap justify-between gap-x-3">
                <AppText>{line.label}</AppText>
                <AppText weight="heavy">{formatDate(line.date)}</AppText>
              </View>
              <AppText size="caption" tone="secondary">
                {isPast ? `${line.basis} · дата прошла` : line.basis}
              </AppText>
              {line.shiftReason && (
                <AppText size="caption" tone="fine">
                  {line.shiftReason}
                </AppText>
              )}
              <View className="pt-1.5">
                <CitationLinks ids={line.refIds} links={links} />
              </View>
            </View>
          </View>
        );
      })}
    </View>
  );
}
