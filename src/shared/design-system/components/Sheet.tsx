import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from '../theme';
import {CORNERS, SPACE} from '../tokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {useSheetModal} from './useSheetModal';
import {useHardwareBack} from '../../hooks/useHardwareBack';

const ANIMATION = {duration: 200};
const BACKDROP_INDEXES = {appearsOnIndex: 0, disappearsOnIndex: -1};

interface SheetProps {
  title: string;
  /** The user cannot dismiss a pending request's sheet, which must show a failure. */
  isPending?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Opens when mounted and closes when unmounted, which `onClose` must cause. */
export const Sheet = ({
  title,
  isPending = false,
  onClose,
  children,
}: SheetProps) => {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const modalProps = useSheetModal(onClose);

  const requestClose = () => {
    if (!isPending) {
      onClose();
    }
  };
  useHardwareBack(true, requestClose);

  return (
    <BottomSheetModal
      {...modalProps}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      animationConfigs={ANIMATION}
      backdropComponent={isPending ? renderInertBackdrop : renderBackdrop}
      backgroundComponent={renderBackground}
      backgroundStyle={{backgroundColor: colors.card}}
      containerComponent={renderContainer}
      enablePanDownToClose={!isPending}
      handleComponent={null}
      keyboardBlurBehavior="restore"
      topInset={insets.top + SPACE.lg}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={requestClose}
          style={[styles.content, {paddingBottom: insets.bottom + SPACE.lg}]}>
          <View style={styles.header}>
            <AppText role="heading" variant="heading2" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              label="Close"
              color="secondary"
              isDisabled={isPending}
              onPress={onClose}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};

const renderBackdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    {...BACKDROP_INDEXES}
    accessibilityLabel="Dismiss"
    accessibilityHint=""
  />
);

const renderInertBackdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    {...BACKDROP_INDEXES}
    accessible={false}
    accessibilityHint={null}
    accessibilityLabel={null}
    accessibilityRole={null}
    pressBehavior="none"
  />
);

// The default background presents itself to screen readers as a slider.
const renderBackground = ({style}: BottomSheetBackgroundProps) => (
  <View style={[style, styles.background]} />
);

// Keeps VoiceOver out of the screen behind the sheet.
const renderContainer = ({children}: PropsWithChildren) => (
  <View
    accessibilityViewIsModal
    style={[StyleSheet.absoluteFill, styles.container]}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  container: {pointerEvents: 'box-none'},
  background: {
    borderTopLeftRadius: CORNERS.sheet,
    borderTopRightRadius: CORNERS.sheet,
    pointerEvents: 'none',
  },
  content: {gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md},
  header: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    marginRight: -SPACE.sm,
  },
  title: {flex: 1, minWidth: 0, paddingTop: SPACE.sm},
});
