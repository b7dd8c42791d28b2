import Camera from 'lucide-react-native/icons/camera';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Badge from 'common/Badge';
import {listText} from 'localization/markupsList';

export default function CountBadges({row: {markup, attachmentCount, replies}}) {
  return (
    <>
      {attachmentCount > 0 && (
        <Badge
          accessible
          role="img"
          aria-label={listText.attachmentCount(attachmentCount)}
          icon={markup.files?.length > 0 ? Paperclip : Camera}
          label={attachmentCount}
        />
      )}
      {replies.length > 0 && (
        <Badge
          accessible
          role="img"
          aria-label={listText.replyCount(replies.length)}
          icon={MessageSquare}
          label={replies.length}
        />
      )}
    </>
  );
}
