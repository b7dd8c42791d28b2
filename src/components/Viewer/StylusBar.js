import {useDispatch, useSelector} from 'react-redux';
import Pointer from 'lucide-react-native/icons/pointer';
import Button from 'common/Button';
import {viewerText} from 'localization/viewer';
import {stylusModeChanged} from 'store/viewer/slice';
import CornerBar from './Sheet/CornerBar';
import {useSheet} from './Sheet/SheetContext';

/** Once a stylus has touched the sheet, fingers only navigate. This hands drawing back to them. */
export default function StylusBar() {
  const dispatch = useDispatch();
  const {draft, isTyping} = useSheet();
  const isShown = useSelector(
    ({viewer}) => viewer.isStylusMode && viewer.tool !== null,
  );
  return (
    isShown &&
    !draft &&
    !isTyping && (
      <CornerBar label={viewerText.stylusOnly}>
        <Button
          variant="secondary"
          icon={Pointer}
          label={viewerText.drawWithFinger}
          onPress={() => dispatch(stylusModeChanged(false))}
        />
      </CornerBar>
    )
  );
}
