export { remoteCommands } from '../../../dev/commands/remoteCommands';
export { press, typeText } from './actions';
export { dropNextResponse, holdNextRequest } from './network';
export { resetServer, setTime } from './server';
export { startApp } from './startApp';
