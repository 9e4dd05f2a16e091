import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/content/Icon';
import {Text} from '../../../components/content/Text';
import {Card, RowGroup} from '../../../components/layout/Card';
import {ValueRow} from '../../../components/lists/ListRow';
import {Badge} from '../../../components/status/Badge';
import {Banner} from '../../../components/status/Banner';
import {formatLongDate, formatLongPeriod} from '../../../domain/documents/periods';
import {describeInvalidity, SIGNATURE_STATUS_LABELS} from '../../../domain/documents/signatureStatus';
import {SPACING, TONES} from '../../../theme/tokens';
import {SignedTotals} from '../RoleCountTable';
import {STATUS_STYLES} from '../statusStyles';

/** @param {{verification: import('../../../api/types').Schemas['Verification']}} props */
export function VerificationResult({verification}) {
  const {icon, tone} = STATUS_STYLES[verification.status];
  const invalidity = describeInvalidity(verification);
  return (
    <>
      <Card style={styles.card}>
        <Icon name={icon} size={56} color={TONES[tone].foreground} />
        <View>
          <Badge label={SIGNATURE_STATUS_LABELS[verification.status]} tone={tone} />
        </View>
        <Text variant="title" align="center" role="heading" aria-level={2}>
          {verification.fellowName}
        </Text>
        <Text color="textMuted" align="center">
          {`${verification.programName}\n${formatLongPeriod(verification)}`}
        </Text>
      </Card>
      {invalidity && <Banner tone={tone} message={`${invalidity} Ask the fellow for a current signed log.`} />}
      <RowGroup>
        <ValueRow icon="doctor" label="Signed by" value={`${verification.signerName}, director`} />
        <ValueRow icon="calendar-check-outline" label="Signed on" value={formatLongDate(verification.signedDate)} />
      </RowGroup>
      <SignedTotals totals={verification.totals} />
      <Text variant="caption" color="textMuted" align="center">
        The fellow entered these cases and the program director signed them. Plana is not affiliated with ASRS or AUPO.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({card: {alignItems: 'center', gap: 6, paddingVertical: SPACING.xl}});
