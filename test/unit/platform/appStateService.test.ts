import { AppState } from 'react-native';
import { appStateService } from '../../../src/utils/platform/phone/appStateService';

const addEventListener = jest.mocked(AppState.addEventListener);

beforeEach(() => addEventListener.mockClear());

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
] as const)('reports the %s state as isActive=%s', (status, expected) => {
  const listener = jest.fn();
  appStateService.subscribeToActivity(listener);
  const [eventType, emitStatus] = addEventListener.mock.calls[0];

  emitStatus(status);

  expect(eventType).toBe('change');
  expect(listener.mock.calls).toEqual([[expected]]);
});

test('unsubscribing removes the AppState listener', () => {
  const subscription = { remove: jest.fn() };
  addEventListener.mockReturnValueOnce(subscription);
  const unsubscribe = appStateService.subscribeToActivity(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
