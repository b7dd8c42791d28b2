import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useEffect} from 'react';
import {FlatList, ScrollView, StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Avatar from 'common/Avatar';
import EmptyState from 'common/EmptyState';
import Text from 'common/Text';
import {showErrorToast} from 'common/Toast';
import {formatDateTime} from 'localization/format';
import {sessionsText} from 'localization/sessions';
import {selectUser} from 'store/account/selectors';
import {markChatRead} from 'store/sessions/chat';
import {selectAttendee, selectFeed} from 'store/sessions/selectors';
import {colors, radii, spacing} from 'theme';
import ChatComposer from './ChatComposer';

function Message({message}) {
  const author = useSelector(state => selectAttendee(state, message.authorId));
  const isOwn = useSelector(
    state => selectUser(state)?.id === message.authorId,
  );
  const time = formatDateTime(message.updatedAt);

  return (
    <View style={[styles.message, isOwn && styles.ownMessage]}>
      {!isOwn && (
        <Avatar
          initials={author?.initials ?? '?'}
          color={author?.color}
          size={28}
        />
      )}
      <View style={[styles.body, isOwn && styles.ownBody]}>
        <Text variant="caption" isSecondary>
          {isOwn
            ? time
            : `${author?.displayName ?? sessionsText.formerAttendee} · ${time}`}
        </Text>
        <View style={[styles.bubble, isOwn && styles.ownBubble]}>
          <Text selectable>{message.text}</Text>
        </View>
      </View>
    </View>
  );
}

export default function ChatTab({session}) {
  const dispatch = useDispatch();
  const messages = useSelector(state => selectFeed(state, 'messages'));
  const lastMessageId = messages.at(-1)?.id;

  useEffect(() => {
    dispatch(markChatRead()).catch(showErrorToast);
  }, [dispatch, lastMessageId]);

  return (
    <>
      {messages.length === 0 ? (
        <ScrollView contentContainerStyle={styles.empty}>
          <EmptyState
            isCompact
            icon={MessageCircle}
            title={sessionsText.noMessagesTitle}
            message={sessionsText.noMessagesMessage}
          />
        </ScrollView>
      ) : (
        <FlatList
          inverted
          data={[...messages].reverse()}
          renderItem={({item}) => <Message message={item} />}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.messages}
        />
      )}
      {session.isActive && <ChatComposer sessionId={session.id} />}
    </>
  );
}

const styles = StyleSheet.create({
  empty: {flexGrow: 1},
  messages: {gap: spacing.md},
  message: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  ownMessage: {justifyContent: 'flex-end'},
  body: {maxWidth: '84%', alignItems: 'flex-start', gap: 2},
  ownBody: {alignItems: 'flex-end'},
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  ownBubble: {backgroundColor: colors.accentTint},
});
