import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {showToast} from 'common/Toast';
import {selectLatestNotice} from 'store/notices/slice';

export function useNoticeToasts() {
  const notice = useSelector(selectLatestNotice);
  useEffect(() => {
    if (notice) {
      showToast(notice);
    }
  }, [notice]);
}
