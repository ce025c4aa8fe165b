import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { migrateDatabase } from '../database/migrations';
import { createQueryClient, DatabaseContext, readStorage } from '../queries/databaseHooks';
import { useDependencies } from '../queries/dependencies';

/** Opens and migrates the database on mount. A failure goes to the error boundary. */
export function DatabaseProvider({ children }: { children: ReactNode }): ReactElement {
  const { openDatabase } = useDependencies();
  const [queryClient] = useState(createQueryClient);
  const [database] = useState(() =>
    readStorage('the database at start-up', () => {
      const openedDatabase = openDatabase();
      migrateDatabase(openedDatabase);
      return openedDatabase;
    }),
  );
  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}
