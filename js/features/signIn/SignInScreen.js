import {useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {BrandScreen} from '../../components/BrandScreen';
import {Button} from '../../components/Button';
import {useOpenScreen} from '../../components/useOpenScreen';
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
