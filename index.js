import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {nativeDevice} from './src/native';

function Leadline() {
  return <App device={nativeDevice} />;
}

AppRegistry.registerComponent(name, () => Leadline);
