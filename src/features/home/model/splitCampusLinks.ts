import type {QuickLink} from '@contract';

const PORTAL_LABEL_PATTERN = /^(student |university )?portal$/i;

/**
 * Separates the portal from the other links. The imported links need not
 * include it, so it defaults to `publicPortalUrl`.
 */
export const splitCampusLinks = (
  quickLinks: QuickLink[],
  publicPortalUrl: string,
) => {
  const portalLink = quickLinks.find(
    ({label, url}) =>
      url === publicPortalUrl || PORTAL_LABEL_PATTERN.test(label),
  ) ?? {id: 'public-portal', label: 'Portal', url: publicPortalUrl};

  return {
    portalLink,
    otherLinks: quickLinks.filter(link => link !== portalLink),
  };
};
