import {View} from 'react-native';

import {Portrait, SIZES, Touchable} from '../design-system';
import {useProfile} from '../hooks';

interface ProfileButtonProps {
  onPress: () => void;
}

export const ProfileButton = ({onPress}: ProfileButtonProps) => {
  const {user} = useProfile();

  return (
    <Touchable onPress={() => onPress()}>
      {/* The image names the button, because initials are not its label. */}
      <View role="img" aria-label="Your profile">
        <Portrait person={user} width={SIZES.touchTarget} />
      </View>
    </Touchable>
  );
};
