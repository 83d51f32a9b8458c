import { Agent } from 'node:http';
import { setImmediate } from 'node:timers/promises';

import { cleanup, configure } from '@testing-library/react-native';
import axios from 'axios';
import { WebSocket } from 'ws';

import { fakeFiles } from './fakes/expo-file-system';
import { resetFakes } from './resettable';

jest.mock('react-native/Libraries/AppState/AppState', () => require('./app-state'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
require('react-native-gesture-handler/jestSetup');
// Nothing has a size here, and a list with no height draws no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(60),
  };
});

// Node's networking stands in for the phone's.
Object.assign(axios.defaults, { adapter: 'http', proxy: false, httpAgent: new Agent() });
globalThis.WebSocket = WebSocket;
globalThis.FormData = class extends FormData {
  append(field, part) {
    if (!part.uri) return super.append(field, part);
    const content = new Blob([fakeFiles.contents.get(part.uri)], { type: part.type });
    return super.append(field, content, part.name);
  }
};

configure({ asyncUtilTimeout: 20_000 });

// Replies from the real server arrive when they will, outside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  cleanup();
  // What stopping the app set going must end before the fakes forget it.
  await setImmediate();
  jest.useRealTimers();
  jest.restoreAllMocks();
  resetFakes();
});
