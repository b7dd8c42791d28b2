import {useEffect, useRef} from 'react';
import {useLatestCallback} from 'hooks/useLatestCallback';

/** Calls `listener` when `attachments` goes from none to one photo that `userId` took. */
export function useFirstPhotoListener(attachments, userId, listener) {
  const notify = useLatestCallback(listener);
  const previousCountRef = useRef(attachments.length);
  useEffect(() => {
    const [first] = attachments;
    const isFirst = previousCountRef.current === 0 && attachments.length === 1;
    previousCountRef.current = attachments.length;
    if (isFirst && first.capturedAt && first.authorId === userId) {
      notify();
    }
  }, [attachments, userId, notify]);
}
