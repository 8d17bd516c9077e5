import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  AppText,
  Button,
  SPACE,
  useTheme,
  Wordmark,
} from '@/shared/design-system';
import {useAppNavigation} from '@/shared/navigation';

import {SignInForm} from '../components/SignInForm';
import {SignInHero} from '../components/SignInHero';
import {useIsKeyboardVisible} from '../hooks/useIsKeyboardVisible';

export const SignInScreen = () => {
  const navigation = useAppNavigation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, {backgroundColor: colors.card}]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}>
        {/* Collapsing the hero keeps the Sign in button above the keyboard. */}
        {isKeyboardVisible ? (
          <View style={[styles.compactHeader, {marginTop: insets.top}]}>
            <Wordmark />
          </View>
        ) : (
          <SignInHero />
        )}
        <View style={[styles.body, {paddingBottom: insets.bottom + SPACE.lg}]}>
          <SignInForm />
          <Button
            label="Continue as guest"
            variant="tinted"
            onPress={() => navigation.navigate('GuestHome')}
          />
          <AppText variant="caption" color="secondary" isCentered>
            Accounts are issued by the university.
          </AppText>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  scrollContent: {flexGrow: 1},
  compactHeader: {paddingHorizontal: SPACE.xl, paddingVertical: SPACE.md},
  body: {gap: SPACE.md, paddingHorizontal: SPACE.xl},
});
