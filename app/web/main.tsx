import './withoutEval';
import { createRoot } from 'react-dom/client';
import App from '../src/App';
import { keepOffline } from './keepOffline';

createRoot(document.getElementById('root') as HTMLElement).render(<App />);
if (!__DEV__) {
  keepOffline();
}
