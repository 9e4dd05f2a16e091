import {Children} from 'react';
import {StyleSheet, Text} from 'react-native';

// A shorter address fits on one line of a small phone.
const LONG_ADDRESS_PATTERN = /((?=\S{20})\S+@\S+)/;
// A local part or a domain of up to 20 characters is one segment. A longer one is split after its dots.
const ADDRESS_SEGMENT_PATTERN = /[^@]{0,20}@|[^@]{1,20}$|[^@.]*[@.]|[^@.]+/g;
const ZERO_WIDTH_SPACE = '\u200b';

const hasAtSign = (child) => typeof child === 'string' && child.includes('@');

function splitAddress(address) {
  return address.match(ADDRESS_SEGMENT_PATTERN).flatMap((segment, index) => [
    index > 0 && (
      <Text key={index} style={styles.lineBreak}>
        {ZERO_WIDTH_SPACE}
      </Text>
    ),
    segment,
  ]);
}

// String.split puts the captured addresses at the odd indexes.
const splitText = (text) =>
  text.split(LONG_ADDRESS_PATTERN).map((part, index) => (index % 2 === 1 ? splitAddress(part) : part));

/** Returns the `children` of a Text, in which a long email address can wrap after its "@" or a dot. */
export function addEmailBreaks(children) {
  const hasAddress = Array.isArray(children) ? children.some(hasAtSign) : hasAtSign(children);
  return hasAddress ? Children.map(children, (child) => (hasAtSign(child) ? splitText(child) : child)) : children;
}

// A copied address must not include the zero-width spaces.
const styles = StyleSheet.create({lineBreak: {userSelect: 'none'}});
