import Svg, { Path } from 'react-native-svg';
import { getSignatureSize, INK_COLOUR, STROKE_WIDTH } from '@/models/signature';

export function InkPath({ pathData }: { pathData: string }) {
  return (
    <Path
      d={pathData}
      fill="none"
      stroke={INK_COLOUR}
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** Fits the signature into its parent. */
export function SignatureImage({ strokesSvg }: { strokesSvg: string }) {
  const { width, height } = getSignatureSize(strokesSvg);
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      <InkPath pathData={strokesSvg} />
    </Svg>
  );
}
