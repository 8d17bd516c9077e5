import Svg, {Path} from 'react-native-svg';

interface BrandMarkProps {
  size: number;
  color: string;
}

/** The drawing in assets/mark.svg. */
export const BrandMark = ({size, color}: BrandMarkProps) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64" fill={color}>
    <Path d="M15 3h8l9 13.5L41 3h8L36 22.5h-8z" />
    <Path
      fillRule="evenodd"
      d="M22 25h20a6 6 0 0 1 6 6v24a6 6 0 0 1-6 6H22a6 6 0 0 1-6-6V31a6 6 0 0 1 6-6zm7 3.5a1.5 1.5 0 0 0 0 3h6a1.5 1.5 0 0 0 0-3zm3 7.5a5 5 0 1 0 0 10 5 5 0 0 0 0-10zm-9 20h18c0-5-4-8-9-8s-9 3-9 8z"
    />
  </Svg>
);
