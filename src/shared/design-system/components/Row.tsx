import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACE, type Tone} from '../tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {IconTile} from './IconTile';
import {Touchable} from './Touchable';
import {useIsTextLarge} from '../../hooks/useIsTextLarge';

interface RowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  role?: 'button' | 'link';
}

export const Row = ({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  onPress,
  role = 'button',
}: RowProps) => {
  const isTextLarge = useIsTextLarge();
  const content = (
    <>
      {icon && !isTextLarge && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText weight="semiBold">{title}</AppText>
        {subtitle ? (
          <AppText variant="bodySmall" color="secondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ??
        (onPress && (
          <Icon name="chevron-forward" size={18} color="secondary" />
        ))}
    </>
  );

  return onPress ? (
    <Touchable role={role} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  text: {flex: 1},
});
