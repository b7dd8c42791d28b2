import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {isPointInBounds} from 'markup/geometry/bounds';
import {selectStructure} from 'store/records/selectors';
import {focusRequested} from 'store/viewer/slice';

// A PDF can also hold file:, javascript: and app links, which are never opened.
const EXTERNAL_URI_PATTERN = /^(https?|mailto|tel):/i;
const TOUCH_MARGIN = 8;

/** `externalUri` is the address that waits for the user's confirmation, or null. */
export function usePageLinks(documentId, {page, transform}) {
  const dispatch = useDispatch();
  const links = useSelector(state => selectStructure(state, documentId).links);
  const [externalUri, setExternalUri] = useState(null);

  function followLinkAt([x, y]) {
    const pageLinks = links.filter(link => link.pageId === page.id);
    const findLink = margin =>
      pageLinks.find(({bounds}) => isPointInBounds(bounds, x, y, margin));
    const link = findLink(0) ?? findLink(TOUCH_MARGIN / transform.scale);
    if (link?.destination) {
      dispatch(focusRequested(link.destination));
    } else if (EXTERNAL_URI_PATTERN.test(link?.uri)) {
      setExternalUri(link.uri);
    }
  }

  return {followLinkAt, externalUri, dismissLink: () => setExternalUri(null)};
}
