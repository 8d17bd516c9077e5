interface BrandColors {
  /** Needs a contrast of 4.5:1 against `tint` and the theme's surfaces. */
  color: string;
  tint: string;
}

export interface CampusConfig {
  /** The university's name, as printed on the ID card. */
  name: string;
  /** An IANA location, such as `Europe/Berlin`. */
  timeZone: string;
  brandColors: {light: BrandColors; dark: BrandColors};
  /** The URLs on Guest Home, which makes no request to Firebase. */
  publicLinks: {website: string; portal: string; support: string};
  firebase: {apiKey: string; projectId: string; region: string};
}
