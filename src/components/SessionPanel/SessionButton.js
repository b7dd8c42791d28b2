import CloudOff from 'lucide-react-native/icons/cloud-off';
import Radio from 'lucide-react-native/icons/radio';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Avatar from 'common/Avatar';
import Badge from 'common/Badge';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {useLayout} from 'hooks/useLayout';
import {sessionsText} from 'localization/sessions';
import {formatSessionId} from 'services/sessions/sessionId';
import {selectIsConnected} from 'store/cloud/watchConnection';
import {
  selectAttendees,
  selectDocumentSession,
  selectUnreadCount,
} from 'store/sessions/selectors';
import {SESSION_PANEL} from 'store/sessions/watchLiveSession';
import {panelClosed, panelOpened} from 'store/viewer/slice';
import {colors, radii, sizes, spacing} from 'theme';

const MAX_AVATAR_COUNT = 3;

function getBadge(session, isConnected, isLandscape) {
  if (!session.isActive) {
    return {
      label: isLandscape ? sessionsText.sessionEnded : sessionsText.ended,
    };
  }
  if (!isConnected) {
    return {icon: CloudOff, tone: 'warning', label: sessionsText.offline};
  }
  return {
    icon: Radio,
    tone: 'success',
    label: isLandscape
      ? sessionsText.liveId(formatSessionId(session.id))
      : sessionsText.live,
  };
}

/** The session's state and attendees in the Viewer's header. It opens the Session Panel. */
export default function SessionButton({documentId}) {
  const dispatch = useDispatch();
  const {isLandscape} = useLayout();
  const session = useSelector(state =>
    selectDocumentSession(state, documentId),
  );
  const isConnected = useSelector(selectIsConnected);
  const attendees = useSelector(selectAttendees);
  const unreadCount = useSelector(selectUnreadCount);
  const isOpen = useSelector(state => state.viewer.panel === SESSION_PANEL);

  if (!session) {
    return null;
  }
  const shownAttendees = isLandscape && session.isActive ? attendees : [];
  const hiddenCount = shownAttendees.length - MAX_AVATAR_COUNT;

  return (
    <Touchable
      aria-label={sessionsText.panelButton(unreadCount)}
      aria-selected={isOpen}
      onPress={() =>
        dispatch(isOpen ? panelClosed() : panelOpened(SESSION_PANEL))
      }
      style={[styles.button, isOpen && styles.open]}>
      <Badge
        {...getBadge(session, isConnected, isLandscape)}
        style={styles.badge}
      />
      {shownAttendees
        .slice(0, MAX_AVATAR_COUNT)
        .map(({userId, initials, color}) => (
          <Avatar key={userId} initials={initials} color={color} />
        ))}
      {hiddenCount > 0 && <Avatar initials={`+${hiddenCount}`} />}
      {unreadCount > 0 && (
        <View style={styles.unread}>
          <Text variant="rail" weight="semibold" color={colors.textInverse}>
            {unreadCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
  },
  open: {backgroundColor: colors.background},
  badge: {alignSelf: 'center', marginRight: spacing.xs},
  unread: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
