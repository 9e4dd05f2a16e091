import {useEffect, useRef, useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {Keyboard, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Button} from '../../../components/controls/Button';
import {Field} from '../../../components/forms/Field';
import {useDiscardGuard} from '../../../components/forms/useDiscardGuard';
import {useSubmitForm} from '../../../components/forms/useSubmitForm';
import {Row, Stack} from '../../../components/layout/Layout';
import {Screen} from '../../../components/layout/Screen';
import {Banner} from '../../../components/status/Banner';
import {selectToday} from '../../../state/deviceSlice';
import {RequestCard} from '../RequestCard';
import {CommentField} from './CommentField';
import {DeclineSheet} from './DeclineSheet';
import {LevelPicker} from './LevelPicker';

/** Whether `error` means that the request was answered, withdrawn or rerouted, so that a retry cannot succeed. */
export const isRequestClosed = (error) => error?.status === 404 || error?.status === 409;

/** The comment is the last field, so scrolling to the end keeps it and its starters above the keyboard. */
function useScrollToEndOnKeyboard() {
  const scrollRef = useRef(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollRef.current?.scrollToEnd());
    return () => subscription.remove();
  }, []);
  return scrollRef;
}

/**
 * The screen that answers `request`. If `onSend(answer)` rejects, the form keeps its values and shows the error.
 * `onSkip` leaves a request that the server reports as closed. Without `onDecline`, there is no "Not my case" button.
 */
export function AnswerForm({request, actions, onSend, onDecline, onSkip}) {
  const today = useSelector(selectToday);
  const scrollRef = useScrollToEndOnKeyboard();
  const [isDeclineOpen, setIsDeclineOpen] = useState(false);
  const form = useSubmitForm({defaultValues: {zwischLevel: null, comment: ''}, onSubmit: onSend});
  const {control, submitError} = form;
  const {field: level} = useController({control, name: 'zwischLevel'});
  const hasComment = useWatch({control, name: 'comment'}).trim() !== '';
  const {discardSheet} = useDiscardGuard(hasComment, 'Your comment hasn’t been sent.');

  const footer = (
    <Stack fill gap="sm">
      {submitError && (
        <Banner
          tone="error"
          message={`Not sent. ${submitError.message}`}
          action={onSkip && isRequestClosed(submitError) && {label: 'Next', onPress: onSkip}}
        />
      )}
      <Row>
        {onDecline && (
          <Button
            label="Not my case"
            variant="outlined"
            isDisabled={form.isSubmitting}
            onPress={() => setIsDeclineOpen(true)}
            style={styles.declineButton}
          />
        )}
        <Button
          label="Send"
          isDisabled={!level.value}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
          style={styles.sendButton}
        />
      </Row>
    </Stack>
  );

  return (
    <Screen title="Feedback" actions={actions} footer={footer} scrollRef={scrollRef}>
      <RequestCard request={request} today={today} />
      <Field label="For most of the key steps">
        <LevelPicker value={level.value} onChange={level.onChange} />
      </Field>
      <CommentField form={form} />
      {isDeclineOpen && <DeclineSheet hasRequest onConfirm={onDecline} onDismiss={() => setIsDeclineOpen(false)} />}
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  declineButton: {flexShrink: 1},
  sendButton: {flexGrow: 1},
});
