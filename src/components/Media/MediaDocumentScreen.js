import {useState} from 'react';
import {useSelector} from 'react-redux';
import {selectDocuments} from 'store/documents/selectors';
import FullScreenViewer from './FullScreenViewer';

/** Shows a photo or video of Documents, and swipes through the others in its directory, newest first. */
export default function MediaDocumentScreen({navigation, route}) {
  const documents = useSelector(selectDocuments);
  const [documentId, setDocumentId] = useState(route.params.documentId);
  const current = documents.find(({id}) => id === documentId);
  if (!current) {
    return null;
  }
  const items = documents
    .filter(
      ({mediaId, directoryId}) =>
        mediaId && directoryId === current.directoryId,
    )
    .sort((a, b) => b.createdAt - a.createdAt);

  return (
    <FullScreenViewer
      items={items}
      index={items.indexOf(current)}
      title={current.name}
      onIndexChange={index => setDocumentId(items[index].id)}
      onClose={navigation.goBack}
    />
  );
}
