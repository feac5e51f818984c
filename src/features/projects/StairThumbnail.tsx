import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { clampValue } from '@/domain/tolerance';
import { createStyleHook, RADII, usePalette } from '@/lib/theme';

const TILE_SIZE = 44;
const STAIR_SIZE = 24;
const RISERS_PER_DRAWN_STEP = 3;

/** A stair symbol with more steps for a taller stair, and a dashed one before a rise is entered. */
export function StairThumbnail({ riserCount }: { riserCount: number | null }) {
  const styles = useStyles();
  const palette = usePalette();
  const stepCount = countDrawnSteps(riserCount);
  const stepSize = STAIR_SIZE / stepCount;
  const margin = (TILE_SIZE - STAIR_SIZE) / 2;
  const stepHeight = riserCount === 1 ? STAIR_SIZE / 2 : stepSize;
  const steps = `v${-stepHeight}h${stepSize}`.repeat(stepCount);
  return (
    <View style={styles.tile}>
      <Svg aria-hidden width={TILE_SIZE} height={TILE_SIZE}>
        {/* iOS keeps a dash pattern after the prop is removed, so each style has its own key. */}
        <Path
          key={riserCount === null ? 'dashed' : 'solid'}
          d={`M${margin} ${margin + STAIR_SIZE}${steps}V${margin + STAIR_SIZE}Z`}
          fill={riserCount === null ? 'none' : palette.timber}
          stroke={palette.timberEdge}
          strokeDasharray={riserCount === null ? '2 2' : undefined}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

function countDrawnSteps(riserCount: number | null): number {
  if (riserCount === null) return 3;
  return riserCount === 1 ? 1 : clampValue(Math.ceil(riserCount / RISERS_PER_DRAWN_STEP), 2, 6);
}

const useStyles = createStyleHook((palette) => ({
  tile: { borderRadius: RADII.field, backgroundColor: palette.field },
}));
