import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Pill, PillScroller} from '../../../components/controls/Pill';
import {FormField} from '../../../components/forms/FormField';
import {appendStarter, isOpenEnded, MAX_COMMENT_LENGTH} from '../../../domain/feedback/commentStarters';
import {validateFreeText} from '../../../domain/text/deidentification';
import {usePermission} from '../../../session/usePermission';
import {selectStarters, StartersSheet} from './StartersSheet';

/** The `comment` field of `form`, with its one-tap starters. */
export function CommentField({form}) {
  const starters = useSelector(selectStarters);
  // The page of an answer link has no signed-in user to save them for.
  const canEditStarters = usePermission('answer_feedback');
  const [isEditorOpen, setIsEditorOpen] = useState(false);

  function insertStarter(starter) {
    form.setValue('comment', appendStarter(form.getValues('comment'), starter), {shouldValidate: true});
    if (isOpenEnded(starter)) {
      form.setFocus('comment');
    }
  }

  return (
    <>
      <FormField
        multiline
        control={form.control}
        name="comment"
        label="Comment"
        placeholder="What went well, and what’s next? (optional)"
        maxLength={MAX_COMMENT_LENGTH}
        rules={{validate: (comment) => validateFreeText(comment, MAX_COMMENT_LENGTH)}}
      />
      <PillScroller>
        {starters.map((starter) => (
          <Pill key={starter} role="button" label={starter} onPress={() => insertStarter(starter)} />
        ))}
        {canEditStarters && (
          <Pill role="button" label="Edit starters" icon="pencil-outline" onPress={() => setIsEditorOpen(true)} />
        )}
      </PillScroller>
      {isEditorOpen && <StartersSheet onDismiss={() => setIsEditorOpen(false)} />}
    </>
  );
}
