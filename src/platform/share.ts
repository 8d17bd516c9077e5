import Share from 'react-native-share';

import type {ShareService} from '@/di';

export const share: ShareService = {
  shareLink: async ({title, message, url}) => {
    await Share.open({
      title,
      subject: title,
      message,
      url,
      failOnCancel: false,
    });
  },
};
