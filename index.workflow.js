import './src/device/polyfills';
import { AppRegistry } from 'react-native';
import { WorkflowApp } from './src/app/WorkflowApp';
import { createNativeDevice } from './src/device/native/createNativeDevice';
import { createProductionDependencies } from './src/services/createProductionDependencies';

const dependencies = createProductionDependencies(
  'ArziDesk',
  createNativeDevice(),
);

function App() {
  return <WorkflowApp dependencies={dependencies} />;
}

AppRegistry.registerComponent('ArziDesk', () => App);
