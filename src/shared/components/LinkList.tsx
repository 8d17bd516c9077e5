import type {QuickLink} from '@contract';

import {
  Icon,
  Notice,
  Row,
  RowGroup,
  type IconName,
  type Tone,
} from '../design-system';
import {useOpenUrl} from '../hooks';

/** Links are the university's own data, so the label selects the icon. */
const APPEARANCES: {pattern: RegExp; icon: IconName; tone: Tone}[] = [
  {pattern: /portal/i, icon: 'apps-outline', tone: 'brand'},
  {pattern: /self.?service/i, icon: 'briefcase-outline', tone: 'orange'},
  {pattern: /learning|lms/i, icon: 'school-outline', tone: 'purple'},
  {pattern: /library/i, icon: 'library-outline', tone: 'cyan'},
  {pattern: /support|help/i, icon: 'help-buoy-outline', tone: 'pink'},
];
const DEFAULT_APPEARANCE = {icon: 'globe-outline', tone: 'blue'} as const;

interface LinkListProps {
  links: Pick<QuickLink, 'id' | 'label' | 'url'>[];
}

export const LinkList = ({links}: LinkListProps) => {
  const {openUrl, errorMessage} = useOpenUrl();

  return (
    <>
      {errorMessage !== null && <Notice kind="error" message={errorMessage} />}
      <RowGroup>
        {links.map(({id, label, url}) => {
          const {icon, tone} =
            APPEARANCES.find(({pattern}) => pattern.test(label)) ??
            DEFAULT_APPEARANCE;
          return (
            <Row
              key={id}
              role="link"
              title={label}
              icon={icon}
              tone={tone}
              trailing={
                <Icon name="open-outline" size={18} color="secondary" />
              }
              onPress={() => openUrl(url)}
            />
          );
        })}
      </RowGroup>
    </>
  );
};
