import {FormField} from '../../../components/forms/FormField';
import {requireText} from '../../../components/forms/formRules';

export function ProgramNameField(props) {
  return (
    <FormField
      name="name"
      icon="hospital-building"
      autoCapitalize="words"
      maxLength={80}
      rules={requireText('Enter the program’s name.')}
      {...props}
    />
  );
}
