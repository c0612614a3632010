import uuid from 'react-native-uuid';

/** The id of a new record. The server treats a repeated id as a retry of the same write. */
export function createId(): string {
  return uuid.v4();
}
