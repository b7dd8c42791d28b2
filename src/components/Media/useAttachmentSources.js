import {useDispatch} from 'react-redux';
import {addAttachments} from 'store/media/captures';
import {useMediaSources} from './useMediaSources';

export function useAttachmentSources(documentId, markupId) {
  const dispatch = useDispatch();
  return useMediaSources({
    onItems: items => dispatch(addAttachments({documentId, markupId}, items)),
  });
}
