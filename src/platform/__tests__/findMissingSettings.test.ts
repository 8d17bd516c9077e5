import {filledCampusConfig} from '../../../test/native/support/campusConfig';
import {findMissingSettings} from '../findMissingSettings';

test.each([
  [{}, []],
  [{name: ' '}, ['name']],
  [{timeZone: 'UTC'}, ['timeZone']],
  [
    {firebase: {apiKey: '', projectId: '', region: 'us-central1'}},
    ['firebase.apiKey', 'firebase.projectId'],
  ],
  [
    {publicLinks: {...filledCampusConfig.publicLinks, portal: ''}},
    ['publicLinks.portal'],
  ],
])('with %j finds %j', (overrides, expected) => {
  expect(findMissingSettings({...filledCampusConfig, ...overrides})).toEqual(
    expected,
  );
});
