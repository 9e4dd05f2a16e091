import {useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import {Field} from '../../components/forms/Field';
import {FormField} from '../../components/forms/FormField';
import {requireText} from '../../components/forms/formRules';
import {PillField} from '../../components/forms/PillField';
import {Columns, Stack} from '../../components/layout/Layout';
import {selectToday} from '../../state/deviceSlice';
import {AnnouncementCard} from './AnnouncementCard';
import {KIND_OPTIONS} from './announcementKinds';

export function PostFields({form, publishedAt}) {
  const {kind, title, body} = useWatch({control: form.control});
  const today = useSelector(selectToday);
  const preview = {
    kind,
    title: title || 'Your title',
    body: body || 'Your text',
    publishedAt: publishedAt ?? today,
  };
  return (
    <Columns>
      <Stack gap="lg">
        <PillField control={form.control} name="kind" label="Publish in" options={KIND_OPTIONS} />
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
