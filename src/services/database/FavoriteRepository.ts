import type { Favorite, FavoriteKind } from '../../types/userData';
import type { Database } from './database';

export class FavoriteRepository {
  constructor(private readonly database: Database) {}

  /** In the order added. */
  listFavorites(): Promise<Favorite[]> {
    return this.database.getAllAsync<Favorite>(
      `SELECT id, target_kind AS targetKind, target_id AS targetId, created_at AS createdAt
       FROM favorites ORDER BY rowid`,
      [],
    );
  }

  async addFavorite({ id, targetKind, targetId, createdAt }: Favorite): Promise<void> {
    await this.database.runAsync(
      `INSERT INTO favorites (id, target_kind, target_id, created_at) VALUES (?, ?, ?, ?)
       ON CONFLICT (target_kind, target_id) DO NOTHING`,
      [id, targetKind, targetId, createdAt],
    );
  }

  async removeFavorite(targetKind: FavoriteKind, targetId: string): Promise<void> {
    await this.database.runAsync('DELETE FROM favorites WHERE target_kind = ? AND target_id = ?', [
      targetKind,
      targetId,
    ]);
  }
}
