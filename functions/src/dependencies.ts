import type {CampusConfig} from '@contract';

import type {Store} from './store';

/** The bundled browser code of the pass page. */
export interface PassPageAssets {
  script: string;
  styles: string;
}

/** What an entry point hands to `createFunctions`. */
export interface Dependencies {
  store: Store;
  campus: Pick<CampusConfig, 'name' | 'timeZone' | 'brandColors'>;
  getNowMs: () => number;
  /** A function, because a secret has no value until a request arrives. */
  getSigningSecret: () => string;
  /** `requestHost` is the Host header of the callable request. */
  getPassPageUrl: (requestHost: string) => string;
  loadPassPageAssets: () => Promise<PassPageAssets>;
}
