import {useState} from 'react';
import {combineQueries} from '../../../api/combineQueries';
import {useApiPages} from '../../../api/hooks';
import {QueryContent} from '../../../components/status/QueryContent';
import {SkeletonRows} from '../../../components/status/Skeleton';
import {describeDelivery} from '../../../domain/feedback/requests';
import {joinDetails} from '../../../domain/text/formatting';
import {RecipientSheet} from '../../feedback/routing/RecipientSheet';
import {OperationSection} from '../DirectorTasks';
import {describeAssignment, ReassignCaseSheet} from './ReassignCaseSheet';

/** Returns the lists of RoutingSections, and their combined query as `all`. */
export function useRoutingQueries() {
  const returned = useApiPages('/reassigned-cases', {query: {isUnassigned: true}});
  const pending = useApiPages('/feedback/pending');
  const routed = useApiPages('/reassigned-cases');
  return {returned, pending, routed, all: combineQueries(returned, pending, routed)};
}

const describeRecipient = (request) => joinDetails(request.attendingName, describeDelivery(request));

/** The requests that wait for an answer, and the cases that do not follow their typed attending name. */
export function RoutingSections({queries, today}) {
  const [openRequest, setOpenRequest] = useState(null);
  const [openCase, setOpenCase] = useState(null);
  const caseProps = {today, describeState: describeAssignment, onAction: setOpenCase};
  const renderSections = () => (
    <>
      <OperationSection {...caseProps} title="Returned cases" query={queries.returned} actionLabel="Assign" />
      <OperationSection
        title="Waiting for an answer"
        query={queries.pending}
        today={today}
        describeState={describeRecipient}
        actionLabel="Move"
        onAction={setOpenRequest}
      />
      <OperationSection {...caseProps} title="Cases assigned one by one" query={queries.routed} actionLabel="Change" />
    </>
  );
  return (
    <>
      <QueryContent query={queries.all} skeleton={<SkeletonRows rowCount={2} />}>
        {renderSections}
      </QueryContent>
      {openRequest && <RecipientSheet request={openRequest} today={today} onDismiss={() => setOpenRequest(null)} />}
      {openCase && <ReassignCaseSheet record={openCase} today={today} onDismiss={() => setOpenCase(null)} />}
    </>
  );
}
