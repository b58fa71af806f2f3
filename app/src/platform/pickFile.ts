import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import type { PickedFile } from './types';

/** Any file can be chosen, since phones disagree on the types of CSV and calendar files. */
export async function pickFile(_extensions: readonly string[]): Promise<PickedFile | null> {
  try {
    const [{ uri, name }] = await pick();
    return { name: name ?? 'File', bytes: await (await fetch(uri)).blob() };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
