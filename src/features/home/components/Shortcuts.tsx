import {StyleSheet, View} from 'react-native';

import {Notice, Section, SPACE} from '@/shared/design-system';
import {useOpenUrl} from '@/shared/hooks';
import {useAppNavigation} from '@/shared/navigation';

import {Shortcut} from './Shortcut';
import {useCampusLinks} from '../hooks/useCampusLinks';
import {STUDENT_SERVICES} from '../model/studentServices';

export const Shortcuts = () => {
  const navigation = useAppNavigation();
  const {portalLink} = useCampusLinks();
  const {openUrl, errorMessage} = useOpenUrl();

  return (
    <Section title="Shortcuts">
      {errorMessage !== null && <Notice kind="error" message={errorMessage} />}
      <View style={styles.row}>
        {STUDENT_SERVICES.map(({name, icon, tone}) => (
          <Shortcut
            key={name}
            label={name}
            icon={icon}
            tone={tone}
            onPress={() => navigation.navigate(name)}
          />
        ))}
        <Shortcut
          role="link"
          label="Portal"
          icon="apps-outline"
          tone="brand"
          onPress={() => openUrl(portalLink.url)}
        />
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACE.lg,
  },
});
