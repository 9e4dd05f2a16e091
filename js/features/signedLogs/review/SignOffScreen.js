import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useApiQuery} from '../../../api/hooks';
import {Button} from '../../../components/controls/Button';
import {PillGroup, PillScroller} from '../../../components/controls/Pill';
import {Row, Stack} from '../../../components/layout/Layout';
import {Screen} from '../../../components/layout/Screen';
import {Banner} from '../../../components/status/Banner';
import {QueryContent} from '../../../components/status/QueryContent';
import {listOptions} from '../../../domain/text/labels';
import {useIsWideLayout} from '../../../theme/theme';
import {SIGNED_LOG_SKELETON} from '../SignedLogDetail';
import {DeclineSheet} from './DeclineSheet';
import {ReviewActivities, ReviewCases} from './ReviewLists';
import {ReviewSummary} from './ReviewSummary';
import {SignSheet} from './SignSheet';

const TITLE = 'Review and sign';
const SECTION_OPTIONS = listOptions({summary: 'Summary', cases: 'Cases', activities: 'Activities'});
const SECTION_COMPONENTS = {summary: ReviewSummary, cases: ReviewCases, activities: ReviewActivities};

/** `query` has loaded. A refetch never replaces the review on screen, so the signer signs only what they have read. */
function Review({navigation, query}) {
  const [review, setReview] = useState(query.currentData);
  const [section, setSection] = useState('summary');
  const [sheetName, setSheetName] = useState(null);
  const SectionContent = SECTION_COMPONENTS[section];
  const isOutdated = review.digest !== query.currentData.digest;
  const buttonStyle = useIsWideLayout() ? styles.wideButton : styles.fill;
  const closeSheet = () => setSheetName(null);

  function restartReview() {
    setReview(query.currentData);
    setSection('summary');
  }

  const footer = isOutdated ? (
    <Stack fill gap="sm">
      <Banner tone="warning" message="This log changed while you were reviewing it. Nothing was signed." />
      <Row style={styles.buttons}>
        <Button label="Review again" icon="refresh" onPress={restartReview} style={buttonStyle} />
      </Row>
    </Stack>
  ) : (
    <Row fill style={styles.buttons}>
      <Button label="Decline" variant="subtle" onPress={() => setSheetName('decline')} style={buttonStyle} />
      <Button label="Sign" icon="draw-pen" onPress={() => setSheetName('sign')} style={buttonStyle} />
    </Row>
  );
  return (
    <Screen
      title={TITLE}
      eyebrow={review.snapshot.fellowName}
      width="full"
      isScrollable={section === 'summary'}
      footer={footer}>
      <PillScroller>
        <PillGroup label="Section" options={SECTION_OPTIONS} value={section} onChange={setSection} />
      </PillScroller>
      <QueryContent query={query}>{() => <SectionContent review={review} />}</QueryContent>
      {sheetName === 'sign' && (
        <SignSheet
          review={review}
          onSign={({id}) => navigation.replace('FellowSignedLog', {attestationId: id})}
          onOutdated={() => query.refetch().unwrap().then(closeSheet)}
          onDismiss={closeSheet}
        />
      )}
      {sheetName === 'decline' && (
        <DeclineSheet request={review.request} onDecline={navigation.goBack} onDismiss={closeSheet} />
      )}
    </Screen>
  );
}

export function SignOffScreen({navigation, route}) {
  const {requestId} = route.params;
  const query = useApiQuery('/program/sign-off-requests/{requestId}', {path: {requestId}});
  if (query.currentData) {
    return <Review key={requestId} navigation={navigation} query={query} />;
  }
  return (
    <Screen title={TITLE} width="full" onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={SIGNED_LOG_SKELETON} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: {justifyContent: 'flex-end'},
  fill: {flex: 1},
  wideButton: {minWidth: 160},
});
