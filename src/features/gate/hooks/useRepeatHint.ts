import {useEffect, useRef, useState} from 'react';

import {REPEAT_TIMEOUT_MS} from '../model/decodeFilter';

/** The hint hides itself after a timeout, because no event reports a code leaving the view. */
export const useRepeatHint = () => {
  const [isHintVisible, setIsHintVisible] = useState(false);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  const hideHint = () => setIsHintVisible(false);

  const showHint = () => {
    setIsHintVisible(true);
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(hideHint, REPEAT_TIMEOUT_MS);
  };

  return {isHintVisible, showHint, hideHint};
};
