import {StyleSheet, View} from 'react-native';

import {AppText, Card, IconTile, SPACE} from '@/shared/design-system';

const SERVICES = [
  {
    title: 'Digital ID',
    description: 'Opens gates',
    icon: 'id-card-outline',
    tone: 'brand',
  },
  {
    title: 'Tickets',
    description: 'With guest passes',
    icon: 'ticket-outline',
    tone: 'pink',
  },
  {
    title: 'Schedule',
    description: 'Your class week',
    icon: 'calendar-outline',
    tone: 'blue',
  },
  {
    title: 'Grades',
    description: 'GPA and records',
    icon: 'school-outline',
    tone: 'purple',
  },
  {
    title: 'Courts',
    description: 'Book by the hour',
    icon: 'tennisball-outline',
    tone: 'orange',
  },
  {
    title: 'Gate scanning',
    description: 'For campus staff',
    icon: 'scan-outline',
    tone: 'cyan',
  },
] as const;

export const ServiceOverview = () => (
  <View style={styles.grid}>
    {SERVICES.map(({title, description, icon, tone}) => (
      <Card key={title} style={styles.tile}>
        <IconTile icon={icon} tone={tone} />
        <View>
          <AppText weight="semiBold">{title}</AppText>
          <AppText variant="caption" color="secondary">
            {description}
          </AppText>
        </View>
      </Card>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm},
  tile: {flexGrow: 1, maxWidth: '100%', minWidth: '48.5%', padding: SPACE.md},
});
