import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useContentWidth } from '@/hooks/use-content-width';
import { colors } from '@/theme/colors';
import { radius, sizes } from '@/theme/layout';

import { OfficerPoster } from './OfficerPoster';

const PICTURE_ASPECT_RATIO = 4 / 3;
/** The least of the picture's height that shows the whole head. */
const MIN_VISIBLE_RATIO = 0.65;
/** The share of the cropped height that is taken from the top. */
const TOP_CROP_RATIO = 0.2;

interface OfficerFrameProps {
  /** The preferred share of the window height. */
  heightRatio: number;
  /** Covers the poster exactly. */
  video?: ReactNode;
  /** Controls along the bottom edge. */
  children?: ReactNode;
}

export function OfficerFrame({ heightRatio, video, children }: OfficerFrameProps): ReactNode {
  const pictureHeight = useContentWidth() / PICTURE_ASPECT_RATIO;
  const preferredHeight = useWindowDimensions().height * heightRatio;
  const height = clamp(preferredHeight, pictureHeight * MIN_VISIBLE_RATIO, pictureHeight);
  const top = (height - pictureHeight) * TOP_CROP_RATIO;

  return (
    <View style={[styles.frame, { height }]}>
      <View style={[styles.picture, { top, height: pictureHeight }]}>
        <OfficerPoster />
        {video}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    justifyContent: 'flex-end',
    borderWidth: sizes.outline,
    borderRadius: radius.banner,
    borderColor: colors.controlOutline,
    overflow: 'hidden',
  },
  picture: { position: 'absolute', left: 0, right: 0 },
});
