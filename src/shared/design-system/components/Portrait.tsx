import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import {getInitials} from '../../lib/getInitials';
import {useTheme} from '../theme';
import {CORNERS} from '../tokens';
import {AppText} from './AppText';

const CARD_ASPECT_RATIO = 4 / 5;
/** The font size of the initials, as a fraction of the width. */
const INITIALS_SCALE = 0.36;

interface PortraitProps {
  person: {fullName: string; photoUrl: string};
  width: number;
  shape?: 'circle' | 'card';
  onLoadError?: () => void;
}

/** Shows initials when there is no photo or it fails to load. */
export const Portrait = ({
  person: {fullName, photoUrl},
  width,
  shape = 'circle',
  onLoadError,
}: PortraitProps) => {
  const {tones} = useTheme();
  const [failedUrl, setFailedUrl] = useState<string>();
  const frame = {
    backgroundColor: tones.brand.tint,
    borderRadius: shape === 'circle' ? width / 2 : CORNERS.inner,
    height: shape === 'circle' ? width : width / CARD_ASPECT_RATIO,
    width,
  };

  const handleError = () => {
    setFailedUrl(photoUrl);
    onLoadError?.();
  };

  if (photoUrl && photoUrl !== failedUrl) {
    return (
      <Image
        accessible
        aria-label={`Photo of ${fullName}`}
        source={{uri: photoUrl}}
        fadeDuration={0}
        onError={handleError}
        style={frame}
      />
    );
  }
  return (
    <View aria-hidden style={[styles.initials, frame]}>
      <AppText
        weight="bold"
        color="brand"
        allowFontScaling={false}
        style={{fontSize: width * INITIALS_SCALE, lineHeight: width}}>
        {getInitials(fullName)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  initials: {alignItems: 'center', justifyContent: 'center'},
});
