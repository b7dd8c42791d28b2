import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Avatar from 'common/Avatar';
import SectionLabel from 'common/SectionLabel';
import Text from 'common/Text';
import {formatDateTime} from 'localization/format';
import {reviewText} from 'localization/review';
import {getDefaultProfileColor, getInitials} from 'services/firebase/profile';
import {selectUser} from 'store/account/selectors';
import {selectReplies} from 'store/review/selectors';
import {spacing} from 'theme';

function Reply({reply}) {
  const user = useSelector(selectUser);
  const name = reply.authorName || reviewText.unknownAuthor;
  const author =
    reply.authorId === user.id
      ? user
      : {
          initials: getInitials(name),
          color: getDefaultProfileColor(reply.authorId ?? name),
        };
  return (
    <View role="listitem" style={styles.reply}>
      <Avatar initials={author.initials} color={author.color} />
      <View style={styles.body}>
        <Text variant="caption" isSecondary>
          <Text variant="caption" weight="semibold">
            {name}
          </Text>
          {reply.createdAt ? `  ${formatDateTime(reply.createdAt)}` : ''}
        </Text>
        <Text selectable>{reply.text}</Text>
      </View>
    </View>
  );
}

export default function ReplyThread({documentId, markupId}) {
  const replies = useSelector(state =>
    selectReplies(state, documentId, markupId),
  );
  return (
    <View style={styles.thread}>
      <SectionLabel>{reviewText.replies}</SectionLabel>
      {replies.length === 0 ? (
        <Text isSecondary>{reviewText.noReplies}</Text>
      ) : (
        <View
          role="list"
          aria-label={reviewText.replies}
          style={styles.replies}>
          {replies.map(reply => (
            <Reply key={reply.id} reply={reply} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thread: {gap: spacing.sm},
  replies: {gap: spacing.md},
  reply: {flexDirection: 'row', gap: spacing.md},
  body: {flex: 1},
});
