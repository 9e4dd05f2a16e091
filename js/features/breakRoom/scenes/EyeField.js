import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Circle} from 'react-native-svg';
import {FIELD_RADIUS} from '../../../domain/games/geometry';
import {DARK_COLORS} from '../../../theme/tokens';
import {VIGNETTE} from './fundusArtwork';
import {buildArtwork, FieldScaleContext, Sprite} from './Sprite';

const PREVIEW_ZOOM = 1.7;

/** It covers the corners with the screen's color, because a rounded clip of moving content is slow to draw. */
const APERTURE = buildArtwork(
  VIGNETTE.width,
  VIGNETTE.height,
  <>
    {VIGNETTE.content}
    <Circle r={1.5 * FIELD_RADIUS} fill="none" stroke={DARK_COLORS.background} strokeWidth={FIELD_RADIUS} />
  </>,
);

const getFieldScale = (size) => size / (2 * FIELD_RADIUS);

/** The circular view into the eye on the game screen, `size` points wide. It clips `children` but not `overlay`. */
export function EyeField({size, overlay, children}) {
  return (
    <View aria-hidden>
      <FieldScaleContext value={getFieldScale(size)}>
        <View style={[styles.clip, {width: size, height: size}]}>
          {children}
          <Sprite artwork={APERTURE} />
        </View>
        {overlay}
      </FieldScaleContext>
    </View>
  );
}

export const GamePreview = memo(({game, size}) => (
  <View aria-hidden style={[styles.clip, {width: size, height: size, borderRadius: size / 2}]}>
    <FieldScaleContext value={getFieldScale(size) * PREVIEW_ZOOM}>
      <game.Preview />
    </FieldScaleContext>
    <FieldScaleContext value={getFieldScale(size)}>
      <Sprite artwork={VIGNETTE} />
    </FieldScaleContext>
  </View>
));

const styles = StyleSheet.create({clip: {overflow: 'hidden'}});
