import {hapticsModule} from '../../../test/native/support/nativeModules';
import {haptics} from '../haptics';

test.each([
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
  ['warning', 'notificationWarning'],
])('plays %s as %s', (kind, expected) => {
  haptics.playFeedback(kind);

  expect(hapticsModule.trigger.mock.lastCall[0]).toBe(expected);
});
