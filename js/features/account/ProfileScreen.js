import {useState} from 'react';
import {useSelector} from 'react-redux';
import {RowGroup} from '../../components/layout/Card';
import {Columns} from '../../components/layout/Layout';
import {Screen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import {ListRow} from '../../components/lists/ListRow';
import {Banner} from '../../components/status/Banner';
import {formatDate} from '../../domain/text/formatting';
import {getAccountRoleLabel} from '../../domain/text/labels';
import {selectAccount} from '../../sync/accountSelectors';
import {InvitationCodeSheet} from '../join/InvitationCodeSheet';
import {EmailSheet} from './EmailSheet';
import {NameSheet} from './NameSheet';
import {PasswordSheet} from './PasswordSheet';
import {ProfileCard} from './ProfileCard';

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

function AccountSection({account}) {
  const [sheetName, setSheetName] = useState(null);
  const {displayName, email} = account.user;
  const closeSheet = () => setSheetName(null);
  return (
    <Section title="Account">
      <RowGroup>
        <ListRow icon="account-outline" title="Name" subtitle={displayName} onPress={() => setSheetName('name')} />
        <ListRow icon="email-outline" title="Email" subtitle={email} onPress={() => setSheetName('email')} />
        <ListRow icon="lock-outline" title="Change password" onPress={() => setSheetName('password')} />
      </RowGroup>
      {account.fellowship && (
        <Banner message="Your log stays yours after fellowship. Use an email address that you’ll keep." />
      )}
      {sheetName === 'name' && <NameSheet displayName={displayName} onDismiss={closeSheet} />}
      {sheetName === 'email' && <EmailSheet onDismiss={closeSheet} />}
      {sheetName === 'password' && <PasswordSheet onDismiss={closeSheet} />}
    </Section>
  );
}

export function ProfileScreen() {
  const account = useSelector(selectAccount);
  const isMember = account.membership?.status === 'active';
  return (
    <Screen title="Profile" width={isMember ? 'full' : 'form'}>
      <ProfileCard />
      <Columns>
        <AccountSection account={account} />
        {isMember && <ProgramSection account={account} />}
      </Columns>
    </Screen>
  );
}
