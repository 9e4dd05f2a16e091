import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {RowGroup} from '../../components/Card';
import {GradientBackground} from '../../components/GradientBackground';
import {Row, Stack} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {Avatar} from '../../components/Thumbnail';
import {formatDate} from '../../domain/formatting';
import {getAccountRoleLabel} from '../../domain/labels';
import {selectAccount} from '../../sync/accountSelectors';
import {RADII, SPACING} from '../../theme/tokens';
import {InvitationCodeSheet} from '../join/InvitationCodeSheet';
import {EmailSheet} from './EmailSheet';
import {NameSheet} from './NameSheet';
import {PasswordSheet} from './PasswordSheet';

function ProgramSection({account}) {
  const [isCodeOpen, setIsCodeOpen] = useState(false);
  const {role, fellowshipStart, fellowshipEnd} = account.membership;
  return (
    <Section title="Program">
      <RowGroup>
        <ListRow icon="hospital-building" title={account.program.name} subtitle={getAccountRoleLabel(account)} />
        {role === 'fellow' && (
          <ListRow
            icon="calendar-range-outline"
            title="Fellowship"
            subtitle={`${formatDate(fellowshipStart)} – ${formatDate(fellowshipEnd)}`}
          />
        )}
        <ListRow icon="swap-horizontal" title="Move to another program" onPress={() => setIsCodeOpen(true)} />
      </RowGroup>
      {isCodeOpen && <InvitationCodeSheet onDismiss={() => setIsCodeOpen(false)} />}
    </Section>
  );
}

export function ProfileScreen() {
  const account = useSelector(selectAccount);
  const [sheetName, setSheetName] = useState(null);
  const {displayName, email} = account.user;
  const closeSheet = () => setSheetName(null);

  return (
    <Screen title="Profile">
      <Row gap="lg" style={styles.header}>
        <GradientBackground />
        <Avatar name={displayName} />
        <Stack fill gap="none">
          <Text variant="subtitle" color="onGradient">
            {displayName}
          </Text>
          <Text color="onGradientMuted">{getAccountRoleLabel(account)}</Text>
        </Stack>
      </Row>
      <Section title="Account">
        <RowGroup>
          <ListRow icon="account-outline" title="Name" subtitle={displayName} onPress={() => setSheetName('name')} />
          <ListRow icon="email-outline" title="Email" subtitle={email} onPress={() => setSheetName('email')} />
          <ListRow icon="lock-outline" title="Change password" onPress={() => setSheetName('password')} />
        </RowGroup>
        {account.fellowship && (
          <Banner message="Your log stays yours after fellowship. Use an email address that you’ll keep." />
        )}
      </Section>
      {account.membership?.status === 'active' && <ProgramSection account={account} />}
      {sheetName === 'name' && <NameSheet displayName={displayName} onDismiss={closeSheet} />}
      {sheetName === 'email' && <EmailSheet onDismiss={closeSheet} />}
      {sheetName === 'password' && <PasswordSheet onDismiss={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {overflow: 'hidden', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl, borderRadius: RADII.card},
});
