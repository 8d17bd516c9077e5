import Svg, {Circle, G, Path} from 'react-native-svg';

import {FIXED_COLORS} from '@/shared/design-system';

import type {DayPeriod} from '../model/getDayPeriod';

export const SKYLINE_ASPECT_RATIO = 150 / 110;

const LIGHT_COLOR = '#FDE68A';
const SUN_POSITIONS = {morning: {cx: 44, cy: 44}, afternoon: {cx: 120, cy: 26}};

const MOON_PATH = 'M118 14a13 13 0 1 0 15 17 11 11 0 0 1-15-17z';
const STARS_PATH = 'M30 34h.1M52 18h.1M58 46h.1M102 42h.1M138 50h.1M12 56h.1';
const TREES_PATH =
  'M0 110a11 11 0 0 1 9-13 13 13 0 0 1 21-13v26zM134 110V76a13 13 0 0 1 16-5v39z';
const HALL_PATH =
  'M30 110V80h-4l10-13h34V36h-3L82 10l15 26h-3v31h34l10 13h-4v30z';
const WINDOW_LEFT_EDGES = [37, 48, 59, 100, 111, 122];
const DOOR_PATH = 'M76 110V94a6 6 0 0 1 12 0v16z';

interface CampusSkylineProps {
  dayPeriod: DayPeriod;
}

/** Drawn in translucent black and white, so it suits any brand colour behind it. */
export const CampusSkyline = ({dayPeriod}: CampusSkylineProps) => {
  const isEvening = dayPeriod === 'evening';

  return (
    <Svg width="100%" height="100%" viewBox="0 0 150 110">
      {isEvening ? (
        <G>
          <Path d={MOON_PATH} fill={LIGHT_COLOR} />
          <Path
            d={STARS_PATH}
            stroke={FIXED_COLORS.white}
            strokeWidth={2}
            strokeLinecap="round"
            opacity={0.7}
          />
        </G>
      ) : (
        <G fill={LIGHT_COLOR}>
          <Circle {...SUN_POSITIONS[dayPeriod]} r={18} opacity={0.18} />
          <Circle {...SUN_POSITIONS[dayPeriod]} r={11} />
        </G>
      )}
      <Path d={TREES_PATH} fill={FIXED_COLORS.black} opacity={0.16} />
      <Path d={HALL_PATH} fill={FIXED_COLORS.black} opacity={0.32} />
      <G
        fill={isEvening ? LIGHT_COLOR : FIXED_COLORS.white}
        opacity={isEvening ? 0.9 : 0.35}>
        {WINDOW_LEFT_EDGES.map(left => (
          <Path key={left} d={`M${left} 99v-10a2.5 2.5 0 0 1 5 0v10z`} />
        ))}
        <Path d={DOOR_PATH} />
      </G>
      <Circle cx={82} cy={50} r={7} fill={FIXED_COLORS.white} opacity={0.9} />
      <Path
        d="M82 45.5V50l3 2"
        fill="none"
        stroke={FIXED_COLORS.black}
        strokeWidth={1.2}
        strokeLinecap="round"
        opacity={0.7}
      />
    </Svg>
  );
};
