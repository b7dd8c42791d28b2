import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {openSection, ROUTES} from 'navigation/routes';
import {selectLastIncomingId} from 'store/imports/slice';

/** Shows Documents when another app opens a file, since that screen has the import's progress and errors. */
export default function IncomingFileRedirect() {
  const navigation = useNavigation();
  const importId = useSelector(selectLastIncomingId);

  useEffect(() => {
    if (importId) {
      openSection(navigation, ROUTES.documents);
    }
  }, [navigation, importId]);

  return null;
}
