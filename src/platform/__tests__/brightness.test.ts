import fc from 'fast-check';
import {Platform} from 'react-native';

import {brightnessLevels} from '../../../test/native/support/nativeModules';
import {createBrightnessService} from '../createBrightnessService';

const INITIAL_LEVELS = {...brightnessLevels};

const createService = platform => {
  jest.replaceProperty(Platform, 'OS', platform);
  Object.assign(brightnessLevels, INITIAL_LEVELS);
  return createBrightnessService();
};

test("Android raises only the app's window", async () => {
  await createService('android').raiseBrightness();

  expect(brightnessLevels).toEqual({...INITIAL_LEVELS, window: 1});
});

test('Android returns the window to the system setting', async () => {
  const service = createService('android');

  await service.raiseBrightness();
  await service.restoreBrightness();

  expect(brightnessLevels).toEqual(INITIAL_LEVELS);
});

test('iOS ends at the level of the last call, however the calls overlap', async () => {
  const call = fc.record({
    method: fc.constantFrom('raiseBrightness', 'restoreBrightness'),
    isAwaited: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(call, {minLength: 1}), async calls => {
      const service = createService('ios');
      const results = [];
      for (const {method, isAwaited} of calls) {
        results.push(service[method]());
        if (isAwaited) {
          await Promise.all(results);
        }
      }
      await Promise.all(results);

      const isRaised = calls.at(-1).method === 'raiseBrightness';
      expect(brightnessLevels.system).toBe(
        isRaised ? 1 : INITIAL_LEVELS.system,
      );
    }),
    {seed: 1},
  );
});

test('iOS keeps a level that the user chose after the last restore', async () => {
  const service = createService('ios');
  await service.raiseBrightness();
  await service.restoreBrightness();
  brightnessLevels.system = 0.1;

  await service.restoreBrightness();

  expect(brightnessLevels.system).toBe(0.1);
});
