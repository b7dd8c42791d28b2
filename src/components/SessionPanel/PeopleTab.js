import {useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Button from 'common/Button';
import ConfirmDialog from 'common/ConfirmDialog';
import {sessionErrors, sessionsText} from 'localization/sessions';
import {selectUser} from 'store/account/selectors';
import {selectAttendees} from 'store/sessions/selectors';
import {endSession} from 'store/sessions/thunks';
import {spacing} from 'theme';
import AttendeeRow from './AttendeeRow';
import PermissionsDialog from './PermissionsDialog';

export default function PeopleTab({session}) {
  const dispatch = useDispatch();
  const attendees = useSelector(selectAttendees);
  const isHost = useSelector(state => selectUser(state)?.id === session.hostId);
  const [editedId, setEditedId] = useState(null);
  const [isEnding, setIsEnding] = useState(false);
  const editedAttendee = attendees.find(
    attendee => attendee.userId === editedId,
  );

  return (
    <>
      <FlatList
        data={attendees}
        keyExtractor={attendee => attendee.userId}
        renderItem={({item}) => (
          <AttendeeRow
            attendee={item}
            session={session}
            onEditPermissions={() => setEditedId(item.userId)}
          />
        )}
        style={styles.list}
      />
      {isHost && session.isActive && (
        <Button
          variant="secondary"
          label={sessionsText.end}
          onPress={() => setIsEnding(true)}
        />
      )}
      {editedAttendee && (
        <PermissionsDialog
          sessionId={session.id}
          attendee={editedAttendee}
          onClose={() => setEditedId(null)}
        />
      )}
      {isEnding && (
        <ConfirmDialog
          title={sessionsText.endTitle(session.name)}
          message={sessionsText.endMessage}
          confirmLabel={sessionsText.end}
          isDestructive
          errorMessages={sessionErrors}
          onConfirm={() => dispatch(endSession(session.id))}
          onClose={() => setIsEnding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: {marginHorizontal: -spacing.sm},
});
