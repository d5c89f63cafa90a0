import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type GridLayout, TILE_GAP } from './gridLayout';

interface TileGridProps {
  layout: GridLayout;
  /** Short rows are otherwise centred. */
  fromLeft?: boolean;
  children: ReactElement[];
}

/** Tiles take shares of the width, so none overflows while a rotation is still being measured. */
export function TileGrid(props: TileGridProps): ReactElement {
  const { columns, rows } = props.layout;
  const cell = { width: `${100 / columns}%`, padding: TILE_GAP / 2 } as const;
  return (
    <View style={{ margin: -TILE_GAP / 2 }}>
      {rows.map((count, row) => {
        const first = rows.slice(0, row).reduce((sum, earlier) => sum + earlier, 0);
        return (
          <View key={row} className={`flex-row ${props.fromLeft ? '' : 'justify-center'}`}>
            {props.children.slice(first, first + count).map((tile) => (
              <View key={tile.key} style={cell}>
                {tile}
              </View>
            ))}
          </View>
        );
      })}
    </View>
  );
}
