import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {Icon} from '../../components/content/Icon';
import {Text} from '../../components/content/Text';
import {Card} from '../../components/layout/Card';
import {GradientBackground} from '../../components/layout/GradientBackground';
import {Stack} from '../../components/layout/Layout';
import {MessageCard} from '../../components/status/MessageCard';
import {formatLongDate, formatLongPeriod} from '../../domain/documents/periods';
import {describeInvalidity, SIGNATURE_STATUS_LABELS} from '../../domain/documents/signatureStatus';
import {useTheme} from '../../theme/theme';
import {SPACING} from '../../theme/tokens';
import {STATUS_STYLES} from './statusStyles';

function FundusPattern() {
  const {colors} = useTheme();
  const stroke = {fill: 'none', stroke: colors.onGradient, strokeOpacity: 0.09, strokeWidth: 11};
  return (
    <View aria-hidden style={styles.pattern}>
      <Svg width={150} height={180} viewBox="0 0 150 180">
        <Circle cx="108" cy="46" r="96" {...stroke} />
        <Circle cx="118" cy="46" r="55" {...stroke} />
        <Circle cx="63" cy="46" r="13" {...stroke} />
        <Circle cx="124" cy="46" r="13" fill={colors.accent} />
      </Svg>
    </View>
  );
}

function InvalidSignatureCard({signedLog}) {
  const {status, signerName, signedDate, revocationReason} = signedLog;
  return (
    <MessageCard
      {...STATUS_STYLES[status]}
      title={SIGNATURE_STATUS_LABELS[status]}
      message={describeInvalidity(signedLog)}>
      {Boolean(revocationReason) && <Text>“{revocationReason}”</Text>}
      <Text variant="caption" color="textMuted">
        Signed by {signerName} on {formatLongDate(signedDate)}, for cases from {formatLongPeriod(signedLog)}.
      </Text>
    </MessageCard>
  );
}

export function SignatureCard({signedLog}) {
  if (signedLog.status !== 'valid') {
    return <InvalidSignatureCard signedLog={signedLog} />;
  }
  return (
    <Card style={styles.card}>
      <GradientBackground />
      <FundusPattern />
      <Icon name="check-decagram" size={42} color="accent" />
      <Text variant="title" color="onGradient" role="heading" aria-level={2} style={styles.title}>
        Signed by {signedLog.signerName}
      </Text>
      <Stack gap="none">
        <Text variant="caption" color="onGradientMuted">
          Program director · {formatLongDate(signedLog.signedDate)}
        </Text>
        <Text variant="caption" color="onGradientMuted">
          Cases from {formatLongPeriod(signedLog)}
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, padding: 20, overflow: 'hidden'},
  pattern: {position: 'absolute', top: 0, right: 0},
  title: {fontSize: 24, lineHeight: 30},
});
