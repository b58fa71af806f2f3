import './withoutEval';
import { createRoot } from 'react-dom/client';
import App from '../src/App';
// In the first download, so that Check in does not wait for a second.
import '../src/screens/teacher/HomeScreen';
import { keepOffline } from './keepOffline';

createRoot(document.getElementById('root') as HTMLElement).render(<App />);
if (!__DEV__) {
  keepOffline();
}
