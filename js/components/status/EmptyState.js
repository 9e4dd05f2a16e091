import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../theme/theme';
import {RADII, SPACING, TONES} from '../../theme/tokens';
import {Icon} from '../content/Icon';
import {Logo} from '../content/Logo';
import {Text} from '../content/Text';
import {Button} from '../controls/Button';
import {Stack} from '../layout/Layout';

/** An illustration, one sentence and the next action (`children`). Without `icon`, the illustration is the logo. */
export function EmptyState({icon, tone = 'brand', title, message, isCompact = false, children}) {
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  const size = isCompact ? 80 : 148;
  return (
    <Stack gap={isCompact ? 'md' : 'xl'} style={styles.container}>
      <View style={[styles.illustration, {width: size, height: size, backgroundColor: colors[background]}]}>
        {icon ? <Icon name={icon} size={size * 0.44} color={foreground} /> : <Logo size={size * 0.62} color="brand" />}
      </View>
      <Stack gap="sm" style={styles.column}>
        <Text variant={isCompact ? 'heading' : 'subtitle'} role="heading" aria-level={2} align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Stack>
      {children && <Stack style={styles.column}>{children}</Stack>}
    </Stack>
  );
}

/** Shows why content failed to load. `error` is `{status, code, message}`. */
export function ErrorState({error, isCompact, onRetry}) {
  if (error.status === 403 || error.status === 404) {
    return <EmptyState isCompact={isCompact} icon="eye-off-outline" title="Not available" message={error.message} />;
  }
  const content =
    error.code === 'offline'
      ? {icon: 'cloud-off-outline', tone: 'warning', title: 'You’re offline', message: 'This loads when you reconnect.'}
      : {icon: 'alert-circle-outline', tone: 'error', title: 'Couldn’t load this', message: error.message};
  return (
    <EmptyState isCompact={isCompact} {...content}>
      <Button label="Retry" icon="refresh" variant="outlined" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl},
  illustration: {alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill},
  column: {width: '100%', maxWidth: 320},
});
