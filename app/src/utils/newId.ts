// The package's index would bring its hashing code into the bundle.
import { v4 } from 'react-native-uuid/dist/v4';

/** An id for a record about to be created, so that sending it twice creates one. */
export function newId(): string {
  return v4();
}
