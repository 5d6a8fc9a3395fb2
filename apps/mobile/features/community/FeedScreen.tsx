import { listPosts } from '@tcscan/contracts/community';
import { router, useIsFocused } from 'expo-router';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Button, EmptyState, PagedList } from '@/components/ui';
import { usePagedQuery } from '@/lib/api';
import { countOf } from '@/lib/format';
import { ContentMenu, type MenuSubject } from './ContentMenu';
import { PostView } from './ContentView';

export function FeedScreen(): ReactElement {
  const [menu, setMenu] = useState<MenuSubject>();
  // A tab stays mounted. Being enabled again is what refreshes the feed on return.
  const feed = usePagedQuery(
    listPosts,
    { query: { limit: 20 } },
    { enabled: useIsFocused(), staleTime: 0 },
  );
  return (
    <Screen
      title="Community"
      scroll={false}
      actions={
        <Button
          compact
          icon={PlusIcon}
          label="New post"
          onPress={() => router.push('/posts/new')}
        />
      }
    >
      <PagedList
        query={feed}
        keyExtractor={({ id }) => id}
        empty={
          <EmptyState
            icon={UsersThreeIcon}
            title="No posts yet"
            message="Show a pull or ask a question with New post."
          />
        }
        renderItem={(post) => (
          <PostView content={post} onMenu={() => setMenu({ kind: 'post', content: post })}>
            <Button
              compact
              variant="ghost"
              icon={ChatCircleIcon}
              label={post.commentCount > 0 ? countOf(post.commentCount, 'comment') : 'Comment'}
              className="-mb-2 -ml-3 self-start"
              onPress={() => router.push({ pathname: '/posts/[id]', params: { id: post.id } })}
            />
          </PostView>
        )}
      />
      {menu && <ContentMenu {...menu} onClose={() => setMenu(undefined)} />}
    </Screen>
  );
}
