import {useState} from 'react';
import {useApiMutation, useApiQuery} from '../../api/hooks';
import {Banner} from '../../components/Banner';
import {Button, IconButton} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Field} from '../../components/Field';
import {FormField} from '../../components/FormField';
import {Columns, Stack} from '../../components/Layout';
import {PillGroup} from '../../components/Pill';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {SkeletonCard} from '../../components/Skeleton';
import {useToast} from '../../components/Toast';
import {useDiscardGuard} from '../../components/useDiscardGuard';
import {useOpenScreen} from '../../components/useOpenScreen';
import {useSubmitForm} from '../../components/useSubmitForm';
import {listOptions} from '../../domain/labels';
import {AnnouncementCard, KIND_LABELS} from './AnnouncementCard';

const POST_PATH = '/admin/announcements/{announcementId}';
const NEW_POST = {kind: 'announcement', title: '', body: '', publishedAt: null};

const requireText = (message) => ({validate: (text) => text.trim() !== '' || message});

function PostFields({form, publishedAt}) {
  const {kind, title, body} = form.watch();
  const preview = {
    kind,
    title: title || 'Your title',
    body: body || 'Your text',
    publishedAt: publishedAt ?? Date.now(),
  };
  return (
    <Columns>
      <Stack gap="lg">
        <Field label="Publish in">
          <PillGroup
            label="Publish in"
            options={listOptions(KIND_LABELS)}
            value={kind}
            onChange={(value) => form.setValue('kind', value, {shouldDirty: true})}
          />
        </Field>
        <FormField
          control={form.control}
          name="title"
          label="Title"
          maxLength={120}
          rules={requireText('Enter a title.')}
        />
        <FormField
          multiline
          control={form.control}
          name="body"
          label="Text"
          rows={10}
          maxLength={4000}
          rules={requireText('Write the post.')}
        />
      </Stack>
      <Field label="Preview">
        <AnnouncementCard isUnread announcement={preview} />
      </Field>
    </Columns>
  );
}

function PostEditor({post}) {
  const openScreen = useOpenScreen();
  const showToast = useToast();
  const params = {path: {announcementId: post.id}};
  const [savePost] = useApiMutation(post.id ? 'PUT' : 'POST', post.id ? POST_PATH : '/admin/announcements');
  const [deletePost] = useApiMutation('DELETE', POST_PATH);
  const [isRemovalOpen, setIsRemovalOpen] = useState(false);
  const wasPublished = post.publishedAt !== null;
  const form = useSubmitForm({
    defaultValues: {kind: post.kind, title: post.title, body: post.body, isPublished: wasPublished},
    async onSubmit(body) {
      await savePost({params, body});
      closeEditor(body.isPublished ? 'Post published' : 'Draft saved');
    },
  });
  const {discardSheet, leaveScreen} = useDiscardGuard(form.formState.isDirty, 'What you typed won’t be saved.');

  function closeEditor(message) {
    showToast({message});
    leaveScreen(() => openScreen('AdminAnnouncements'));
  }

  async function removePost() {
    await deletePost({params});
    closeEditor('Post removed');
  }

  const getSubmitProps = (isPublished) => ({
    isLoading: form.isSubmitting && form.getValues('isPublished') === isPublished,
    onPress() {
      form.setValue('isPublished', isPublished);
      form.submitForm();
    },
  });
  const footer = (
    <>
      <Button label={wasPublished ? 'Unpublish' : 'Save draft'} variant="outlined" {...getSubmitProps(false)} />
      <Button label={wasPublished ? 'Update' : 'Publish'} {...getSubmitProps(true)} />
    </>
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
      {form.submitError && <Banner tone="error" message={form.submitError.message} />}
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

/** Edits the post of the `announcementId` parameter, or a new post without it. */
export function AnnouncementEditorScreen({route}) {
  const announcementId = route.params?.announcementId;
  const query = useApiQuery(POST_PATH, {path: {announcementId}}, {skip: !announcementId});
  // The form keeps the first response, so that a later refetch cannot interrupt typing.
  const [post, setPost] = useState(announcementId ? null : NEW_POST);
  if (!post && query.isSuccess && !query.isFetching) {
    setPost(query.currentData);
  }

  if (post) {
    return <PostEditor post={post} />;
  }
  return (
    <Screen title="Edit post" width="full">
      <QueryContent query={query} skeleton={<SkeletonCard />}>
        {() => <SkeletonCard />}
      </QueryContent>
    </Screen>
  );
}
