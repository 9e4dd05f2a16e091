import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/controls/Button';
import {BrandScreen} from '../../components/layout/BrandScreen';
import {Stack} from '../../components/layout/Layout';
import {Screen} from '../../components/layout/Screen';
import {Banner} from '../../components/status/Banner';
import {useIsWideLayout} from '../../theme/theme';
import {StepHeading} from './StepHeading';

/**
 * One step of a signed-out flow, for the fields (`children`) of a useSubmitForm `form`.
 * A phone omits the brand, which leaves room for the keyboard. Other props go to StepHeading.
 */
export function StepScreen({title, form, submitLabel, submitVariant, children, ...headingProps}) {
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const fields = (
    <Stack gap="lg">
      <StepHeading {...headingProps} />
      {children}
    </Stack>
  );
  const submitControls = (
    <Stack fill={!isWide}>
      {form.submitError && <Banner tone="error" message={form.submitError.message} />}
      <Button label={submitLabel} variant={submitVariant} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </Stack>
  );

  if (isWide) {
    return (
      <BrandScreen>
        {fields}
        {submitControls}
        <Button label="Back to sign in" icon="chevron-left" variant="text" onPress={navigation.popToTop} />
      </BrandScreen>
    );
  }
  return (
    <Screen title={title} footer={submitControls}>
      {fields}
    </Screen>
  );
}
