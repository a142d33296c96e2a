import { AppState, type AppStateStatus } from 'react-native';

import { createEmitter } from '../../../src/utils/createEmitter';

/** Replaces `AppState` as in a new process, and returns the function that changes it. */
export function mockAppState(initialState: AppStateStatus) {
  const emitter = createEmitter<AppStateStatus>();
  AppState.currentState = initialState;
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => ({ remove: emitter.subscribe(listener) }));

  return (state: AppStateStatus) => {
    AppState.currentState = state;
    emitter.emit(state);
  };
}
