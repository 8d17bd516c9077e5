import {getErrorMessage} from '../api';
import {MessageCard, Skeleton} from '../design-system';
import type {CallableQuery} from '../hooks';

interface QueryFallbackProps {
  query: CallableQuery<unknown>;
  errorTitle: string;
  skeletonHeights: number[];
}

/** The loading or error state of a query that has no data. */
export const QueryFallback = ({
  query,
  errorTitle,
  skeletonHeights,
}: QueryFallbackProps) =>
  query.error ? (
    <MessageCard
      icon="cloud-offline-outline"
      tone="amber"
      title={errorTitle}
      message={getErrorMessage(query.error)}
      action={{label: 'Try again', onPress: query.refetch}}
    />
  ) : (
    <Skeleton cardHeights={skeletonHeights} />
  );
