import { chunk } from 'es-toolkit';
import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFontScale } from '@/hooks/use-font-scale';

import { Row } from './Row';
import { Stack } from './Stack';

/** The narrowest window that fits a row of tiles at the default text size. */
const MIN_WINDOW_WIDTH = 280;

/** Gives its children equal widths. When large text needs more room, it halves the columns. */
export function TileRow({ children }: { children: ReactNode }): ReactNode {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const tiles = Children.toArray(children);
  const fitsOneRow = width >= MIN_WINDOW_WIDTH * fontScale;
  const columnCount = fitsOneRow ? tiles.length : Math.floor(tiles.length / 2);

  return (
    <Stack gap="sm">
      {chunk(tiles, Math.max(1, columnCount)).map((rowTiles, rowIndex) => (
        <Row key={rowIndex} align="stretch">
          {rowTiles.map((tile, columnIndex) => (
            <View key={columnIndex} style={styles.tile}>
              {tile}
            </View>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
});
