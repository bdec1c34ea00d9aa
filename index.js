import {AppRegistry} from 'react-native';

import App from './App';
import {name as appName} from './app.json';
import {createNativeServices, nativeComponents} from './src/platform/native';

// Babel inlines the variable, and refuses a release bundle unless it is an HTTPS address.
const apiBaseUrl = (process.env.TSELA_API_URL || 'http://localhost:8000').replace(/\/+$/, '');
const services = createNativeServices();

function Root() {
  return <App apiBaseUrl={apiBaseUrl} services={services} components={nativeComponents} />;
}

AppRegistry.registerComponent(appName, () => Root);
