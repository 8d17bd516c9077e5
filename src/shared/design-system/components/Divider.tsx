import {StyleSheet, View} from 'react-native';

import {useTheme} from '../theme';

export const Divider = () => {
  const {colors} = useTheme();
  return <View style={[styles.divider, {backgroundColor: colors.line}]} />;
};

const styles = StyleSheet.create({
  divider: {height: StyleSheet.hairlineWidth},
});
