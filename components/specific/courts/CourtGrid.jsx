import { useDeferredValue } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { MIN_COURT_TILE_WIDTH } from '../../../constants/layout.js';
import { useFontScale } from '../../../context/TextScaleContext.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { selectColumnCount } from '../../../domain/selectors/sessions.js';
import { useSession } from '../../../hooks/useAppStore.js';
import { useLayoutSize } from '../../../hooks/useLayoutSize.js';

import CourtTile from './CourtTile.jsx';

const GAP = 10;
const PADDING = { horizontal: 16, minHorizontal: 6, vertical: 12 };
/** Further tiles follow in a background render, so that a large hall opens as fast as a small one. */
const INITIAL_TILE_COUNT = 6;
const MAX_TILE_WIDTH = 380;
const MIN_TILE_HEIGHT = 200;
const MAX_ASPECT_RATIO = 1.9;
/** Left free under the courts when they fit, so that a toast covers none of them. */
const TOAST_CLEARANCE = 56;

function clamp(value, min, max) {
  return Math.floor(Math.max(min, Math.min(max, value)));
}

/** Tiles share the viewport where they can, and keep their minimum size where they cannot. */
function computeTileSize(viewport, columnCount, rowCount, fontScale) {
  const minSizeScale = (1 + fontScale) / 2;
  const sharedWidth = (viewport.width - 2 * PADDING.horizontal + GAP) / columnCount - GAP;
  const sharedHeight =
    (viewport.height - 2 * PADDING.vertical - TOAST_CLEARANCE + GAP) / rowCount - GAP;
  const width = clamp(sharedWidth, MIN_COURT_TILE_WIDTH * minSizeScale, MAX_TILE_WIDTH);
  const height = clamp(sharedHeight, MIN_TILE_HEIGHT * minSizeScale, width * MAX_ASPECT_RATIO);
  return { width, height };
}

/** The courts as they lie in the hall. The grid scrolls in both directions. */
export default function CourtGrid() {
  const { tw } = useTheme();
  const windowSize = useWindowDimensions();
  const fontScale = useFontScale();
  const [viewport, updateViewport] = useLayoutSize(windowSize);
  const courtIds = useSession((data) => data.courts.map((court) => court.id));
  const columnCount = useSession(selectColumnCount);
  const tileCount = useDeferredValue(courtIds.length, INITIAL_TILE_COUNT);
  const rowCount = Math.ceil(courtIds.length / columnCount);
  const tile = computeTileSize(viewport, columnCount, rowCount, fontScale);
  // One spare point keeps rounding from wrapping the last column.
  const gridWidth = columnCount * (tile.width + GAP) - GAP + 1;
  // On a narrow phone the margins give way before the grid starts to scroll.
  const canFit = gridWidth + 2 * PADDING.minHorizontal <= viewport.width;
  const paddingHorizontal = canFit ? PADDING.minHorizontal : PADDING.horizontal;
  return (
    <ScrollView onLayout={updateViewport} style={tw`flex-1`} alwaysBounceVertical={false}>
      <ScrollView
        horizontal
        nestedScrollEnabled
        alwaysBounceHorizontal={false}
        contentContainerStyle={[
          tw`grow justify-center`,
          { paddingHorizontal, paddingVertical: PADDING.vertical },
        ]}
      >
        <View style={[tw`flex-row flex-wrap`, { gap: GAP, width: gridWidth }]}>
          {courtIds.slice(0, tileCount).map((courtId) => (
            <CourtTile key={courtId} courtId={courtId} width={tile.width} height={tile.height} />
          ))}
        </View>
      </ScrollView>
    </ScrollView>
  );
}
