import {useContext, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import packageManifest from '../../../package.json';
import {Logo} from '../../components/content/Logo';
import {Text} from '../../components/content/Text';
import {MenuContext, useOpenScreen} from '../../components/hooks/useOpenScreen';
import {RowGroup} from '../../components/layout/Card';
import {Columns, Stack} from '../../components/layout/Layout';
import {Screen} from '../../components/layout/Screen';
import {ListRow} from '../../components/lists/ListRow';
import {Banner} from '../../components/status/Banner';
import {DISCLAIMER} from '../../domain/text/labels';
import {usePermission} from '../../session/usePermission';
import {useServices} from '../../state/services';
import {selectAccount} from '../../sync/accountSelectors';
import {useIsWideLayout} from '../../theme/theme';
import {SPACING} from '../../theme/tokens';
import {ProfileCard} from '../account/ProfileCard';
import {useUnreadAnnouncements} from '../announcements/useUnreadAnnouncements';
import {LockSwitchRow, useHasLockSwitch} from '../lock/LockSwitchRow';
import {PermissionBanner} from '../notifications/PermissionBanner';
import {useUnreadCount} from '../notifications/useUnreadCount';
import {SignOutSheet} from '../signOut/SignOutSheet';
import {LinkRow} from './LinkRow';
import {listRoleLinks} from './roleLinks';

function RoleRows() {
  const {permissions} = useSelector(selectAccount);
  const {tabNames, sideMenuNames} = useContext(MenuContext);
  const links = listRoleLinks(permissions, useIsWideLayout() ? sideMenuNames : tabNames);
  return (
    links.length > 0 && (
      <RowGroup>
        {links.map((link) => (
          <LinkRow key={link.screenName} {...link} />
        ))}
      </RowGroup>
    )
  );
}

function NewsRows() {
  const unreadCount = useUnreadCount();
  const {announcement, whatsNew} = useUnreadAnnouncements();
  return (
    <RowGroup>
      <LinkRow title="Notifications" icon="bell-outline" screenName="Notifications" unreadCount={unreadCount} />
      <LinkRow title="Announcements" icon="bullhorn-outline" screenName="Announcements" unreadCount={announcement} />
      <LinkRow
        title="What’s New"
        icon="creation-outline"
        screenName="Announcements"
        params={{kind: 'whats_new'}}
        unreadCount={whatsNew}
      />
    </RowGroup>
  );
}

function SettingRows() {
  const hasLockSwitch = useHasLockSwitch();
  return (
    <RowGroup>
      <LinkRow title="Notification settings" icon="bell-cog-outline" screenName="NotificationSettings" />
      {hasLockSwitch && <LockSwitchRow />}
      <LinkRow title="Privacy and data" icon="shield-account-outline" screenName="Privacy" />
    </RowGroup>
  );
}

function SignOutRow() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow icon="logout" title="Sign out" color="error" trailing={null} onPress={() => setIsSheetOpen(true)} />
      </RowGroup>
      {isSheetOpen && <SignOutSheet onDismiss={() => setIsSheetOpen(false)} />}
    </>
  );
}

function AppFooter() {
  return (
    <Stack gap="sm" style={styles.footer}>
      <Logo size={36} color="brand" />
      <Text variant="caption" weight="semibold" color="textMuted">
        Version {packageManifest.version}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {DISCLAIMER}
      </Text>
    </Stack>
  );
}

/** The app team's pages exist only on the website, which leaves an admin with only this screen in the phone app. */
function AdminWebsiteNotice() {
  const {clientType} = useServices();
  const isAdmin = usePermission('administer_app');
  return (
    isAdmin &&
    clientType === 'app' && (
      <Banner message="Sign in on the Plana website to manage programs, posts and privacy requests." />
    )
  );
}

export function MoreScreen() {
  const openScreen = useOpenScreen();
  return (
    <Screen title="More" width="full">
      <ProfileCard onPress={() => openScreen('Profile')} />
      <AdminWebsiteNotice />
      <PermissionBanner />
      <Columns>
        <Stack>
          <RoleRows />
          <NewsRows />
        </Stack>
        <Stack>
          <SettingRows />
          <SignOutRow />
          <AppFooter />
        </Stack>
      </Columns>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: {alignItems: 'center', paddingHorizontal: SPACING.xl, paddingTop: SPACING.md},
});
