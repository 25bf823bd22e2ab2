import './src/device/polyfills';
import { AppRegistry } from 'react-native';
import { CitizenApp } from './src/app/CitizenApp';
import { createNativeDevice } from './src/device/native/createNativeDevice';
import { createProductionDependencies } from './src/services/createProductionDependencies';

const dependencies = createProductionDependencies('Arzi', createNativeDevice());

function App() {
  return <CitizenApp dependencies={dependencies} />;
}

AppRegistry.registerComponent('Arzi', () => App);
