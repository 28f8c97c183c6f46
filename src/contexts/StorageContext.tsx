import { createContext, use, useEffect, useMemo, useState, type PropsWithChildren } from 'react';

import { NewerSchemaError } from '../services/database/migrations';
import { openUserData, type UserData } from '../services/database/openUserData';
import { requireValue } from '../utils/requireValue';
import { useServices } from './ServicesContext';

interface StorageValue {
  /** Rejects when the database cannot be opened. */
  userData: Promise<UserData>;
  /** The message for the user when saving is unavailable. */
  unavailableMessage?: string;
}

const CANNOT_OPEN_MESSAGE =
  'Сохранение недоступно: не удалось открыть хранилище. Справочник работает, ваши записи не удалены. Перезапустите приложение.';
const NEWER_SCHEMA_MESSAGE =
  'Сохранение недоступно: ваши записи сделаны в более новой версии. Они не изменены — обновите приложение.';

const StorageContext = createContext<StorageValue | undefined>(undefined);

export function StorageProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [userData] = useState(() => services.openDatabase().then(openUserData));
  const [unavailableMessage, setUnavailableMessage] = useState<string>();

  useEffect(() => {
    userData.catch((error: unknown) =>
      setUnavailableMessage(error instanceof NewerSchemaError ? NEWER_SCHEMA_MESSAGE : CANNOT_OPEN_MESSAGE),
    );
  }, [userData]);

  const value = useMemo(() => ({ userData, unavailableMessage }), [userData, unavailableMessage]);
  return <StorageContext value={value}>{children}</StorageContext>;
}

export function useStorage(): StorageValue {
  return requireValue(use(StorageContext), 'StorageContext');
}
