import { View, type ViewProps } from 'react-native';

interface CardProps extends ViewProps {
  /** Marks the card that a link pointed to. */
  isEmphasized?: boolean;
}

export function Card({ isEmphasized, className = '', ...props }: CardProps) {
  const borderClass = isEmphasized ? 'border-accent' : 'border-border';
  return <View className={`gap-3 rounded-card border p-3.5 ${borderClass} ${className}`} {...props} />;
}
