import {useSelector} from 'react-redux';
import {Button} from '../../components/controls/Button';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {BrandScreen} from '../../components/layout/BrandScreen';
import {Banner} from '../../components/status/Banner';
import {selectSessionEndReason} from '../../state/sessionSlice';
import {SignInForm} from './SignInForm';

function SessionEndNotice() {
  const reason = useSelector(selectSessionEndReason);
  if (reason === null || reason === 'signed_out') {
    return null;
  }
  const isDeleted = reason === 'account_deleted';
  return (
    <Banner
      message={
        isDeleted
          ? 'This account has been deleted.'
          : 'Please sign in again. Anything that hasn’t synced is still saved here.'
      }
    />
  );
}

export function SignInScreen() {
  const openScreen = useOpenScreen();
  return (
    <BrandScreen>
      <SessionEndNotice />
      <SignInForm>
        <Button label="Create an account" variant="outlined" onPress={() => openScreen('CreateAccount')} />
      </SignInForm>
    </BrandScreen>
  );
}
