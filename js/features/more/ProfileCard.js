import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {GradientBackground} from '../../components/GradientBackground';
import {Icon} from '../../components/Icon';
import {Stack} from '../../components/Layout';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useOpenScreen} from '../../components/useOpenScreen';
import {getInitials} from '../../domain/attendingNames';
import {joinDetails} from '../../domain/formatting';
import {getAccountRoleLabel} from '../../domain/labels';
import {selectAccount} from '../../sync/accountSelectors';
import {useTheme} from '../../theme/theme';
import {RADII, SPACING} from '../../theme/tokens';

export function ProfileCard() {
  const {colors} = useTheme();
  const openScreen = useOpenScreen();
  const account = useSelector(selectAccount);
  const {displayName, email} = account.user;
  const role = joinDetails(
    getAccountRoleLabel(account),
    account.membership?.status === 'active' && account.program.name,
  );
  return (
    <Touchable accessibilityHint="Opens your profile" onPress={() => openScreen('Profile')} style={styles.card}>
      <GradientBackground />
      <View aria-hidden style={[styles.avatar, {backgroundColor: colors.onGradientMuted}]}>
        <Text variant="subtitle" weight="bold" color="gradientEnd" allowFontScaling={false}>
          {getInitials(displayName)}
        </Text>
      </View>
      <Stack fill gap="none">
        <Text variant="subtitle" color="onGradient">
          {displayName}
        </Text>
        <Text variant="caption" color="onGradientMuted">
          {role}
        </Text>
        <Text variant="caption" color="onGradientMuted" numberOfLines={1}>
          {email}
        </Text>
      </Stack>
      <Icon name="chevron-right" color="onGradient" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    overflow: 'hidden',
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
  avatar: {width: 52, height: 52, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill},
});
