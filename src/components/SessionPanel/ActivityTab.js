import FilePlus from 'lucide-react-native/icons/file-plus';
import Flag from 'lucide-react-native/icons/flag';
import LogIn from 'lucide-react-native/icons/log-in';
import PenLine from 'lucide-react-native/icons/pen-line';
import Radio from 'lucide-react-native/icons/radio';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import UserMinus from 'lucide-react-native/icons/user-minus';
import {FlatList, StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import ListRow from 'common/ListRow';
import {formatDateTime} from 'localization/format';
import {getMarkupTitle} from 'localization/review';
import {sessionsText} from 'localization/sessions';
import {selectActivity} from 'store/sessions/selectors';
import {showMarkup} from 'store/sessions/thunks';
import {spacing} from 'theme';

const ICONS = {
  started: Radio,
  joined: LogIn,
  removed: UserMinus,
  permissionsChanged: SlidersHorizontal,
  fileAdded: FilePlus,
  markupAdded: PenLine,
  ended: Flag,
};

export default function ActivityTab({documentId}) {
  const dispatch = useDispatch();
  const entries = useSelector(state => selectActivity(state, documentId));

  function renderEntry({item: {markup, ...entry}}) {
    const subjectName = markup ? getMarkupTitle(markup) : entry.subjectName;
    return (
      <ListRow
        icon={ICONS[entry.kind]}
        title={sessionsText.activityEntries[entry.kind]({
          ...entry,
          subjectName,
        })}
        subtitle={formatDateTime(entry.createdAt)}
        onPress={markup && (() => dispatch(showMarkup(documentId, markup)))}
      />
    );
  }

  return (
    <FlatList data={entries} renderItem={renderEntry} style={styles.list} />
  );
}

const styles = StyleSheet.create({
  list: {marginHorizontal: -spacing.sm},
});
