import type { ReactNode } from 'react';
import { View } from 'react-native';

import { bindShortWords } from '../../utils/bindShortWords';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TONES = {
  info: { className: 'bg-surface', icon: 'information-outline', color: 'secondary' },
  warning: { className: 'bg-fineTint', icon: 'alert-outline', color: 'fine' },
  error: { className: 'bg-dangerTint', icon: 'alert-circle-outline', color: 'danger' },
} as const;

interface NoticeProps {
  tone?: keyof typeof TONES;
  text?: string;
  children?: ReactNode;
}

export function Notice({ tone = 'info', text, children }: NoticeProps) {
  const { className, icon, color } = TONES[tone];
  return (
    <View className={`flex-row gap-2.5 rounded-card p-3 ${className}`}>
      <Icon name={icon} size={20} color={color} />
      <View className="flex-1 gap-1.5">
        {text && <AppText size="label">{bindShortWords(text)}</AppText>}
        {children}
      </View>
    </View>
  );
}
