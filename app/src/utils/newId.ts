import uuid from 'react-native-uuid';

/** An id for a record about to be created, so that sending it twice creates one. */
export function newId(): string {
  return uuid.v4();
}
