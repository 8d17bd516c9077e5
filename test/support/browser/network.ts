import assert from 'node:assert';
import path from 'node:path';

import type {APIResponse, Page, Request, Route} from 'playwright-core';

import type {CallableName} from '@contract';

import {waitFor} from './waitFor';

const isBackendUrl = (url: URL) =>
  url.protocol.startsWith('http') && url.origin !== process.env.PREVIEW_ORIGIN;

const toCall = (request: Request) => ({
  name: path.posix.basename(request.url()),
  data: request.postDataJSON()?.data,
});

/** Records the requests of `page`, and injects network faults. */
export const observeNetwork = (page: Page, functionsPort?: number) => {
  const requests: Request[] = [];
  page.on('request', request => {
    if (isBackendUrl(new URL(request.url()))) {
      requests.push(request);
    }
  });

  const interceptNextReply = (
    name: CallableName,
    onReply: (route: Route, response: APIResponse) => unknown,
  ) =>
    page.route(
      `**/${name}`,
      async route => onReply(route, await route.fetch()),
      {times: 1},
    );

  return {
    /** The URL of every request that did not go to the preview's server. */
    listRequestUrls: () => requests.map(request => request.url()),

    /** The callable requests so far, oldest first. */
    listCalls: (name?: CallableName) =>
      requests
        .filter(
          request => Number(new URL(request.url()).port) === functionsPort,
        )
        .map(toCall)
        .filter(call => name === undefined || call.name === name),

    /** The server handles the next call, and then the connection resets. */
    dropNextReply: (name: CallableName) =>
      interceptNextReply(name, route => route.abort('connectionreset')),

    /** The server handles the next call, and its reply waits for `release`. */
    holdNextReply: async (name: CallableName) => {
      let sendReply: (() => Promise<void>) | undefined;
      await interceptNextReply(name, (route, response) => {
        sendReply = () => route.fulfill({response});
      });
      const waitUntilHeld = () =>
        waitFor(() => assert(sendReply, `No ${name} call was answered`));
      const release = async () => {
        await waitUntilHeld();
        await sendReply?.();
      };
      return {waitUntilHeld, release};
    },

    /** The phone stays online, but no later request reaches the server. */
    hangNetwork: () => page.route(isBackendUrl, () => {}),
  };
};
