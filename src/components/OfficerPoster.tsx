import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import poster from '@assets/officer-poster.png';

/** The frame on which every officer video starts and ends. It covers its parent. */
export function OfficerPoster(): ReactNode {
  return (
    <Image source={poster} resizeMode="cover" fadeDuration={0} style={styles.poster} aria-hidden />
  );
}

const styles = StyleSheet.create({
  poster: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' },
});
