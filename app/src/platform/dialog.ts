import { Alert } from 'react-native';
import type { Question } from './types';

/** True if the user chose the action. */
export function ask({ title, message, action, destructive }: Question): Promise<boolean> {
  return new Promise(resolve => {
    const decline = {
      text: action ? 'Cancel' : 'OK',
      style: 'cancel',
      onPress: (): void => resolve(false),
    } as const;
    const accept = {
      text: action,
      style: destructive ? 'destructive' : 'default',
      onPress: (): void => resolve(true),
    } as const;
    Alert.alert(title, message, action ? [decline, accept] : [decline]);
  });
}
