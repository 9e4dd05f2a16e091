import {createContext, memo, useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';

/** The number of points per field unit. */
export const FieldScaleContext = createContext(1);

/** Returns a drawing for a Sprite. `content` is SVG around the origin, and the sizes are in field units. */
export const createArtwork = (width, height, content) => ({width, height, content});

const Artwork = memo(({artwork: {width, height, content}}) => (
  <Svg width="100%" height="100%" viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
    {content}
  </Svg>
));

/**
 * Draws `artwork`, then `children`, at a position relative to the center of the parent sprite or of the field.
 * A frame changes only this view's transform and opacity, so the SVG is not rendered again.
 */
export const Sprite = memo(({artwork, x = 0, y = 0, rotation = 0, scale = 1, opacity = 1, testID, children}) => {
  const fieldScale = useContext(FieldScaleContext);
  const width = artwork.width * fieldScale;
  const height = artwork.height * fieldScale;
  const transform = [
    {translateX: x * fieldScale - width / 2},
    {translateY: y * fieldScale - height / 2},
    {rotate: `${rotation.toFixed(1)}deg`},
    {scale},
  ];
  return (
    <View testID={testID} style={[styles.sprite, {width, height, opacity, transform}]}>
      <Artwork artwork={artwork} />
      {children}
    </View>
  );
});

const styles = StyleSheet.create({
  // With `willChange`, a browser moves the sprite without repainting the fundus behind it.
  sprite: {position: 'absolute', left: '50%', top: '50%', willChange: 'transform'},
});
