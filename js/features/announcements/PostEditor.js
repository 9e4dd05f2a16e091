import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {Button, IconButton} from '../../components/controls/Button';
import {useDiscardGuard} from '../../components/forms/useDiscardGuard';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {Row, Stack} from '../../components/layout/Layout';
import {Screen} from '../../components/layout/Screen';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {Banner} from '../../components/status/Banner';
import {useToast} from '../../components/status/Toast';
import {useIsWideLayout} from '../../theme/theme';
import {PostFields} from './PostFields';
import {useUnsavedPost} from './useUnsavedPost';

export const POST_PATH = '/admin/announcements/{announcementId}';

function describeSave({wasPublished, isPublished}) {
  if (isPublished) {
    return wasPublished ? 'Post updated' : 'Post published';
  }
  return wasPublished ? 'Post unpublished' : 'Draft saved';
}

/** The editing screen of `post`, which is new if it has no id. */
export function PostEditor({post}) {
  const openScreen = useOpenScreen();
  const showToast = useToast();
  const isWide = useIsWideLayout();
  const params = {path: {announcementId: post.id}};
  const savePost = useApiMutation(post.id ? 'PUT' : 'POST', post.id ? POST_PATH : '/admin/announcements');
  const deletePost = useApiMutation('DELETE', POST_PATH);
  const [isRemovalOpen, setIsRemovalOpen] = useState(false);
  const wasPublished = post.publishedAt !== null;
  const form = useSubmitForm({
    defaultValues: {kind: post.kind, title: post.title, body: post.body, isPublished: wasPublished},
    async onSubmit(body) {
      await savePost({...params, body});
      await closeEditor(describeSave({wasPublished, isPublished: body.isPublished}));
    },
  });
  const isPublishing = useWatch({control: form.control, name: 'isPublished'});
  const {isRestored, clearStoredChanges, discardChanges} = useUnsavedPost(post, form);
  const {discardSheet, leaveScreen} = useDiscardGuard(
    form.formState.isDirty,
    'What you typed won’t be saved.',
    clearStoredChanges,
  );

  async function closeEditor(message) {
    await clearStoredChanges();
    showToast({message});
    leaveScreen(() => openScreen('AdminAnnouncements'));
  }

  async function removePost() {
    await deletePost(params);
    await closeEditor('Post removed');
  }

  const getSubmitProps = (isPublished) => ({
    style: !isWide && styles.phoneButton,
    isLoading: form.isSubmitting && isPublished === isPublishing,
    isDisabled: form.isSubmitting && isPublished !== isPublishing,
    onPress() {
      form.setValue('isPublished', isPublished);
      form.submitForm();
    },
  });
  const footer = (
    <Stack fill>
      {form.submitError && <Banner tone="error" message={form.submitError.message} />}
      <Row wrap style={styles.buttons}>
        <Button label={wasPublished ? 'Unpublish' : 'Save draft'} variant="outlined" {...getSubmitProps(false)} />
        <Button label={wasPublished ? 'Update' : 'Publish'} {...getSubmitProps(true)} />
      </Row>
    </Stack>
  );

  return (
    <Screen
      title={post.id ? 'Edit post' : 'New post'}
      width="full"
      actions={
        post.id && (
          <IconButton
            label="Remove post"
            icon="trash-can-outline"
            color="error"
            onPress={() => setIsRemovalOpen(true)}
          />
        )
      }
      footer={footer}>
      {isRestored && (
        <Banner message="We kept your unsaved changes." action={{label: 'Start over', onPress: discardChanges}} />
      )}
      <PostFields form={form} publishedAt={post.publishedAt} />
      {isRemovalOpen && (
        <ConfirmSheet
          isDestructive
          title="Remove this post?"
          message="It disappears for everyone. This can’t be undone."
          confirmLabel="Remove"
          onConfirm={removePost}
          onDismiss={() => setIsRemovalOpen(false)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({buttons: {justifyContent: 'flex-end'}, phoneButton: {flexGrow: 1}});
