import { ApiError } from '@tcscan/contracts/client';
import { createComment, getPost, listComments } from '@tcscan/contracts/community';
import { useLocalSearchParams } from 'expo-router';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { PaperPlaneRightIcon } from 'phosphor-react-native/src/icons/PaperPlaneRight';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { goBack, Screen } from '@/components/shell/Screen';
import { useLeaveGuard } from '@/components/shell/useLeaveGuard';
import {
  EmptyState,
  FormError,
  FormField,
  IconButton,
  PagedList,
  QueryView,
  Text,
  useZodForm,
} from '@/components/ui';
import { useApiQuery, usePagedQuery } from '@/lib/api';
import { ContentMenu, type MenuSubject } from './ContentMenu';
import { PostView, ContentView } from './ContentView';
import { sendComment } from './writes';

function CommentForm({ postId }: { postId: string }): ReactElement {
  const form = useZodForm(createComment.body, { text: '' });
  const send = form.submit(async (body) => {
    await sendComment({ params: { id: postId }, body });
    form.reset();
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
          disabled={form.formState.isSubmitting}
          onPress={send}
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

  if (post.error instanceof ApiError && post.error.code === 'not_found') {
    return (
      <Screen title="Post" back="/community">
        <EmptyState
          icon={EyeSlashIcon}
          title="This post is gone"
          message="It was deleted or removed, or you have blocked its author."
        />
      </Screen>
    );
  }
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
