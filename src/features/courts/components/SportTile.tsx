import {IconTile, type IconName, type Tone} from '@/shared/design-system';

/** A sport is free text from the university, so a pattern selects the icon. */
const SPORT_ICONS: {pattern: RegExp; icon: IconName; tone: Tone}[] = [
  {pattern: /tennis|padel|pickleball/i, icon: 'tennisball', tone: 'brand'},
  {pattern: /squash|racquet|racket/i, icon: 'tennisball', tone: 'purple'},
  {pattern: /basketball|netball/i, icon: 'basketball', tone: 'orange'},
  {
    pattern: /rugby|american football/i,
    icon: 'american-football',
    tone: 'amber',
  },
  {pattern: /football|soccer|futsal|handball/i, icon: 'football', tone: 'blue'},
  {pattern: /baseball|softball|cricket/i, icon: 'baseball', tone: 'pink'},
];
const DEFAULT_ICON = {icon: 'trophy', tone: 'cyan'} as const;

interface SportTileProps {
  sport: string;
}

export const SportTile = ({sport}: SportTileProps) => {
  const {icon, tone} =
    SPORT_ICONS.find(({pattern}) => pattern.test(sport)) ?? DEFAULT_ICON;
  return <IconTile icon={icon} tone={tone} />;
};
