import {shareModule} from '../../../test/native/support/nativeModules';
import {share} from '../share';

const CONTENT = {
  title: 'Guest pass',
  message: 'Your pass',
  url: 'https://campus.example/pass#secret',
};

test('passes the link to the share sheet with its fragment', async () => {
  shareModule.open.mockResolvedValue({success: true});

  await share.shareLink(CONTENT);

  expect(shareModule.open.mock.lastCall[0].urls).toEqual([CONTENT.url]);
});

test('resolves when the user dismisses the share sheet', async () => {
  shareModule.open.mockResolvedValue({success: false});

  await expect(share.shareLink(CONTENT)).resolves.toBeUndefined();
});
