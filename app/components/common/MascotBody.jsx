import { useId } from "react";
import {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from "react-native-svg";
import { colors } from "../../theme";
import { mascotColors } from "./mascotColors";

const MIRROR_TRANSFORM = "translate(240 0) scale(-1 1)";

// Angles turn the left wing and antenna clockwise; the right ones mirror them.
const POSES = {
  idle: { wingAngle: 0, antennaAngle: 0, glowOpacity: 0.55 },
  success: { wingAngle: 16, antennaAngle: 6, glowOpacity: 0.85 },
  inactive: { wingAngle: -26, antennaAngle: -30, glowOpacity: 0.2 },
  error: { wingAngle: -14, antennaAngle: -20, glowOpacity: 0.35 },
};

/** Everything of the mascot but its face, in a 240×240 view box. */
export function MascotBody({ pose }) {
  const id = useId();
  const { wingAngle, antennaAngle, glowOpacity } = POSES[pose];
  const { abdomen, head, wing } = mascotColors;

  const leftSide = (
    <>
      <G fill={`url(#${id}wing)`} transform={`rotate(${wingAngle} 92 136)`}>
        <Ellipse cx={56} cy={118} rx={40} ry={21} transform="rotate(24 56 118)" />
        <Ellipse cx={60} cy={152} rx={27} ry={13} transform="rotate(-16 60 152)" opacity={0.7} />
      </G>
      <G transform={`rotate(${antennaAngle} 101 52)`}>
        <Path d="M101 52Q96 29 80 24" fill="none" stroke={mascotColors.antenna} strokeWidth={5} />
        <Circle cx={78} cy={23} r={17} fill={`url(#${id}glow)`} />
        <Circle cx={78} cy={23} r={8} fill={mascotColors.antennaTip} />
      </G>
    </>
  );

  return (
    <>
      <Defs>
        <RadialGradient id={`${id}glow`}>
          <Stop offset={0.35} stopColor={colors.accent} stopOpacity={glowOpacity} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id={`${id}abdomen`} cx="50%" cy="62%" r="60%">
          <Stop offset={0} stopColor={abdomen[0]} />
          <Stop offset={0.55} stopColor={abdomen[1]} />
          <Stop offset={1} stopColor={abdomen[2]} />
        </RadialGradient>
        <LinearGradient id={`${id}head`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={head[0]} />
          <Stop offset={1} stopColor={head[1]} />
        </LinearGradient>
        <LinearGradient id={`${id}wing`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={wing[0]} stopOpacity={0.95} />
          <Stop offset={1} stopColor={wing[1]} stopOpacity={0.6} />
        </LinearGradient>
      </Defs>
      <Circle cx={120} cy={160} r={80} fill={`url(#${id}glow)`} />
      {leftSide}
      <G transform={MIRROR_TRANSFORM}>{leftSide}</G>
      <Ellipse cx={120} cy={165} rx={45} ry={48} fill={`url(#${id}abdomen)`} />
      <Rect x={64} y={46} width={112} height={92} rx={46} fill={`url(#${id}head)`} />
      <G transform="rotate(-5 120 160)">
        <Rect x={94} y={135} width={16} height={10} rx={4} fill={colors.text} />
        <Rect x={86} y={140} width={68} height={44} rx={13} fill={colors.danger} />
        <Circle cx={120} cy={162} r={16} fill={colors.text} />
        <Circle cx={120} cy={162} r={11} fill={mascotColors.outline} />
        <Circle cx={124} cy={158} r={3.4} fill={wing[1]} />
        <Circle cx={144} cy={150} r={3} fill={abdomen[0]} />
        <Circle cx={85} cy={164} r={9.5} fill={mascotColors.hand} />
        <Circle cx={155} cy={164} r={9.5} fill={mascotColors.hand} />
      </G>
    </>
  );
}
