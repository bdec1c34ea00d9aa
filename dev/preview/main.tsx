// The browser entry point: the same <App> as on a phone, given browser implementations.
import {createRoot} from 'react-dom/client';

import App from '../../App';
import {browserComponents} from './browserComponents';
import {browserServices} from './browserServices';

createRoot(document.getElementById('root')!).render(
  <App
    apiBaseUrl={`${location.origin}/api`}
    services={browserServices}
    components={browserComponents}
  />,
);
