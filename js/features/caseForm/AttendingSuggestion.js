import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Banner} from '../../components/status/Banner';
import {listNearMatches} from '../../domain/cases/nearMatches';
import {selectAttendings} from '../../sync/accountSelectors';
import {SPACING} from '../../theme/tokens';
import {useFormContext, useFormState} from './formHooks';

const MAX_SUGGESTION_COUNT = 2;

/** Offers the faculty whom an unlinked `attendingName` resembles. The fellow can still save the name as typed. */
export function AttendingSuggestion({attendingName}) {
  const {changeValues} = useFormContext();
  const programId = useFormState((state) => state.programId);
  const attendings = useSelector((state) => selectAttendings(state, programId));
  return listNearMatches(attendingName, attendings)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({id, name}) => (
      <View key={id} style={styles.suggestion}>
        <Banner
          tone="warning"
          icon="account-question-outline"
          message={`Did you mean ${name}?`}
          action={{label: 'Use this name', onPress: () => changeValues({attendingName: name})}}
        />
      </View>
    ));
}

const styles = StyleSheet.create({suggestion: {paddingHorizontal: SPACING.md, paddingBottom: SPACING.md}});
