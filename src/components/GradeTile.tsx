import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Grade } from '@/domain/scheduling/card-state';
import { GRADE_TONES } from '@/theme/colors';
import { radius, spacing } from '@/theme/layout';

import { AppText } from './AppText';
import { RaisedSurface } from './RaisedSurface';

interface GradeTileProps {
  grade: Grade;
  caption?: string;
  /** Without an outline, so that it does not look tappable. */
  isFlat?: boolean;
  isPressed?: boolean;
}

export function GradeTile({ grade, caption, isFlat, isPressed }: GradeTileProps): ReactNode {
  const { label, fill, tint, text } = GRADE_TONES[grade];
  const outline = isFlat ? tint : fill;

  return (
    <RaisedSurface
      surfaceColors={{ face: tint, outline, edge: outline }}
      borderRadius={radius.button}
      isPressed={isPressed}

      faceStyle={styles.face}
    >
      <AppText variant="rowTitle" color={text}>
        {label}
      </AppText>
      {caption !== undefined && (
        <AppText variant="pill" color={text}>
          {caption}
        </AppText>
      )}
    </RaisedSurface>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.sm + 2 },
});
