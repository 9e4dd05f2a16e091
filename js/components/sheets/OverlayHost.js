import {Component, createContext, useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

/** `{showLayer(id, element), closeLayer(id)}` of the nearest OverlayHost. */
export const OverlayHostContext = createContext(null);

/** Null while a layer is open. Once it is closed, the function that its content calls after its exit transition. */
export const LayerExitContext = createContext(null);

/** The props of a closed layer are stale, and can refer to a deleted record. Its exit then ends early. */
class ClosedLayerBoundary extends Component {
  state = {error: null};

  static getDerivedStateFromError(error) {
    return {error};
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    if (this.state.error && !this.props.isClosed) {
      throw this.state.error;
    }
    return this.state.error ? null : this.props.children;
  }
}

function Layer({id, element, isClosed, isTopmost, onRemove}) {
  const removeLayer = useCallback(() => onRemove(id), [id, onRemove]);
  return (
    <View collapsable={false} aria-hidden={!isTopmost} style={[StyleSheet.absoluteFill, isClosed && styles.closed]}>
      <ClosedLayerBoundary isClosed={isClosed} onError={removeLayer}>
        <LayerExitContext value={isClosed ? removeLayer : null}>{element}</LayerExitContext>
      </ClosedLayerBoundary>
    </View>
  );
}

function upsertLayer(layers, layer) {
  const isKnown = layers.some(({id}) => id === layer.id);
  return isKnown ? layers.map((item) => (item.id === layer.id ? {...item, ...layer} : item)) : [...layers, layer];
}

/**
 * Draws the phone's overlays above `children`. Unlike Paper's Portal.Host, it hides everything below the topmost
 * layer from screen readers, and keeps a closed layer mounted for its exit transition.
 */
export function OverlayHost({children}) {
  const [layers, setLayers] = useState([]);
  const host = useMemo(
    () => ({
      showLayer: (id, element) => setLayers((current) => upsertLayer(current, {id, element, isClosed: false})),
      closeLayer: (id) => setLayers((current) => upsertLayer(current, {id, isClosed: true})),
    }),
    [],
  );
  const removeLayer = useCallback((id) => setLayers((current) => current.filter((layer) => layer.id !== id)), []);
  const topmostLayer = layers.findLast((layer) => !layer.isClosed);

  return (
    <OverlayHostContext value={host}>
      <View collapsable={false} aria-hidden={Boolean(topmostLayer)} style={styles.content}>
        {children}
      </View>
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} isTopmost={layer === topmostLayer} onRemove={removeLayer} />
      ))}
    </OverlayHostContext>
  );
}

const styles = StyleSheet.create({content: {flex: 1}, closed: {pointerEvents: 'none'}});
