import {Portrait, SIZES, Touchable} from '@/shared/design-system';
import {useProfile} from '@/shared/hooks';
import {useAppNavigation} from '@/shared/navigation';

export const ProfileButton = () => {
  const navigation = useAppNavigation();
  const {user} = useProfile();

  return (
    <Touchable
      aria-label="Your profile"
      onPress={() => navigation.navigate('StudentTabs', {screen: 'Profile'})}>
      <Portrait person={user} width={SIZES.touchTarget} />
    </Touchable>
  );
};
