import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {useOpenScreen} from '../../components/useOpenScreen';

export function LogButton() {
  const openScreen = useOpenScreen();
  return (
    <Button
      label="Log"
      accessibilityLabel="Log case"
      icon="plus"
      variant="accent"
      onPress={() => openScreen('LogCase')}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({button: {boxShadow: '0 6px 16px rgba(255, 165, 0, 0.35)'}});
