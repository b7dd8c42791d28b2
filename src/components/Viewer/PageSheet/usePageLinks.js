import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {showToast} from 'common/Toast';
import {viewerText} from 'localization/viewer';
import {isPointInBounds} from 'markup/geometry/bounds';
import {selectPagesById, selectStructure} from 'store/records/selectors';
import {focusRequested} from 'store/viewer/slice';
import {returnToView} from 'store/viewer/thunks';
import {convertToViewport} from '../camera/viewTransform';

// A PDF can also hold file:, javascript: and app links, which are never opened.
const EXTERNAL_URI_PATTERN = /^(https?|mailto|tel):/i;
const TOUCH_MARGIN = 8;

/** `externalUri` is the address that waits for the user's confirmation, or null. */
export function usePageLinks(documentId, {page, pageSize, size, transform}) {
  const dispatch = useDispatch();
  const links = useSelector(state => selectStructure(state, documentId)?.links);
  const pagesById = useSelector(state => selectPagesById(state, documentId));
  const [externalUri, setExternalUri] = useState(null);

  function jumpTo(destination) {
    const origin = {
      pageId: page.id,
      viewport: convertToViewport(transform, pageSize, size),
    };
    dispatch(focusRequested(destination));
    showToast({
      tone: 'information',
      text: viewerText.sheet(pagesById.get(destination.pageId).label),
      action: {
        label: viewerText.returnToSheet(page.label),
        onPress: () => dispatch(returnToView(documentId, origin)),
      },
    });
  }

  function followLinkAt([x, y]) {
    const pageLinks = links.filter(link => link.pageId === page.id);
    const findLink = margin =>
      pageLinks.find(({bounds}) => isPointInBounds(bounds, x, y, margin));
    const link = findLink(0) ?? findLink(TOUCH_MARGIN / transform.scale);
    if (link?.destination) {
      jumpTo(link.destination);
    } else if (EXTERNAL_URI_PATTERN.test(link?.uri)) {
      setExternalUri(link.uri);
    }
  }

  return {followLinkAt, externalUri, dismissLink: () => setExternalUri(null)};
}
