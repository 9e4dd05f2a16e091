import {CASE_FIELDS} from '../../domain/cases/caseFields';
import {formatDateWithDayName, joinDetails} from '../../domain/text/formatting';
import {CASE_ROLE_LABELS, EYE_LABELS} from '../../domain/text/labels';
import {useIsNarrowLayout} from '../../theme/layout';
import {Text} from '../content/Text';
import {Card, RowGroup} from '../layout/Card';
import {Row, Stack} from '../layout/Layout';
import {ValueRow} from '../lists/ListRow';
import {CASE_FIELD_ICONS} from './fieldIcons';
import {GroupThumbnail} from './GroupThumbnail';
import {StepBadges} from './StepBadges';

/** The procedure, diagnosis, eye and steps of a case. `badge` is beside the name if there is room. */
export function OperationCard({record, procedure, badge, children}) {
  const isNarrow = useIsNarrowLayout();
  return (
    <Card>
      <Row gap="md">
        <GroupThumbnail group={procedure.group} size={56} />
        <Stack fill gap="none">
          <Text variant="subtitle" role="heading" aria-level={2}>
            {procedure.name}
          </Text>
          <Text color="textMuted">{joinDetails(record.diagnosis, EYE_LABELS[record.eye])}</Text>
        </Stack>
        {!isNarrow && badge}
      </Row>
      <StepBadges stepKeys={record.stepKeys}>{isNarrow && badge}</StepBadges>
      {children}
    </Card>
  );
}

/** The role, attending, location and date of a case, and its patient code if it has one. */
export function CaseValueRows({record, locationName, today}) {
  const texts = {
    role: CASE_ROLE_LABELS[record.role],
    attendingName: record.attendingName,
    locationId: locationName ?? 'Unknown',
    surgeryDate: formatDateWithDayName(record.surgeryDate, today),
    patientCode: record.patientCode,
  };
  return (
    <RowGroup>
      {Object.entries(texts)
        .filter(([, text]) => text)
        .map(([field, text]) => (
          <ValueRow key={field} icon={CASE_FIELD_ICONS[field]} label={CASE_FIELDS[field].label} value={text} />
        ))}
    </RowGroup>
  );
}

/** All shared fields of a case, read-only. `procedure` is `{name, group}`. `children` follow the steps. */
export function CaseSummary({record, procedure, locationName, today, children}) {
  return (
    <>
      <OperationCard record={record} procedure={procedure}>
        {children}
      </OperationCard>
      <CaseValueRows record={record} locationName={locationName} today={today} />
    </>
  );
}
