import {StyleSheet, View} from 'react-native';

import {useTheme} from '../theme';
import type {Tone} from '../tokens';
import {Icon, type IconName} from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export const IconTile = ({icon, tone = 'brand', size = 40}: IconTileProps) => {
  const {tones} = useTheme();
  const shape = {width: size, height: size, borderRadius: size * 0.3};

  return (
    <View style={[styles.tile, shape, {backgroundColor: tones[tone].tint}]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
