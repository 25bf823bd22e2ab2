import '../../src/device/polyfills';
import { AppRegistry } from 'react-native';
import { WorkflowApp } from '../../src/app/WorkflowApp';
import { createPhoneDependencies } from './createPhoneDependencies';

const dependencies = createPhoneDependencies('ArziDesk');

function App() {
  return <WorkflowApp dependencies={dependencies} />;
}

AppRegistry.registerComponent('ArziDesk', () => App);
