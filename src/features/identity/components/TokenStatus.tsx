import {AppText, Notice} from '@/shared/design-system';

import {CountdownLabel} from './CountdownLabel';
import {CountdownRing} from './CountdownRing';
import type {TokenState} from '../hooks/useRotatingToken';

interface TokenStatusProps {
  state: TokenState;
}

export const TokenStatus = ({state}: TokenStatusProps) => {
  switch (state.status) {
    case 'valid':
      return (
        <>
          <CountdownRing countdown={state.countdown} />
          <CountdownLabel countdown={state.countdown} />
        </>
      );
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
