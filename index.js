import './global.css';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { deviceDependencies } from './src/platform/deviceDependencies';

function Root() {
  return <App dependencies={deviceDependencies} />;
}

AppRegistry.registerComponent(appName, () => Root);
