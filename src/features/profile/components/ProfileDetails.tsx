import {Row, RowGroup} from '@/shared/design-system';
import {getPersonNumber} from '@/shared/lib/getPersonNumber';
import type {User} from '@contract';

interface ProfileDetailsProps {
  user: User;
}

export const ProfileDetails = ({user}: ProfileDetailsProps) => {
  const details = [
    {
      label: 'School',
      value: user.school,
      icon: 'business-outline',
      tone: 'blue',
    },
    {
      label: 'Program',
      value: user.program,
      icon: 'book-outline',
      tone: 'purple',
    },
    {
      label: 'Degree',
      value: user.degree,
      icon: 'ribbon-outline',
      tone: 'orange',
    },
    {label: 'Email', value: user.email, icon: 'mail-outline', tone: 'pink'},
    {...getPersonNumber(user), icon: 'id-card-outline', tone: 'brand'},
  ] as const;

  return (
    <RowGroup>
      {details
        .filter(detail => detail.value !== null)
        .map(({label, value, icon, tone}) => (
          <Row
            key={label}
            title={label}
            subtitle={value}
            icon={icon}
            tone={tone}
          />
        ))}
    </RowGroup>
  );
};
