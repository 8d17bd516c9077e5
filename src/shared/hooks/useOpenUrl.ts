import {useState} from 'react';

import {useServices} from '@/di';

/** Opens URLs outside the app. That fails if no app handles the URL's scheme. */
export const useOpenUrl = () => {
  const {linking} = useServices();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const openUrl = (url: string) => {
    setErrorMessage(null);
    linking
      .openUrl(url)
      .catch(() => setErrorMessage(`No app on this phone can open ${url}`));
  };

  return {openUrl, errorMessage};
};
