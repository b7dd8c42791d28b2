import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Avatar from 'common/Avatar';
import Chip from 'common/Chip';
import IconButton from 'common/IconButton';
import ListRow from 'common/ListRow';
import {showErrorToast} from 'common/Toast';
import {useAsyncAction} from 'hooks/useAsyncAction';
import {useLayout} from 'hooks/useLayout';
import {sessionErrors, sessionsText} from 'localization/sessions';
import {selectUser} from 'store/account/selectors';
import {followAttendee, stopFollowing} from 'store/sessions/follow';
import {selectLive} from 'store/sessions/selectors';
import {panelClosed} from 'store/viewer/slice';
import {colors, radii} from 'theme';

function describeAttendee(attendee, session) {
  return [
    attendee.userId === session.hostId && sessionsText.host,
    session.isActive &&
      (attendee.isOnline ? sessionsText.online : sessionsText.away),
    !attendee.permissions.markup && sessionsText.viewOnly,
  ]
    .filter(Boolean)
    .join(' · ');
}

export default function AttendeeRow({attendee, session, onEditPermissions}) {
  const dispatch = useDispatch();
  const {isLandscape} = useLayout();
  const userId = useSelector(state => selectUser(state)?.id);
  const isFollowed = useSelector(
    state => selectLive(state).followingId === attendee.userId,
  );
  const isSelf = attendee.userId === userId;
  const isOnline = session.isActive && attendee.isOnline;

  const {run: follow} = useAsyncAction(
    () => {
      dispatch(followAttendee(attendee.userId));
      // A docked panel would cover the centre of the followed view.
      if (!isLandscape) {
        dispatch(panelClosed());
      }
    },
    {onError: error => showErrorToast(error, sessionErrors)},
  );

  return (
    <ListRow
      title={
        isSelf ? sessionsText.you(attendee.displayName) : attendee.displayName
      }
      subtitle={describeAttendee(attendee, session)}
      leading={
        <View>
          <Avatar
            initials={attendee.initials}
            color={attendee.color}
            size={36}
          />
          {isOnline && <View style={styles.dot} />}
        </View>
      }
      trailing={
        !isSelf &&
        session.isActive && (
          <>
            {(isOnline || isFollowed) && (
              <Chip
                label={isFollowed ? sessionsText.stop : sessionsText.follow}
                aria-label={sessionsText.followName(attendee.displayName)}
                isSelected={isFollowed}
                onPress={() =>
                  isFollowed ? dispatch(stopFollowing()) : follow()
                }
              />
            )}
            {userId === session.hostId && (
              <IconButton
                icon={SlidersHorizontal}
                label={sessionsText.permissionsOf(attendee.displayName)}
                onPress={onEditPermissions}
              />
            )}
          </>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.round,
    backgroundColor: colors.online,
  },
});
