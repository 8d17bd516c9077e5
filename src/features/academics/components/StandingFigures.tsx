import {Figures} from '@/shared/design-system';
import {useProfile} from '@/shared/hooks';

import {formatGpa} from '../model/formatGpa';

interface StandingFiguresProps {
  hasCurrentCredits?: boolean;
}

export const StandingFigures = ({
  hasCurrentCredits = false,
}: StandingFiguresProps) => {
  const {semester} = useProfile();
  const {gpa = null, creditsEarned = 0, creditsCurrent = 0} = semester ?? {};
  const figures = [
    {label: 'GPA', value: formatGpa(gpa), tone: 'purple'},
    {label: 'Credits earned', value: creditsEarned, tone: 'blue'},
    {label: 'Credits this semester', value: creditsCurrent, tone: 'cyan'},
  ] as const;

  return <Figures figures={figures.slice(0, hasCurrentCredits ? 3 : 2)} />;
};
