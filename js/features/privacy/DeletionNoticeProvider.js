import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {ScreenNoticeContext} from '../../components/layout/ScreenNoticeContext';
import {Banner} from '../../components/status/Banner';
import {formatLocalDate} from '../../domain/text/formatting';
import {selectAccount} from '../../sync/accountSelectors';
import {SPACING} from '../../theme/tokens';

const selectErasureTime = (state) => selectAccount(state)?.erasureAt ?? null;

function DeletionNotice({erasureAt}) {
  const openScreen = useOpenScreen();
  return (
    <View style={styles.notice}>
      <Banner
        tone="warning"
        message={`Your account will be erased on ${formatLocalDate(erasureAt)}.`}
        action={{label: 'Review', onPress: () => openScreen('Privacy')}}
      />
    </View>
  );
}

/** Shows the user's pending deletion on the screen inside it. */
export function DeletionNoticeProvider({children}) {
  const erasureAt = useSelector(selectErasureTime);
  const notice = useMemo(() => erasureAt && <DeletionNotice erasureAt={erasureAt} />, [erasureAt]);
  return <ScreenNoticeContext value={notice}>{children}</ScreenNoticeContext>;
}

const styles = StyleSheet.create({notice: {paddingBottom: SPACING.sm}});
