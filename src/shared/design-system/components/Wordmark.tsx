import {StyleSheet, View} from 'react-native';

import {useTheme} from '../theme';
import {AppText} from './AppText';
import {BrandMark} from './BrandMark';

export const Wordmark = () => {
  const {tones} = useTheme();

  return (
    <View style={styles.wordmark}>
      <BrandMark size={28} color={tones.brand.color} />
      <AppText
        variant="heading1"
        weight="extraBold"
        color="brand"
        allowFontScaling={false}>
        Lanyard
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  // The negative margin offsets the blank space in the mark's view box.
  wordmark: {alignItems: 'center', flexDirection: 'row', marginLeft: -6},
});
