import {useState} from 'react';
import {combineQueries} from '../../api/combineQueries';
import {useApiPages, useApiQuery} from '../../api/hooks';
import {Banner} from '../../components/Banner';
import {Columns, Stack} from '../../components/Layout';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {usePermission} from '../../session/usePermission';
import {InviteSheet} from '../program/InviteSheet';
import {AdmissionsSection, FacultySection, UnlinkedNamesSection, UnroutedSection} from './DirectorySections';
import {FacultySheet, RemoveAttendingSheet, UnlinkNameSheet} from './FacultySheet';
import {LinkNameSheet} from './LinkNameSheet';
import {AddAttendingSheet, AddVariationSheet, ConfirmAdmissionSheet} from './NameSheets';
import {RouteRequestSheet} from './RouteRequestSheet';

// One sheet is open at a time, and it can replace itself with `openSheet(name, props)`.
const SHEETS = {
  addAttending: AddAttendingSheet,
  addVariation: AddVariationSheet,
  confirmAdmission: ConfirmAdmissionSheet,
  faculty: FacultySheet,
  invite: InviteSheet,
  linkName: LinkNameSheet,
  removeAttending: RemoveAttendingSheet,
  routeRequest: RouteRequestSheet,
  unlinkName: UnlinkNameSheet,
};

export function AttendingsScreen() {
  const canLink = usePermission('link_attendings');
  const unroutedQuery = useApiPages('/feedback/unrouted');
  const query = combineQueries(useApiQuery('/attendings'), unroutedQuery);
  const [sheet, setSheet] = useState(null);
  const openSheet = (name, props) => setSheet({Component: SHEETS[name], props});

  const renderDirectory = ([directory]) => (
    <>
      {!canLink && <Banner message="Your program director links names, routes requests and confirms new attendings." />}
      <Columns>
        <Stack>
          {directory.admissions.length > 0 && (
            <AdmissionsSection admissions={directory.admissions} openSheet={openSheet} />
          )}
          <UnlinkedNamesSection directory={directory} openSheet={openSheet} />
          {unroutedQuery.items.length > 0 && <UnroutedSection query={unroutedQuery} openSheet={openSheet} />}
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
    <Screen title="Attendings" width="full" onRefresh={query.refetch}>
      <QueryContent query={query}>{renderDirectory}</QueryContent>
    </Screen>
  );
}
