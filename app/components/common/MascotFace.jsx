import { Circle, Ellipse, Path } from "react-native-svg";
import { colors } from "../../theme";
import { mascotColors } from "./mascotColors";

function Line({ path, color = mascotColors.outline }) {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={4.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

const OPEN_EYES = (
  <>
    <Ellipse cx={99} cy={88} rx={15} ry={17} fill={colors.white} />
    <Ellipse cx={141} cy={88} rx={15} ry={17} fill={colors.white} />
    <Circle cx={101} cy={90} r={10} fill={mascotColors.outline} />
    <Circle cx={139} cy={90} r={10} fill={mascotColors.outline} />
    <Circle cx={105} cy={85.5} r={3.6} fill={colors.white} />
    <Circle cx={143} cy={85.5} r={3.6} fill={colors.white} />
  </>
);

const CLOSED_EYES = <Line path="M87 90Q99 101 111 90M129 90Q141 101 153 90" />;

const EXPRESSIONS = {
  idle: (
    <>
      {OPEN_EYES}
      <Path
        d="M108 110Q120 113 132 110Q130 124 120 124Q110 124 108 110Z"
        fill={mascotColors.outline}
      />
      <Path d="M113 121Q120 115 127 121Q120 127 113 121Z" fill={mascotColors.tongue} />
    </>
  ),
  success: (
    <>
      <Line path="M87 92Q99 74 111 92M129 92Q141 74 153 92" />
      <Path
        d="M102 104Q120 108 138 104Q136 128 120 128Q104 128 102 104Z"
        fill={mascotColors.outline}
      />
      <Path d="M110 123Q120 113 130 123Q120 132 110 123Z" fill={mascotColors.tongue} />
    </>
  ),
  inactive: (
    <>
      {CLOSED_EYES}
      <Ellipse cx={120} cy={116} rx={5} ry={6} fill={mascotColors.outline} />
      <Line path="M192 66h11l-11 13h11M210 36h16l-16 19h16" color={colors.blue} />
    </>
  ),
  error: (
    <>
      {OPEN_EYES}
      <Line path="M86 69Q98 68 107 61M154 69Q142 68 133 61M110 121Q120 111 130 121" />
    </>
  ),
};

export function MascotFace({ pose }) {
  return (
    <>
      <Ellipse cx={82} cy={109} rx={8} ry={5} fill={mascotColors.cheek} />
      <Ellipse cx={158} cy={109} rx={8} ry={5} fill={mascotColors.cheek} />
      {EXPRESSIONS[pose]}
    </>
  );
}

/** Covers the open eyes during a blink. */
export function MascotEyelids() {
  return (
    <>
      <Ellipse cx={99} cy={88} rx={16} ry={18} fill={mascotColors.eyelid} />
      <Ellipse cx={141} cy={88} rx={16} ry={18} fill={mascotColors.eyelid} />
      {CLOSED_EYES}
    </>
  );
}
