import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';

/** It floats above a phone's screen, and is a header action in the wide layout, where it would cover a column. */
export function LogButton({isFloating = false}) {
  const openScreen = useOpenScreen();
  return (
    <Button
      label={isFloating ? 'Log' : 'Log case'}
      accessibilityLabel="Log case"
      icon="plus"
      variant="accent"
      isCompact={!isFloating}
      onPress={() => openScreen('LogCase')}
      style={isFloating && styles.floating}
    />
  );
}

const styles = StyleSheet.create({floating: {boxShadow: '0 6px 16px rgba(255, 165, 0, 0.35)'}});
