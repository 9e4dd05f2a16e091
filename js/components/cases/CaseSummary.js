import {formatDateWithDayName, joinDetails} from '../../domain/text/formatting';
import {CASE_ROLE_LABELS, EYE_LABELS} from '../../domain/text/labels';
import {Text} from '../content/Text';
import {Card, RowGroup} from '../layout/Card';
import {Row, Stack} from '../layout/Layout';
import {ValueRow} from '../lists/ListRow';
import {CASE_FIELD_ICONS} from './fieldIcons';
import {GroupThumbnail} from './GroupThumbnail';
import {StepBadges} from './StepBadges';

/** All fields of a case, read-only. `procedure` is `{name, group}`. `children` follow the diagnosis. */
export function CaseSummary({record, procedure, locationName, today, children}) {
  return (
    <>
      <Card>
        <Row gap="md">
          <GroupThumbnail group={procedure.group} size={56} />
          <Stack fill gap="none">
            <Text variant="subtitle" role="heading" aria-level={2}>
              {procedure.name}
            </Text>
            <Text color="textMuted">{joinDetails(record.diagnosis, EYE_LABELS[record.eye])}</Text>
          </Stack>
        </Row>
        <StepBadges stepKeys={record.stepKeys} />
        {children}
      </Card>
      <RowGroup>
        <ValueRow icon={CASE_FIELD_ICONS.role} label="Role" value={CASE_ROLE_LABELS[record.role]} />
        <ValueRow icon={CASE_FIELD_ICONS.locationId} label="Location" value={locationName} placeholder="Unknown" />
        <ValueRow icon={CASE_FIELD_ICONS.attendingName} label="Attending" value={record.attendingName} />
        <ValueRow
          icon={CASE_FIELD_ICONS.surgeryDate}
          label="Date"
          value={formatDateWithDayName(record.surgeryDate, today)}
        />
        <ValueRow
          icon={CASE_FIELD_ICONS.patientCode}
          label="Patient code"
          value={record.patientCode}
          placeholder="None"
        />
      </RowGroup>
    </>
  );
}
