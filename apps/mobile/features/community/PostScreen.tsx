import { createComment, getPost, listComments } from '@tcscan/contracts/community';
import { useLocalSearchParams } from 'expo-router';
import { PaperPlaneRightIcon } from 'phosphor-react-native/src/icons/PaperPlaneRight';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { goBack, Screen } from '@/components/shell/Screen';
import { useLeaveGuard } from '@/components/shell/useLeaveGuard';
import {
  FormError,
  FormField,
  IconButton,
  PagedList,
  QueryView,
  Text,
  useZodForm,
} from '@/components/ui';
import { useApiMutation, useApiQuery, usePagedQuery } from '@/lib/api';
import { COMMUNITY_READS } from './reads';
import { ContentMenu, type MenuSubject } from './ContentMenu';
import { PostView, ContentView } from './ContentView';

function CommentForm({ postId }: { postId: string }): ReactElement {
  const form = useZodForm(createComment.body, { text: '' });
  const save = useApiMutation(createComment, {
    quiet: true,
    invalidates: COMMUNITY_READS,
    onSuccess: () => form.reset(),
  });
  useLeaveGuard(form.formState.isDirty);
  return (
    <>
      <View className="flex-row items-start gap-2">
        <FormField
          multiline
          hideLabel
          control={form.control}
          name="text"
          label="Your comment"
          placeholder="Write a comment"
          className="flex-1"
          inputClassName="max-h-36 min-h-12 web:field-sizing-content web:resize-none"
        />
        <IconButton
          icon={PaperPlaneRightIcon}
          label="Send"
          variant="primary"
          className="size-12"
          disabled={save.isPending}
          onPress={form.submit((body) => save.mutateAsync({ params: { id: postId }, body }))}
        />
      </View>
      <FormError control={form.control} />
    </>
  );
}

export function PostScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const post = useApiQuery(getPost, { params: { id } }, { staleTime: 0 });
  const comments = usePagedQuery(listComments, { params: { id } }, { staleTime: 0 });
  const [menu, setMenu] = useState<MenuSubject>();
  const hidesPost = menu?.kind === 'post';

  return (
    <Screen
      title="Post"
      back="/community"
      scroll={false}
      footer={post.data && <CommentForm postId={id} />}
    >
      <QueryView query={post}>
        {(content) => (
          <PagedList
            query={comments}
            keyExtractor={(comment) => comment.id}
            header={
              <>
                <PostView content={content} onMenu={() => setMenu({ kind: 'post', content })} />
                <Text variant="label" role="heading" aria-level={2} className="pt-4">
                  Comments, newest first
                </Text>
              </>
            }
            empty={
              <Text tone="soft" className="py-4">
                No comments yet. Write the first one below.
              </Text>
            }
            renderItem={(comment) => (
              <ContentView
                content={comment}
                onMenu={() => setMenu({ kind: 'comment', content: comment })}
              />
            )}
          />
        )}
      </QueryView>
      {menu && (
        <ContentMenu
          {...menu}
          onClose={() => setMenu(undefined)}
          onGone={hidesPost ? () => goBack('/community') : undefined}
        />
      )}
    </Screen>
  );
}
