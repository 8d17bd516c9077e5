import {useServices} from '@/di';
import {useProfile} from '@/shared/hooks';

import {splitCampusLinks} from '../model/splitCampusLinks';

export const useCampusLinks = () => {
  const {quickLinks} = useProfile();
  const {publicLinks} = useServices().campus;
  return splitCampusLinks(quickLinks, publicLinks.portal);
};
