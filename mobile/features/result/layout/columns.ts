import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/components/layout/pageMetrics';

import type { PageEdges } from './PanelPage';

const TWO_COLUMNS_FROM = 560;
const WIDEST_PAGE = 1400;
const SIDE_COLUMN = { share: 0.42, least: 294, most: 460 };

export interface Columns {
  /** The width of the summary's own column, or null when it stands above the panel. */
  sideWidth: number | null;
  sideEdges: PageEdges;
  panelEdges: PageEdges;
  panelWidth: number;
}

/** Widths are worked out, not measured, so that a panel's first frame is already right. */
export function useColumns(hasPanels: boolean): Columns {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const spare = Math.max(width - WIDEST_PAGE, 0) / 2;
  const paddingLeft = insets.left + GUTTER + spare;
  const paddingRight = insets.right + GUTTER + spare;
  const edges = { paddingLeft, paddingRight, paddingBottom: GUTTER };
  const inner = width - paddingLeft - paddingRight;
  if (!hasPanels || width <= height || width < TWO_COLUMNS_FROM) {
    return { sideWidth: null, sideEdges: edges, panelEdges: edges, panelWidth: inner };
  }

  const { share, least, most } = SIDE_COLUMN;
  const side = Math.round(Math.min(Math.max(share * inner, least), most));
  return {
    sideWidth: paddingLeft + side + GUTTER / 2,
    sideEdges: { ...edges, paddingRight: GUTTER / 2 },
    panelEdges: { paddingLeft: GUTTER / 2, paddingRight, paddingBottom: GUTTER + insets.bottom },
    panelWidth: inner - side - GUTTER,
  };
}
