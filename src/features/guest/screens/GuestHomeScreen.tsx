import {View} from 'react-native';

import {useServices} from '@/di';
import {LinkList, Screen} from '@/shared/components';
import {AppText, Button, Section, Wordmark} from '@/shared/design-system';
import {useAppNavigation} from '@/shared/navigation';

import {ServiceOverview} from '../components/ServiceOverview';

export const GuestHomeScreen = () => {
  const navigation = useAppNavigation();
  const {name, publicLinks} = useServices().campus;

  return (
    <Screen
      title={<Wordmark />}
      footer={
        <Button label="Sign in" onPress={() => navigation.popTo('SignIn')} />
      }>
      <View>
        <AppText color="secondary">Welcome to</AppText>
        <AppText role="heading" variant="heading1">
          {name}
        </AppText>
      </View>
      <Section title="Campus links">
        <LinkList
          links={[
            {
              id: 'website',
              label: 'University website',
              url: publicLinks.website,
            },
            {id: 'portal', label: 'University portal', url: publicLinks.portal},
            {id: 'support', label: 'Support', url: publicLinks.support},
          ]}
        />
      </Section>
      <Section title="With a university account">
        <ServiceOverview />
      </Section>
    </Screen>
  );
};
