import type {BottomSheetModal} from '@gorhom/bottom-sheet';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';

const OPEN_RETRY_INTERVAL_MS = 500;

/** Presents a `BottomSheetModal` on mount. Returns the props to pass to it. */
export const useSheetModal = (onClose: () => void) => {
  const ref = useRef<BottomSheetModal>(null);
  const [hasMoved, setHasMoved] = useState(false);
  const isScreenFocused = useIsFocused();

  useEffect(() => ref.current?.present(), []);

  // If the JS thread is busy at mount, the library can leave the sheet off screen.
  useEffect(() => {
    if (hasMoved) {
      return;
    }
    const timer = setInterval(
      () => ref.current?.snapToIndex(0),
      OPEN_RETRY_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [hasMoved]);

  // A deep link can navigate away while the sheet is open.
  useEffect(() => {
    if (!isScreenFocused) {
      onClose();
    }
  }, [isScreenFocused, onClose]);

  return {
    ref,
    onAnimate: () => setHasMoved(true),
    // With reduced motion, the library calls only `onChange`.
    onChange: () => setHasMoved(true),
    onDismiss: () => {
      // After an unmount, a late `onClose` could close the next sheet.
      if (ref.current) {
        onClose();
      }
    },
  };
};
