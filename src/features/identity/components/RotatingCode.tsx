import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {CORNERS, Icon, SPACE, useTheme} from '@/shared/design-system';
import type {Subject} from '@contract';

import {QrCode} from './QrCode';
import {TokenStatus} from './TokenStatus';
import {useCardLayout} from '../hooks/useCardLayout';
import {useRaisedBrightness} from '../hooks/useRaisedBrightness';
import {useRotatingToken} from '../hooks/useRotatingToken';

const LABELS = {
  user: 'ID QR code',
  ticket: 'Ticket QR code',
  guest_pass: 'Guest pass QR code',
};

interface RotatingCodeProps extends Subject {
  /** Smaller and at normal brightness, for a screen that stays open for hours. */
  isCompact?: boolean;
}

/** The QR code of any card, ticket or pass, with its countdown. */
export const RotatingCode = ({
  subjectType,
  subjectId,
  isCompact = false,
}: RotatingCodeProps) => {
  const {colors} = useTheme();
  const {codeSize: size, padding} = useCardLayout(isCompact);
  const state = useRotatingToken({subjectType, subjectId});
  const isLoading = state.status === 'loading';
  useRaisedBrightness(!isCompact);

  return (
    <View style={[styles.container, {gap: padding / 2}]}>
      {state.token ? (
        <QrCode token={state.token} label={LABELS[subjectType]} size={size} />
      ) : (
        <View
          aria-hidden
          style={[
            styles.placeholder,
            {backgroundColor: colors.inset, height: size, width: size},
          ]}>
          {isLoading ? (
            <ActivityIndicator size="large" color={colors.textSecondary} />
          ) : (
            <Icon name="qr-code-outline" size={56} color="secondary" />
          )}
        </View>
      )}
      <View style={styles.status}>
        <TokenStatus state={state} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {alignItems: 'center'},
  placeholder: {
    alignItems: 'center',
    borderRadius: CORNERS.inner,
    justifyContent: 'center',
  },
  status: {
    alignItems: 'center',
    alignSelf: 'stretch',
    flexDirection: 'row',
    gap: SPACE.sm,
    justifyContent: 'center',
    minHeight: 36,
  },
});
