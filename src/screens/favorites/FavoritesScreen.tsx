import { AppText } from '../../components/common/AppText';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadState } from '../../components/common/LoadState';
import { Screen } from '../../components/common/Screen';
import { VirtualList } from '../../components/common/VirtualList';
import { FavoriteRow } from '../../components/favorites/FavoriteRow';
import { useFavoriteList } from '../../hooks/useFavoriteList';

export function FavoritesScreen() {
  const { favorites, loadStateProps, removeFavorite, links, openCodes } = useFavoriteList();

  function renderContent() {
    if (favorites.status !== 'ready') return <LoadState status={favorites.status} {...loadStateProps} />;
    if (favorites.value.length === 0) {
      const action = { label: 'Открыть кодексы', onPress: openCodes };
      return (
        <EmptyState
          icon="star-outline"
          message="Нажмите на звёздочку у любой статьи или знака"
          action={action}
        />
      );
    }
    return (
      <VirtualList
        data={favorites.value}
        keyExtractor={(favorite) => favorite.id}
        // The inner key stops a recycled row from inheriting the swipe of a removed one.
        renderItem={({ item: { id, targetKind, targetId } }) => (
          <FavoriteRow
            key={id}
            targetId={targetId}
            links={links}
            onRemove={() => removeFavorite(targetKind, targetId)}
          />
        )}
        ListFooterComponent={
          <AppText size="caption" tone="secondary" className="pt-4 text-center">
            Смахните запись влево, чтобы убрать её
          </AppText>
        }
      />
    );
  }

  return <Screen title="Избранное">{renderContent()}</Screen>;
}
