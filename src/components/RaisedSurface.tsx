import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { sizes } from '@/theme/layout';

interface SurfaceColors {
  face: string;
  outline: string;
  edge: string;
}

interface RaisedSurfaceProps {
  surfaceColors: SurfaceColors;
  borderRadius: number;
  isPressed?: boolean;
  /** Fills the height of its parent. */
  fillsHeight?: boolean;
  faceStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Android draws rounded borders of unequal width badly, so the bottom edge is a view behind the face. */
export function RaisedSurface({
  surfaceColors,
  borderRadius,
  isPressed,
  fillsHeight,
  faceStyle,
  children,
}: RaisedSurfaceProps): ReactNode {
  const { face, outline, edge } = surfaceColors;
  const edgeHeight = outline === edge ? sizes.bottomEdge - sizes.outline : sizes.bottomEdge;

  return (
    <View style={[{ paddingBottom: edgeHeight }, fillsHeight && styles.filling]}>
      <View style={[styles.edge, { top: edgeHeight, borderRadius, backgroundColor: edge }]} />
      <View
        style={[
          { borderWidth: sizes.outline, borderRadius, borderColor: outline, backgroundColor: face },
          { transform: [{ translateY: isPressed ? edgeHeight : 0 }] },
          fillsHeight && styles.filling,
          faceStyle,
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  filling: { flexGrow: 1, flexShrink: 1 },
});
