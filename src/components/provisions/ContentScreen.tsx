import type { ReactNode } from 'react';

import { AppButton } from '../common/AppButton';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';

interface ContentScreenProps {
  title: string;
  page: {
    /** Absent on a page that cannot be a favorite. */
    favorite?: { isFavorite: boolean; toggle: () => void };
    openSource: () => void;
    goBack: () => void;
  };
  isFooterHidden?: boolean;
  children: ReactNode;
}

/** The frame of a provision, a topic or an act: a star in the header and the source link at the bottom. */
export function ContentScreen({ title, page, isFooterHidden, children }: ContentScreenProps) {
  const { favorite } = page;
  const star = favorite && (
    <IconButton
      icon={favorite.isFavorite ? 'star' : 'star-outline'}
      size={26}
      color={favorite.isFavorite ? 'accent' : 'primary'}
      label={favorite.isFavorite ? 'Убрать из избранного' : 'Добавить в избранное'}
      isSelected={favorite.isFavorite}
      onPress={favorite.toggle}
    />
  );
  const sourceButton = (
    <AppButton isSingleLine icon="open-in-new" label="Официальный источник" onPress={page.openSource} />
  );

  return (
    <Screen
      title={title}
      onBack={page.goBack}
      actions={star}
      footer={isFooterHidden ? undefined : sourceButton}
    >
      {children}
    </Screen>
  );
}
