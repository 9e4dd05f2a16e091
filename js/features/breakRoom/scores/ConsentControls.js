import {useDispatch, useSelector} from 'react-redux';
import {Text} from '../../../components/content/Text';
import {Thumbnail} from '../../../components/content/Thumbnail';
import {Button} from '../../../components/controls/Button';
import {SwitchRow} from '../../../components/controls/SwitchRow';
import {useAsyncAction} from '../../../components/hooks/useAsyncAction';
import {Card} from '../../../components/layout/Card';
import {Grid} from '../../../components/layout/Layout';
import {selectAccount} from '../../../sync/accountSelectors';
import {saveConsent} from './scoreActions';
import {selectConsent} from './scoreSelectors';

function useConsent() {
  const dispatch = useDispatch();
  const [setIsGranted] = useAsyncAction((isGranted) => dispatch(saveConsent(isGranted)));
  return [useSelector(selectConsent), setIsGranted];
}

export function ConsentSwitch() {
  const [consent, setIsGranted] = useConsent();
  return (
    <SwitchRow
      leading={<Thumbnail icon="account-eye-outline" />}
      title="Show me on the boards"
      subtitle="Shares your name, program and best scores with every program"
      value={consent?.isGranted ?? false}
      onChange={setIsGranted}
    />
  );
}

/** Asks for consent until the user has answered on any device. */
export function ConsentPrompt() {
  const [consent, setIsGranted] = useConsent();
  const {user, program} = useSelector(selectAccount);
  if (consent) {
    return null;
  }
  return (
    <Card title="Put your scores on the boards?">
      <Text variant="caption" color="textMuted">
        Members of every program will see “{user.displayName}, {program.name}” beside your best scores. You can change
        this in the Break room.
      </Text>
      <Grid columnCount={2}>
        <Button isCompact label="Keep private" variant="subtle" onPress={() => setIsGranted(false)} />
        <Button isCompact label="Share" variant="outlined" onPress={() => setIsGranted(true)} />
      </Grid>
    </Card>
  );
}
