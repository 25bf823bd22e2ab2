import '../../src/device/polyfills';
import { AppRegistry } from 'react-native';
import { CitizenApp } from '../../src/app/CitizenApp';
import { createPhoneDependencies } from './createPhoneDependencies';

const dependencies = createPhoneDependencies('Arzi');

function App() {
  return <CitizenApp dependencies={dependencies} />;
}

AppRegistry.registerComponent('Arzi', () => App);
