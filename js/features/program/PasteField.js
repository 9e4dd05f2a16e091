import {StyleSheet} from 'react-native';
import {TextField} from '../../components/forms/TextField';

/** A focused text area for a pasted list. Its height is fixed, so that a long list leaves room for its preview. */
export function PasteField({isTall = false, ...props}) {
  return (
    <TextField
      autoFocus
      multiline
      autoComplete="off"
      autoCorrect={false}
      style={isTall ? styles.tall : styles.regular}
      {...props}
    />
  );
}

const styles = StyleSheet.create({regular: {height: 122, lineHeight: 22}, tall: {height: 340, lineHeight: 24}});
