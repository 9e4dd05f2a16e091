import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {FIELD_RADIUS} from '../../../domain/games/geometry';
import {VIGNETTE} from './fundusArtwork';
import {FieldScaleContext, Sprite} from './Sprite';

const PREVIEW_ZOOM = 1.7;

/** The circular view into the eye, `size` points wide. It clips `children`, and does not clip `overlay`. */
export function EyeField({size, zoom = 1, overlay, children}) {
  const fieldScale = size / (2 * FIELD_RADIUS);
  return (
    <View aria-hidden>
      <FieldScaleContext value={fieldScale}>
        <View style={[styles.aperture, {width: size, height: size, borderRadius: size / 2}]}>
          <FieldScaleContext value={fieldScale * zoom}>{children}</FieldScaleContext>
          <Sprite artwork={VIGNETTE} />
        </View>
        {overlay}
      </FieldScaleContext>
    </View>
  );
}

export const GamePreview = memo(({game, size}) => (
  <EyeField size={size} zoom={PREVIEW_ZOOM}>
    <game.Preview />
  </EyeField>
));

const styles = StyleSheet.create({aperture: {overflow: 'hidden', backgroundColor: '#4a120b'}});
