import {useState} from 'react';
import {combineQueries} from '../../api/combineQueries';
import {useApiPages, useApiQuery} from '../../api/hooks';
import {Columns, Stack} from '../../components/layout/Layout';
import {Screen} from '../../components/layout/Screen';
import {Banner} from '../../components/status/Banner';
import {QueryContent} from '../../components/status/QueryContent';
import {SkeletonRows} from '../../components/status/Skeleton';
import {usePermission} from '../../session/usePermission';
import {InviteSheet} from '../program/invitations/InviteSheet';
import {AddAttendingSheet} from './AddAttendingSheet';
import {AddVariationSheet} from './AddVariationSheet';
import {ConfirmAdmissionSheet} from './ConfirmAdmissionSheet';
import {ConfirmationSection} from './ConfirmationSection';
import {OperationSection, UnlinkedNamesSection} from './DirectorTasks';
import {FacultySection} from './FacultySection';
import {FacultySheet} from './FacultySheet';
import {LinkNameSheet} from './LinkNameSheet';
import {NameCorrectionSheet} from './NameCorrectionSheet';
import {RemoveAttendingSheet} from './RemoveAttendingSheet';
import {RouteRequestSheet} from './RouteRequestSheet';
import {RoutingSections, useRoutingQueries} from './routing/RoutingSections';
import {UnlinkNameSheet} from './UnlinkNameSheet';
import {describeUnroutedReason} from './unroutedReasons';

// One sheet is open at a time, and it can replace itself with `openSheet(name, props)`.
const SHEETS = {
  addAttending: AddAttendingSheet,
  addVariation: AddVariationSheet,
  confirmAdmission: ConfirmAdmissionSheet,
  correctName: NameCorrectionSheet,
  faculty: FacultySheet,
  invite: InviteSheet,
  linkName: LinkNameSheet,
  removeAttending: RemoveAttendingSheet,
  routeRequest: RouteRequestSheet,
  unlinkName: UnlinkNameSheet,
};

function DirectorySkeleton() {
  return (
    <Columns>
      <SkeletonRows rowCount={2} />
      <SkeletonRows />
    </Columns>
  );
}

export function AttendingsScreen() {
  const canLink = usePermission('link_attendings');
  const unroutedQuery = useApiPages('/feedback/unrouted');
  const routingQueries = useRoutingQueries();
  const query = combineQueries(useApiQuery('/attendings'), useApiQuery('/oversight/date'), unroutedQuery);
  const [sheet, setSheet] = useState(null);
  const openSheet = (name, props) => setSheet({Component: SHEETS[name], props});

  const renderDirectory = ([directory, {today}]) => (
    <>
      {!canLink && <Banner message="Your program director links names, routes requests and confirms new attendings." />}
      <Columns>
        <Stack>
          {directory.admissions.length > 0 && <ConfirmationSection directory={directory} openSheet={openSheet} />}
          <UnlinkedNamesSection directory={directory} openSheet={openSheet} />
          <OperationSection
            title="Unrouted requests"
            query={unroutedQuery}
            today={today}
            describeState={describeUnroutedReason}
            actionLabel="Route"
            onAction={(request) => openSheet('routeRequest', {request, today})}
          />
          <RoutingSections queries={routingQueries} today={today} />
        </Stack>
        <FacultySection faculty={directory.faculty} openSheet={openSheet} />
      </Columns>
      {sheet && (
        <sheet.Component
          {...sheet.props}
          directory={directory}
          openSheet={openSheet}
          onDismiss={() => setSheet(null)}
        />
      )}
    </>
  );

  return (
    <Screen title="Attendings" width="full" onRefresh={combineQueries(query, routingQueries.all).refetch}>
      <QueryContent query={query} skeleton={<DirectorySkeleton />}>
        {renderDirectory}
      </QueryContent>
    </Screen>
  );
}
