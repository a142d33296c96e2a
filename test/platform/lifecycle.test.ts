import { createLifecycle } from '../../src/platform/lifecycle';
import { mockAppState } from './mocks/appState';

it.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
] as const)('in the state %s, isActive is %s', (state, isActive) => {
  mockAppState(state);
  expect(createLifecycle().isActive()).toBe(isActive);
});

it('reports changes until unsubscribed', () => {
  const setAppState = mockAppState('active');
  const listener = jest.fn();
  const unsubscribe = createLifecycle().subscribe(listener);
  setAppState('inactive');
  setAppState('active');
  unsubscribe();
  setAppState('background');
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
