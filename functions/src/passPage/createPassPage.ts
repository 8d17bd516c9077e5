import {onRequest} from 'firebase-functions/https';
import * as z from 'zod';

import type {Dependencies} from '../dependencies';
import {buildPassView} from './buildPassView';
import {renderDocument} from './renderDocument';
import {readPassSubject} from '../scans/readScanDocuments';
import type {PassSubject} from '../scans/types';
import {readQuery, type Store} from '../store';
import {linkSecretSchema} from '../tickets/linkSecret';

const PRIVACY_HEADERS = {
  'Cache-Control': 'no-store',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

const viewRequestSchema = z.object({linkSecret: linkSecretSchema});

const findPass = async (
  store: Store,
  requestBody: unknown,
): Promise<PassSubject | null> => {
  const request = viewRequestSchema.safeParse(requestBody);
  if (!request.success) {
    return null;
  }
  const [pass] = await readQuery(
    store.guestPasses
      .where('linkSecret', '==', request.data.linkSecret)
      .limit(1),
  );
  return pass ? readPassSubject(store, pass) : null;
};

/**
 * GET returns the page, which is the same for every pass. The page then POSTs
 * the link secret and gets a `PassView`. Neither request writes anything.
 */
export const createPassPage = (dependencies: Dependencies) =>
  onRequest(async (request, response) => {
    const {store, campus} = dependencies;
    response.set(PRIVACY_HEADERS);

    if (request.method === 'GET' || request.method === 'HEAD') {
      const assets = await dependencies.loadPassPageAssets();
      const {html, contentSecurityPolicy} = renderDocument(campus, assets);
      response.set('Content-Security-Policy', contentSecurityPolicy).send(html);
    } else if (request.method === 'POST') {
      const view = buildPassView(await findPass(store, request.body), {
        nowMs: dependencies.getNowMs(),
        timeZone: campus.timeZone,
        signingSecret: dependencies.getSigningSecret(),
      });
      response.json(view);
    } else {
      response.set('Allow', 'GET, HEAD, POST').sendStatus(405);
    }
  });
