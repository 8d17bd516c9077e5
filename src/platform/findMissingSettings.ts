import type {CampusConfig} from '@contract';

/** The initial value in campus.config.ts. A real campus names a location. */
const UNSET_TIME_ZONE = 'UTC';

/** Returns the paths of the unfilled settings, such as `firebase.apiKey`. */
export const findMissingSettings = ({
  name,
  timeZone,
  publicLinks,
  firebase,
}: CampusConfig): string[] => {
  const settings = {
    name,
    timeZone: timeZone === UNSET_TIME_ZONE ? '' : timeZone,
    'publicLinks.website': publicLinks.website,
    'publicLinks.portal': publicLinks.portal,
    'publicLinks.support': publicLinks.support,
    'firebase.apiKey': firebase.apiKey,
    'firebase.projectId': firebase.projectId,
    'firebase.region': firebase.region,
  };
  return Object.entries(settings)
    .filter(([, value]) => value.trim() === '')
    .map(([path]) => path);
};
