import {LinkList, Screen} from '@/shared/components';
import {Row, RowGroup, Section} from '@/shared/design-system';
import {useProfileQuery} from '@/shared/hooks';
import {useAppNavigation} from '@/shared/navigation';

import {useCampusLinks} from '../hooks/useCampusLinks';
import {STUDENT_SERVICES} from '../model/studentServices';

export const ServicesScreen = () => {
  const navigation = useAppNavigation();
  const query = useProfileQuery();
  const {portalLink, otherLinks} = useCampusLinks();

  return (
    <Screen title="Services" query={query}>
      <RowGroup>
        {STUDENT_SERVICES.map(({name, description, icon, tone}) => (
          <Row
            key={name}
            title={name}
            subtitle={description}
            icon={icon}
            tone={tone}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </RowGroup>
      <Section title="Campus links">
        <LinkList links={[portalLink, ...otherLinks]} />
      </Section>
    </Screen>
  );
};
