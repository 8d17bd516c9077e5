import {useMutation} from '@tanstack/react-query';

import type {CallableName, RequestOf} from '@contract';

import {useSession} from '../session';

/**
 * Calls `name`, then refreshes the `invalidatedNames` queries, also after a
 * failure: the request may have taken effect, or lost a race. A success stays
 * pending until the visible queries show it.
 */
export const useCallableMutation = <Name extends CallableName>(
  name: Name,
  invalidatedNames: CallableName[] = [],
) => {
  const {api, queryClient} = useSession();

  const refreshQueries = () =>
    Promise.all(
      invalidatedNames.map(invalidatedName =>
        queryClient.invalidateQueries({queryKey: [invalidatedName]}),
      ),
    );

  return useMutation({
    mutationFn: (request: RequestOf<Name>) => api.callFunction(name, request),
    onSuccess: refreshQueries,
    onError: () => {
      void refreshQueries();
    },
  });
};
