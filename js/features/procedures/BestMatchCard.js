import {View} from 'react-native';
import {GroupThumbnail} from '../../components/cases/GroupThumbnail';
import {StepBadges} from '../../components/cases/StepBadges';
import {Icon} from '../../components/content/Icon';
import {Text} from '../../components/content/Text';
import {Field} from '../../components/forms/Field';
import {Card} from '../../components/layout/Card';
import {Row, Stack} from '../../components/layout/Layout';
import {Banner} from '../../components/status/Banner';
import {GROUP_LABELS} from '../../domain/operations/groups';
import {EYE_LABELS} from '../../domain/text/labels';
import {createStyleHook} from '../../theme/theme';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme/tokens';
import {CreditText} from './CreditText';
import {ProcedureButtons} from './ProcedureButtons';

/** What the picker understood of the typed text, what that counts toward, and the `unknownTerms` that it left out. */
export function BestMatchCard({procedure, stepKeys, caseRole, eye, unknownTerms, onSelect, onEdit}) {
  const styles = useStyles();
  const buttonsWidth = MIN_TOUCH_SIZE * (procedure.custom ? 2 : 1);
  const quotedTerms = unknownTerms.map((term) => `“${term}”`).join(', ');
  return (
    <Field label={quotedTerms ? 'Closest match' : 'Best match'}>
      <View>
        <Card onPress={() => onSelect({procedureId: procedure.id, stepKeys})} style={styles.card}>
          <Row gap="md">
            <GroupThumbnail group={procedure.group} size={48} />
            <Stack fill gap="none">
              <Text variant="heading">{procedure.name}</Text>
              <Text variant="caption" color="textMuted">
                {EYE_LABELS[eye] ?? GROUP_LABELS[procedure.group]}
              </Text>
            </Stack>
            <Icon name="chevron-right" color="textMuted" />
          </Row>
          <StepBadges stepKeys={stepKeys} />
          <CreditText
            procedure={procedure}
            stepKeys={stepKeys}
            caseRole={caseRole}
            style={{marginRight: buttonsWidth}}
          />
        </Card>
        {/* They lie above the card, because a button must not contain another. */}
        <View style={styles.buttons}>
          <ProcedureButtons procedure={procedure} onEdit={onEdit} />
        </View>
      </View>
      {quotedTerms !== '' && <Banner tone="warning" message={`Not recognized, and left out: ${quotedTerms}`} />}
    </Field>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  card: {borderWidth: 1, borderColor: colors.brand},
  buttons: {position: 'absolute', right: SPACING.sm, bottom: SPACING.xs},
}));
