import {AppText, Notice} from '@/shared/design-system';

import {CountdownLabel} from './CountdownLabel';
import {CountdownRing} from './CountdownRing';
import {REFRESH_INTERVAL_MS, type TokenState} from '../hooks/useRotatingToken';

interface TokenStatusProps {
  state: TokenState;
}

export const TokenStatus = ({state}: TokenStatusProps) => {
  switch (state.status) {
    case 'valid': {
      const endsAtMs = state.receivedAtMs + REFRESH_INTERVAL_MS;
      return (
        <>
          <CountdownRing endsAtMs={endsAtMs} />
          <CountdownLabel endsAtMs={endsAtMs} />
        </>
      );
    }
    case 'loading':
      return (
        <AppText variant="bodySmall" color="secondary">
          Getting a code…
        </AppText>
      );
    case 'offline':
      return (
        <Notice
          kind="warning"
          icon="cloud-offline"
          message={
            state.token ? 'offline – may be refused' : 'Connect to get a code'
          }
        />
      );
    case 'refused':
      return <Notice kind="error" message={state.reason} />;
  }
};
