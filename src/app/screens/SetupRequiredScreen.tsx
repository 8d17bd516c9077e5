import {MessageCard, ThemeProvider} from '@/shared/design-system';
import {campusConfig} from '@campus';

import {CenteredPage} from './CenteredPage';

interface SetupRequiredScreenProps {
  missingSettings: string[];
}

export const SetupRequiredScreen = ({
  missingSettings,
}: SetupRequiredScreenProps) => (
  <ThemeProvider brandColors={campusConfig.brandColors}>
    <CenteredPage>
      <MessageCard
        icon="construct-outline"
        tone="amber"
        title="This build has no campus yet"
        message={`Fill in these settings in campus.config.ts and build again: ${missingSettings.join(', ')}`}
      />
    </CenteredPage>
  </ThemeProvider>
);
