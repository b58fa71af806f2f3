import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import RootNavigator from './navigation/RootNavigator';
import Overlays from './platform/Overlays';
import { persistor, store } from './store';
import ThemeProvider from './theme/ThemeProvider';

export default function App(): ReactElement {
  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>
        <SafeAreaProvider>
          <ThemeProvider>
            <Overlays>
              <RootNavigator />
            </Overlays>
          </ThemeProvider>
        </SafeAreaProvider>
      </PersistGate>
    </Provider>
  );
}
