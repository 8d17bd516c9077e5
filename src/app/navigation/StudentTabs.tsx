import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ServicesScreen, StudentHomeScreen} from '@/features/home';
import {IdCardScreen} from '@/features/identity';
import {ProfileScreen} from '@/features/profile';
import {TicketsScreen} from '@/features/tickets';
import {
  AppText,
  Icon,
  SIZES,
  SPACE,
  type IconName,
} from '@/shared/design-system';
import type {StudentTabParams} from '@/shared/navigation';

const Tabs = createBottomTabNavigator<StudentTabParams>();

const createTabOptions = (
  title: string,
  activeIcon: IconName,
  inactiveIcon: IconName,
): BottomTabNavigationOptions => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({focused}) => (
    <Icon
      name={focused ? activeIcon : inactiveIcon}
      size={24}
      color={focused ? 'brand' : 'secondary'}
    />
  ),
  tabBarLabel: ({focused}) => (
    <AppText
      variant="micro"
      weight="semiBold"
      color={focused ? 'brand' : 'secondary'}
      allowFontScaling={false}>
      {title}
    </AppText>
  ),
});

export const StudentTabs = () => {
  const insets = useSafeAreaInsets();
  const tabBarStyle = [styles.tabBar, {height: SIZES.tabBar + insets.bottom}];

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle,
      }}>
      <Tabs.Screen
        name="Home"
        component={StudentHomeScreen}
        options={createTabOptions('Home', 'home', 'home-outline')}
      />
      <Tabs.Screen
        name="StudentId"
        component={IdCardScreen}
        options={createTabOptions('ID', 'id-card', 'id-card-outline')}
      />
      <Tabs.Screen
        name="Tickets"
        component={TicketsScreen}
        options={createTabOptions('Tickets', 'ticket', 'ticket-outline')}
      />
      <Tabs.Screen
        name="Services"
        component={ServicesScreen}
        options={createTabOptions('Services', 'grid', 'grid-outline')}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={createTabOptions('Profile', 'person', 'person-outline')}
      />
    </Tabs.Navigator>
  );
};

const styles = StyleSheet.create({
  tabBar: {paddingTop: SPACE.xs},
});
