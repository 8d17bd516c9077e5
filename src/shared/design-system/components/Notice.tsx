import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';

import {useTheme} from '../theme';
import {CORNERS, SPACE} from '../tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

const APPEARANCES = {
  info: {tone: 'gray', defaultIcon: 'information-circle'},
  success: {tone: 'brand', defaultIcon: 'checkmark-circle'},
  warning: {tone: 'amber', defaultIcon: 'warning'},
  error: {tone: 'red', defaultIcon: 'alert-circle'},
} as const;

interface NoticeProps {
  /** Every kind but `info` is announced to screen readers when it appears. */
  kind: keyof typeof APPEARANCES;
  message: string;
  icon?: IconName;
}

export const Notice = ({kind, message, icon}: NoticeProps) => {
  const {tones} = useTheme();
  const {tone, defaultIcon} = APPEARANCES[kind];
  const isAlert = kind !== 'info';

  useEffect(() => {
    if (isAlert) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isAlert, message]);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, {backgroundColor: tones[tone].tint}]}>
      <Icon name={icon ?? defaultIcon} color={tone} />
      <AppText
        variant="bodySmall"
        weight="semiBold"
        color={tone}
        style={styles.message}>
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    borderRadius: CORNERS.inner,
    flexDirection: 'row',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  message: {flexShrink: 1},
});
