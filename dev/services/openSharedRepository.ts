import { openSqliteRepository } from '../../src/db/openSqliteRepository';
import type { Repository } from '../../src/services/platform/repository';

let repositoryPromise: Promise<Repository> | undefined;

/** The app and the preview's controls share one connection, which outlasts a restart of the app. */
export function openSharedRepository(): Promise<Repository> {
  repositoryPromise ??= openSqliteRepository().catch((error: unknown) => {
    repositoryPromise = undefined;
    throw error;
  });
  return repositoryPromise;
}
