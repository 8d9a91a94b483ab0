/** The stored data was written by a later release of the app. */
export class NewerDataError extends Error {
  constructor(name: string, storedVersion: number, supportedVersion: number) {
    super(`${name} has version ${storedVersion}; this release reads up to ${supportedVersion}.`);
    this.name = 'NewerDataError';
  }
}
