import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {useApiQuery} from '../../../api/hooks';
import {Logo} from '../../../components/content/Logo';
import {Text} from '../../../components/content/Text';
import {useLinkFragment} from '../../../components/hooks/useLinkFragment';
import {Row} from '../../../components/layout/Layout';
import {Screen} from '../../../components/layout/Screen';
import {QueryContent} from '../../../components/status/QueryContent';
import {selectAccount} from '../../../sync/accountSelectors';
import {SPACING} from '../../../theme/tokens';
import {SIGNED_LOG_SKELETON} from '../SignedLogDetail';
import {CodeForm, findVerificationCode} from './CodeForm';
import {VerificationResult} from './VerificationResult';

function BrandHeader() {
  return (
    <Row style={styles.brand}>
      <Logo size={28} color="brand" />
      <Text variant="heading" color="primary" role="heading" aria-level={1}>
        Plana
      </Text>
    </Row>
  );
}

/** The page of a verification link. It needs no account. */
export function VerificationScreen() {
  const isSignedIn = Boolean(useSelector(selectAccount));
  const fragment = useLinkFragment();
  const [typedText, setTypedText] = useState();
  const text = typedText ?? fragment;
  const code = findVerificationCode(text ?? '');
  const query = useApiQuery('/verification', {header: {'X-Link-Token': code}}, {isAnonymous: true, skip: !code});
  const needsCode = text !== undefined && (!code || (query.error?.status === 404 && !query.isFetching));

  const checkText = (newText) => (findVerificationCode(newText) === code ? query.refetch() : setTypedText(newText));

  return (
    <Screen title="Verify a log" header={!isSignedIn && <BrandHeader />}>
      {needsCode ? (
        <CodeForm refusedText={text} onSubmit={checkText} />
      ) : (
        <QueryContent query={query} skeleton={SIGNED_LOG_SKELETON}>
          {(verification) => <VerificationResult verification={verification} />}
        </QueryContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {justifyContent: 'center', paddingTop: SPACING.xl, paddingBottom: SPACING.sm},
});
