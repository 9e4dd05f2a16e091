import {FormField} from '../../components/FormField';
import {requireText} from '../../components/formRules';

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
