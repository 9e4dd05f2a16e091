import {useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {combineQueries} from '../../../api/combineQueries';
import {useApiQuery} from '../../../api/hooks';
import {Button} from '../../../components/controls/Button';
import {RowGroup} from '../../../components/layout/Card';
import {Screen} from '../../../components/layout/Screen';
import {Section} from '../../../components/layout/Section';
import {EmptyState} from '../../../components/status/EmptyState';
import {QueryContent} from '../../../components/status/QueryContent';
import {ALL_DATES} from '../../../domain/calendar/dateRanges';
import {ShareSignedPdfButton} from '../ShareSignedPdfButton';
import {SIGNED_LOG_SKELETON, SignedLogDetail} from '../SignedLogDetail';
import {SignedLogRow} from '../SignedLogRow';
import {RequestCard} from './RequestCard';
import {RequestSheet} from './RequestSheet';
import {VerificationLinkCard} from './VerificationLinkCard';

const NO_LOGS = {requests: [], signedLogs: []};

const findShownLog = (signedLogs, attestationId) =>
  signedLogs.find(({id}) => id === attestationId) ?? signedLogs.find(({status}) => status === 'valid') ?? signedLogs[0];

function Introduction({hasRequest, children}) {
  return (
    <EmptyState
      isCompact={hasRequest}
      icon="check-decagram-outline"
      title={hasRequest ? 'Your signed log will be here' : 'Get your log signed'}
      message="Hospitals ask for a case log when they grant privileges. Once your director signs yours, you can share it as a PDF that they can verify, even years later.">
      {children}
    </EmptyState>
  );
}

/** The user's own signed logs and requests. The param `attestationId` selects one, instead of the latest valid one. */
export function SignedLogScreen({navigation, route}) {
  const scrollRef = useRef(null);
  const [requestPeriod, setRequestPeriod] = useState(null);
  const listQuery = useApiQuery('/signed-logs');
  const {requests, signedLogs} = listQuery.currentData ?? NO_LOGS;
  const shownLog = findShownLog(signedLogs, route.params?.attestationId);
  const otherLogs = signedLogs.filter((signedLog) => signedLog !== shownLog);
  const detailQuery = useApiQuery(
    '/signed-logs/{attestationId}',
    {path: {attestationId: shownLog?.id}},
    {skip: !shownLog},
  );
  const query = shownLog ? combineQueries(listQuery, detailQuery) : listQuery;
  const isShareable = Boolean(shownLog) && shownLog.status !== 'revoked';
  const isAskingPrimary = Boolean(listQuery.currentData) && !isShareable && requests.length === 0;

  const openRequest = () => setRequestPeriod({...ALL_DATES, programId: shownLog?.programId});

  function showLog({id}) {
    navigation.setParams({attestationId: id});
    scrollRef.current?.scrollTo({y: 0});
  }

  const footer = isShareable ? (
    <ShareSignedPdfButton documentPath="/signed-logs/{attestationId}/document" attestationId={shownLog.id} />
  ) : (
    isAskingPrimary && <Button label="Ask for sign-off" onPress={openRequest} style={styles.fill} />
  );
  const secondaryRequestButton = !isAskingPrimary && (
    <Button
      label={requests.length > 0 ? 'Ask for a different period' : 'Ask for a new signature'}
      variant="text"
      onPress={openRequest}
    />
  );
  return (
    <Screen
      title="Signed log"
      eyebrow={shownLog?.programName}
      footer={footer}
      scrollRef={scrollRef}
      onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={SIGNED_LOG_SKELETON}>
        {() => (
          <>
            {requests.map((request) => (
              <RequestCard
                key={request.id}
                request={request}
                onAskAgain={() =>
                  setRequestPeriod({programId: request.programId, from: request.startDate, to: request.endDate})
                }
              />
            ))}
            {shownLog ? (
              <>
                <SignedLogDetail signedLog={shownLog} changes={detailQuery.currentData.changes} />
                <VerificationLinkCard key={shownLog.id} signedLog={shownLog} reloadSignedLog={listQuery.refetch} />
                {secondaryRequestButton}
              </>
            ) : (
              <Introduction hasRequest={requests.length > 0}>{secondaryRequestButton}</Introduction>
            )}
            {otherLogs.length > 0 && (
              <Section title="Other signatures">
                <RowGroup>
                  {otherLogs.map((signedLog) => (
                    <SignedLogRow key={signedLog.id} signedLog={signedLog} onPress={() => showLog(signedLog)} />
                  ))}
                </RowGroup>
              </Section>
            )}
          </>
        )}
      </QueryContent>
      {requestPeriod && <RequestSheet initialPeriod={requestPeriod} onDismiss={() => setRequestPeriod(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
