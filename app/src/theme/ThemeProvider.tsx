import type { PropsWithChildren, ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { DAY, NIGHT, PaletteContext } from '.';
import { useStored } from '../store';

export default function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const choice = useStored(state => state.preferences.theme);
  const system = useColorScheme();
  const isLight = (choice === 'system' ? system : choice) === 'light';
  return (
    <PaletteContext value={isLight ? DAY : NIGHT}>
      <StatusBar barStyle={isLight ? 'dark-content' : 'light-content'} />
      {children}
    </PaletteContext>
  );
}
