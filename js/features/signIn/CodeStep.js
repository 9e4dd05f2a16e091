import {StepLink} from './StepLink';
import {StepScreen} from './StepScreen';

/** The second step of a useEmailCodeFlow `flow`, for the fields in `children`. Other props go to StepScreen. */
export function CodeStep({flow, children, ...props}) {
  return (
    <StepScreen icon="email-check-outline" {...props}>
      {children}
      <StepLink label="Use a different email" onPress={flow.openEmailStep} />
    </StepScreen>
  );
}
