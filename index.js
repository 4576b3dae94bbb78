import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { openPhone } from './src/platform/phone/platform';

const platform = openPhone();

function Linnet() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(name, () => Linnet);
