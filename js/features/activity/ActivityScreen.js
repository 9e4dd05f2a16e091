import {createSelector} from '@reduxjs/toolkit';
import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {getErrorMessage, logError} from '../../api/ApiError';
import {Text} from '../../components/content/Text';
import {Button} from '../../components/controls/Button';
import {Pill} from '../../components/controls/Pill';
import {Columns, Grid, Stack} from '../../components/layout/Layout';
import {Screen} from '../../components/layout/Screen';
import {useToast} from '../../components/status/Toast';
import {ACTIVITY_LABELS} from '../../domain/activities/activities';
import {getDateBounds, validateRecordDate} from '../../domain/cases/caseValidation';
import {countCasesAndActivities} from '../../domain/progress/figures';
import {formatRelativeDate} from '../../domain/text/formatting';
import {selectToday} from '../../state/deviceSlice';
import {selectFellowship} from '../../sync/accountSelectors';
import {selectLogSummary} from '../../sync/figureSelectors';
import {selectIsLogComplete} from '../../sync/statusSelectors';
import {requestSync} from '../../sync/syncEngine';
import {useIsWideLayout} from '../../theme/theme';
import {RADII} from '../../theme/tokens';
import {FellowshipDatesBanner} from '../caseForm/FellowshipDatesBanner';
import {RecordDateSheet} from '../caseForm/RecordDateSheet';
import {SyncBanner} from '../syncStatus/SyncBanner';
import {ActivityExportMenu} from './ActivityExportMenu';
import {ActivityTile} from './ActivityTile';
import {AddSeveralSheet} from './AddSeveralSheet';
import {LatestActivities} from './LatestActivities';
import {useLogActivities} from './useLogActivities';

const selectTileCounts = createSelector([selectLogSummary], (summary) =>
  Object.fromEntries(Object.keys(ACTIVITY_LABELS).map((type) => [type, countCasesAndActivities(summary, type).total])),
);

export function ActivityScreen({navigation}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const isWide = useIsWideLayout();
  const today = useSelector(selectToday);
  const fellowship = useSelector(selectFellowship);
  const counts = useSelector(selectTileCounts, shallowEqual);
  const isLogComplete = useSelector(selectIsLogComplete);
  const logActivities = useLogActivities();
  const [chosenDate, setChosenDate] = useState(null);
  const [lastType, setLastType] = useState(null);
  const [openSheet, setOpenSheet] = useState(null);
  const date = chosenDate ?? getDateBounds(fellowship, today).maximumDate;

  // A chosen date applies to this visit only, so that a later tap is not silently backdated.
  useEffect(() => {
    function resetChoices() {
      setChosenDate(null);
      setLastType(null);
    }
    resetChoices();
    return navigation.addListener('blur', resetChoices);
  }, [navigation, today]);

  // Each tap counts, so this does not use useAsyncAction, which ignores a tap while the previous one is saving.
  async function logActivity(type) {
    const dateError = validateRecordDate(date, fellowship, today);
    if (dateError) {
      showToast({message: dateError, isError: true});
      return;
    }
    try {
      await logActivities({type, date, count: 1});
      setLastType(type);
    } catch (error) {
      logError(error);
      showToast({message: getErrorMessage(error), isError: true});
    }
  }

  const dateLabel = formatRelativeDate(date, today);
  const actions = (
    <>
      <Pill
        role="button"
        label={dateLabel}
        accessibilityLabel={`Date: ${dateLabel}`}
        trailingIcon="chevron-down"
        isSelected={date !== today}
        onPress={() => setOpenSheet('date')}
      />
      <ActivityExportMenu />
    </>
  );

  return (
    <Screen title="Activity" width="full" actions={actions} onRefresh={() => dispatch(requestSync())}>
      <SyncBanner />
      <FellowshipDatesBanner />
      <Columns>
        <Stack>
          <Text variant="caption" color="textMuted" style={isWide && styles.wideHint}>
            Tap to log one. Use Add several for a clinic.
          </Text>
          <Grid columnCount={2}>
            {Object.keys(ACTIVITY_LABELS).map((type) => (
              <ActivityTile
                key={type}
                type={type}
                count={isLogComplete ? counts[type] : null}
                isHighlighted={type === lastType}
                onPress={() => logActivity(type)}
              />
            ))}
            <Button
              isCompact
              label="Add several"
              icon="playlist-plus"
              variant="outlined"
              onPress={() => setOpenSheet('several')}
              style={styles.addSeveral}
            />
          </Grid>
        </Stack>
        <LatestActivities />
      </Columns>
      {openSheet === 'date' && (
        <RecordDateSheet value={date} onSelect={setChosenDate} onDismiss={() => setOpenSheet(null)} />
      )}
      {openSheet === 'several' && <AddSeveralSheet initialDate={date} onDismiss={() => setOpenSheet(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Aligns the tiles with the card below the History heading.
  wideHint: {paddingTop: 14},
  addSeveral: {flexGrow: 1, borderRadius: RADII.tile},
});
