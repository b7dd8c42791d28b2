import {useDispatch} from 'react-redux';
import {addAttachments} from 'store/media/captures';
import {useMediaSources} from './useMediaSources';

export function useAttachmentSources(documentId, markupId) {
  const dispatch = useDispatch();
  const target = {documentId, markupId};
  return useMediaSources({
    getDestination: () => ({target}),
    onItems: items => dispatch(addAttachments(target, items)),
  });
}
